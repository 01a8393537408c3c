/** A sharp image as an upright JPEG with no EXIF data. */
export const toJpeg = (image, maxSide) =>
  image
    .rotate()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
