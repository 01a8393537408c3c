import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

/** Rises only when the layout of entries changes. A new schema needs no new format: the manifest names its migration. */
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const TOTALS = 'totals.json';

const MAX_ENTRY_BYTES = 512 * 1024 * 1024;

/**
 * Streams `entries`, an async iterable of `[name, bytes]`, into a gzipped tar file. The file takes its name only once
 * it is whole and on disk, so a failed backup never looks like a good one.
 */
export async function writeArchive(file, entries) {
  const draft = path.join(path.dirname(file), `.${randomUUID()}.part`);
  const pack = tar.pack();
  const add = (header, bytes) =>
    new Promise((resolve, reject) => {
      pack.entry(header, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });
  async function fill() {
    for await (const [name, bytes] of entries) await add({ name, mode: 0o600 }, bytes);
    pack.finalize();
  }
  try {
    // Most of the bytes are photos, which a higher level would not shrink.
    const output = fs.createWriteStream(draft, { mode: 0o600, flush: true });
    await Promise.all([pipeline(pack, createGzip({ level: 1 }), output), fill()]);
    await fs.promises.rename(draft, file);
  } catch (error) {
    pack.destroy();
    await fs.promises.rm(draft, { force: true });
    throw error;
  }
}

/** Yields each `[name, bytes]`, and ends without an error only after the checksum of the whole file has matched. */
export async function* readArchive(file) {
  const input = (await fs.promises.open(file)).createReadStream();
  const extract = tar.extract();
  const reading = pipeline(input, createGunzip(), extract);
  reading.catch((error) => extract.destroy(error));
  try {
    for await (const entry of extract) {
      if (entry.header.size > MAX_ENTRY_BYTES) throw new Error('an entry is too large');
      yield [entry.header.name, await buffer(entry)];
    }
    await reading;
  } catch (error) {
    throw new Error(`${file} is damaged, or is not a Lotwarden backup (${error.message}).`, { cause: error });
  } finally {
    input.destroy();
  }
}
