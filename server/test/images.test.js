import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { cleanImage } from '../http/images.js';
import { folderFor } from './support/process.js';

// 128 by 64 pixels with EXIF data, red on the left and blue on the right. Made with libheif's heif-enc.
const HEIC = fileURLToPath(new URL('support/redAndBlue.heic', import.meta.url));

test('a HEIC photo becomes a JPEG with the same picture and no EXIF data', async () => {
  const jpeg = sharp(await cleanImage(HEIC));
  const { format, width, height, exif } = await jpeg.metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 128, 64, undefined]);
  const pixels = await jpeg.raw().toBuffer();
  const colourAt = (x) => [...pixels.subarray(x * 3, x * 3 + 3)].map((value) => Math.round(value / 255));
  assert.deepEqual(
    [colourAt(10), colourAt(118)],
    [
      [1, 0, 0],
      [0, 0, 1],
    ],
  );
});

test('a HEIC photo cut short is refused, and holds up no other', async () => {
  const part = path.join(folderFor('images'), 'part');
  fs.writeFileSync(part, fs.readFileSync(HEIC).subarray(0, -300));
  const [cut, whole] = await Promise.allSettled([part, HEIC].map((file) => cleanImage(file)));
  assert.deepEqual([cut.reason?.status, whole.status], [400, 'fulfilled']);
});
