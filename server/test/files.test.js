import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { findSeaweed, startSeaweed } from '../../scripts/lib/seaweed.js';
import { removeFolder, scratchFolder } from '../../scripts/lib/services.js';
import { createFiles } from '../adapters/files/index.js';

const keysOf = async (files, prefix) =>
  (await Readable.from(files.list()).toArray()).filter((key) => key.startsWith(prefix)).sort();

function behavesAsAFileStore(settings) {
  it('gives back what was put, and null once it is removed', async () => {
    const files = createFiles(settings());
    const bytes = randomBytes(300_000);
    await files.put('one/a/photo.jpg', bytes);
    assert.deepEqual(await buffer(await files.get('one/a/photo.jpg')), bytes);
    await files.remove('one/a/photo.jpg');
    await files.remove('one/a/photo.jpg');
    assert.equal(await files.get('one/a/photo.jpg'), null);
  });

  it('keeps one whole version when writers race', async () => {
    const files = createFiles(settings());
    const versions = Array.from({ length: 6 }, () => randomBytes(200_000));
    await Promise.all(versions.map((bytes) => files.put('race/photo.jpg', bytes)));
    const kept = await buffer(await files.get('race/photo.jpg'));
    assert.ok(versions.some((bytes) => bytes.equals(kept)));
    assert.deepEqual(await keysOf(files, 'race/'), ['race/photo.jpg']);
  });

  it('lists more keys than fit one page', async () => {
    const files = createFiles(settings());
    const keys = Array.from({ length: 1010 }, (_, index) => `many/${index % 3}/${index}.jpg`);
    await Readable.from(keys).forEach((key) => files.put(key, Buffer.from(key)), { concurrency: 16 });
    assert.deepEqual(await keysOf(files, 'many/'), keys.sort());
  });

  it('refuses a key that is not a plain path', async () => {
    const files = createFiles(settings());
    for (const key of ['', '../x', 'a/../x', '/x', 'a//b', 'a?b', 'a\\b', undefined]) {
      await assert.rejects(files.put(key, Buffer.of(1)), /not a valid file key/);
      await assert.rejects(files.get(key), /not a valid file key/);
    }
  });
}

describe('files in a folder', () => {
  const DATA_DIR = scratchFolder('files');
  after(() => removeFolder(DATA_DIR));

  it('lists nothing before the first file', async () => {
    assert.deepEqual(await keysOf(createFiles({ DATA_DIR }), ''), []);
  });

  behavesAsAFileStore(() => ({ DATA_DIR }));

  it('does not list a write that a crash cut short', async () => {
    fs.writeFileSync(path.join(DATA_DIR, 'files', 'race', '.unfinished.part'), 'half');
    assert.deepEqual(await keysOf(createFiles({ DATA_DIR }), 'race/'), ['race/photo.jpg']);
  });
});

describe('files in an S3 store', { skip: !findSeaweed() && 'SeaweedFS (weed) is not on PATH' }, () => {
  let store;
  before(async () => (store = await startSeaweed()));
  after(() => store.stop());

  behavesAsAFileStore(() => store.settings);

  it('reports a wrong key or bucket as a fault, not as a missing file', async () => {
    const wrongKey = createFiles({ ...store.settings, S3_SECRET_ACCESS_KEY: 'mistyped' });
    await assert.rejects(wrongKey.get('a.jpg'), /SignatureDoesNotMatch/);
    const wrongBucket = createFiles({ ...store.settings, S3_URL: `${store.settings.S3_URL}-mistyped` });
    await assert.rejects(wrongBucket.get('a.jpg'), /NoSuchBucket/);
  });
});
