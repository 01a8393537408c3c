import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { MAX_IMAGE_BYTES } from '#rules/schemas/disputes.js';
import { readBody } from './bodies.js';
import { invalid, tooLarge } from './errors.js';
import { createTurnstile } from './turnstile.js';

// Bodies that are read all at once fill memory faster than it is freed. This pace is above that of converting photos.
const awaitTurn = createTurnstile({ gapMs: 25, maxWaiting: 1000 });

async function readForm({ field, max }, dest, req, res) {
  // multer would wait forever for a sender that has already left.
  if (req.destroyed) throw invalid('The request was cut short.');
  const limits = { fileSize: MAX_IMAGE_BYTES, files: max, fields: 20, fieldSize: 64 * 1024 };
  try {
    await promisify(multer({ dest, limits }).array(field, max))(req, res);
  } catch (error) {
    // A failing disk says nothing about the form, so the sender should try again.
    if (error.syscall) throw error;
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(`An image can be at most ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);
    throw invalid(`Send a complete multipart form with at most ${max} in "${field}".`);
  }
  return { body: req.body, images: req.files.map((file) => file.path) };
}

/**
 * Calls `use` with a form's `body` and the paths of its `images`, which last until it ends. They wait on disk, since
 * many phones regain a signal at once, and photos arrive faster than they are converted.
 */
export async function withUploads(images, req, res, use) {
  // A form with no file may also come as JSON.
  if (!req.is('multipart')) return use({ body: await readBody(null, req, res), images: [] });
  await awaitTurn();
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'lotwarden-upload-'));
  try {
    return await use(await readForm(images, folder, req, res));
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}

export async function digestOfUpload(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}
