import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { heavyWork } from '../heavyWork.js';
import { invalid, notFound, tooLarge } from './errors.js';
import { toJpeg } from './jpeg.js';

const MAX_MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const HEIC_PROGRAM = fileURLToPath(new URL('heicToJpeg.js', import.meta.url));
const HEIC_LIMITS = { timeout: 120_000, maxBuffer: 64 * 2 ** 20 };

sharp.cache(false);

const notAnImage = () => invalid('That file is not a complete JPEG, PNG, WebP or HEIC image.');

const oneAtATime = pLimit(1);

/**
 * sharp's own builds cannot decode the HEVC in an iPhone's HEIC files. The decoder that can takes seconds and hundreds
 * of megabytes, so it runs outside the server, on one file at a time.
 */
const convertHeic = (buffer, maxSide) =>
  oneAtATime(async () => {
    const running = promisify(execFile)(process.execPath, [HEIC_PROGRAM, maxSide], { ...HEIC_LIMITS, encoding: null });
    // A program that ends early breaks the pipe, and its exit already reports that.
    running.child.stdin.on('error', () => {}).end(buffer);
    return (await running).stdout;
  });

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
  const jpeg =
    facts.compression === 'hevc'
      ? convertHeic(buffer, maxSide)
      : heavyWork(toJpeg, sharp(buffer, { failOn: 'error' }), maxSide);
  return jpeg.catch((error) => {
    // A program that was ended, or never began, says nothing about the file, so the sender should try again.
    throw error.signal || error.syscall ? error : notAnImage();
  });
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
