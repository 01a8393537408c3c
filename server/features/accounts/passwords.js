import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { heavyWork } from '../../heavyWork.js';

const COST = 2 ** 15;
const KEY_BYTES = 32;

const derive = (password, salt, N) =>
  heavyWork(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, { N, maxmem: 256 * N * 8 });

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  return ['scrypt', COST, salt, (await derive(password, salt, COST)).toString('hex')].join('$');
}

// Checked when there is no such user, so that the time taken does not tell who has an account.
const NO_PASSWORD = ['scrypt', COST, '', '00'.repeat(KEY_BYTES)].join('$');

export async function isPassword(password, stored) {
  const [, cost, salt, key] = (stored ?? NO_PASSWORD).split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'hex'));
}
