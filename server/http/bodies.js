import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { MAX_IMAGE_BYTES } from '#rules/schemas/disputes.js';
import { invalid, tooLarge } from './errors.js';

const anyType = () => true;
const readJson = promisify(express.json({ limit: '1mb', type: anyType }));

async function readImages({ field, max }, req, res) {
  const limits = { fileSize: MAX_IMAGE_BYTES, files: max, fields: 20, fieldSize: 64 * 1024 };
  try {
    await promisify(multer({ limits }).array(field, max))(req, res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(`An image can be at most ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);
    throw invalid(`Send a complete multipart form with at most ${max} in "${field}".`);
  }
  // A form with no file may also come as JSON.
  if (!req.is('multipart')) await readJson(req, res);
  return { body: req.body ?? {}, images: (req.files ?? []).map((file) => file.buffer) };
}

export async function readBody({ raw, images }, req, res) {
  if (images) return readImages(images, req, res);
  await (raw ? promisify(express.raw({ limit: raw.limit, type: anyType })) : readJson)(req, res);
  return { body: req.body ?? (raw ? Buffer.alloc(0) : {}) };
}
