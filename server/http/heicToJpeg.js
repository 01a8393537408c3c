// A program of its own: reads the HEIC file named, and prints a JPEG of at most the side given.
import fs from 'node:fs';
import decode from 'heic-decode';
import sharp from 'sharp';
import { toJpeg } from './jpeg.js';

const [file, maxSide] = process.argv.slice(2);
const { width, height, data } = await decode({ buffer: fs.readFileSync(file) });
process.stdout.write(await toJpeg(sharp(data, { raw: { width, height, channels: 4 } }), Number(maxSide)));
