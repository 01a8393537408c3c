import { promisify } from 'node:util';
import express from 'express';

const anyType = () => true;
const readJson = promisify(express.json({ limit: '1mb', type: anyType }));

/** The request's JSON, or its bytes if `raw` gives their limit. */
export async function readBody(raw, req, res) {
  await (raw ? promisify(express.raw({ limit: raw.limit, type: anyType })) : readJson)(req, res);
  return req.body ?? (raw ? Buffer.alloc(0) : {});
}
