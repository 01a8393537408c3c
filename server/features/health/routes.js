import fs from 'node:fs/promises';
import { unavailable } from '../../http/errors.js';
import { route } from '../../http/route.js';

const MIN_FREE_BYTES = 2 ** 20;

async function checkHealth({ db, engine, settings }) {
  await db.selectFrom('secrets').select('name').limit(1).execute();
  if (engine === 'sqlite' || !settings.S3_URL) {
    await fs.mkdir(settings.DATA_DIR, { recursive: true });
    const { bavail, bsize } = await fs.statfs(settings.DATA_DIR);
    if (bavail * bsize < MIN_FREE_BYTES) throw unavailable();
  }
  return { status: 'ok' };
}

export const routes = [
  route(
    'GET /health',
    { who: 'anyone', summary: 'Whether the database answers and the disk has room' },
    ({ context }) => checkHealth(context),
  ),
];
