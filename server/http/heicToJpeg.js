// A program of its own: reads a HEIC file on standard input, and writes a JPEG of at most the side given.
import { buffer } from 'node:stream/consumers';
import decode from 'heic-decode';
import sharp from 'sharp';
import { toJpeg } from './jpeg.js';

const { width, height, data } = await decode({ buffer: await buffer(process.stdin) });
process.stdout.write(await toJpeg(sharp(data, { raw: { width, height, channels: 4 } }), Number(process.argv[2])));
