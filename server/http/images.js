import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { heavyWork } from '../heavyWork.js';
import { ApiError, invalid, notFound, tooLarge } from './errors.js';
import { toJpeg } from './jpeg.js';

const MAX_MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const HEIC_PROGRAM = fileURLToPath(new URL('heicToJpeg.js', import.meta.url));
const HEIC_OPTIONS = { timeout: 120_000, maxBuffer: 64 * 2 ** 20, encoding: null };

sharp.cache(false);

const notAnImage = () => invalid('That file is not a complete JPEG, PNG, WebP or HEIC image.');

// Photos queue apart from passwords, so that a sign-in never waits behind more than one.
const [photoQueue, heicQueue] = [pLimit(1), pLimit(1)];

/**
 * sharp's own builds cannot decode the HEVC in an iPhone's HEIC files. The decoder that can takes seconds and hundreds
 * of megabytes, so it runs outside the server, on one file at a time.
 */
const convertHeic = (file, maxSide) =>
  heicQueue(
    async () => (await promisify(execFile)(process.execPath, [HEIC_PROGRAM, file, maxSide], HEIC_OPTIONS)).stdout,
  );

/** Gives null for a HEIC file. */
async function convertHere(file, maxSide) {
  // Given the path, sharp would report a bad disk as it does a bad image.
  const buffer = await fs.readFile(file);
  const { format, width, height, compression } = await sharp(buffer, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(format)) throw notAnImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooLarge(`An image can have at most ${MAX_MEGAPIXELS} megapixels.`);
  return compression === 'hevc' ? null : toJpeg(sharp(buffer, { failOn: 'error' }), maxSide);
}

/** An uploaded file, checked by its content, as an upright JPEG with no EXIF data. */
export async function cleanImage(file, maxSide = 2560) {
  if (!file) throw notAnImage();
  try {
    return (await photoQueue(heavyWork, convertHere, file, maxSide)) ?? (await convertHeic(file, maxSide));
  } catch (error) {
    // A failed read, or a program that was ended, says nothing about the image, so the sender should try again.
    throw error instanceof ApiError || error.signal || error.syscall ? error : notAnImage();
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
