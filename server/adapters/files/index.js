import path from 'node:path';
import { createFolderStore } from './folder.js';
import { createS3Store } from './s3.js';

/**
 * The file interface. Keys are paths such as `photos/<id>.jpg`, of letters, digits, `_`, `-` and `.`.
 * - `put(key, buffer)` resolves once the whole file is durable; a reader never sees part of one.
 * - `get(key)` resolves to a Readable, or to null when there is no such file.
 * - `remove(key)` is safe to repeat.
 * - `list()` is an async iterable of every key.
 */
export function createFiles(settings) {
  return settings.S3_URL ? createS3Store(settings) : createFolderStore(path.resolve(settings.DATA_DIR, 'files'));
}
