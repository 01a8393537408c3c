/** A sharp image as an upright JPEG with no EXIF data. Optimised coding would hold the whole picture in memory. */
export const toJpeg = (image, maxSide) =>
  image
    .rotate()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
