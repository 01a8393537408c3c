import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { invalid, notFound, tooLarge } from './errors.js';

const MAX_MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];

sharp.cache(false);

const notAnImage = () => invalid('That file is not a complete JPEG, PNG, WebP or HEIC image.');

/** sharp's own builds cannot decode the HEVC in an iPhone's HEIC files. */
async function openHeic(buffer) {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** An upload, checked by its content, as an upright JPEG with no EXIF data. */
export async function cleanImage(buffer, maxSide = 2560) {
  const facts =
    buffer?.length > 0 &&
    (await sharp(buffer, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!facts || !FORMATS.includes(facts.format)) throw notAnImage();
  if (facts.width * facts.height > MAX_MEGAPIXELS * 1e6)
    throw tooLarge(`An image can have at most ${MAX_MEGAPIXELS} megapixels.`);
  try {
    const image = facts.compression === 'hevc' ? await openHeic(buffer) : sharp(buffer, { failOn: 'error' });
    return await image
      .rotate()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw notAnImage();
  }
}

export async function sendImage(context, res, key) {
  const stream = key && (await context.files.get(key));
  if (!stream) throw notFound('image');
  res.writeHead(200, {
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  });
  await pipeline(stream, res);
}
