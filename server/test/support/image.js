import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG of noise, so no two are alike. */
export const image = (width = 48, height = 32) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
