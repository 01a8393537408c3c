import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { checked, isKey } from './keys.js';

const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** A new name survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(folder) {
  const firstMade = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  for (let made = folder; firstMade && made.length >= firstMade.length; made = path.dirname(made)) {
    await flushFolder(path.dirname(made));
  }
}

export function createFolderStore(root) {
  const pathOf = (key) => path.join(root, checked(key));

  async function* keysUnder(prefix) {
    const folder = await fs.opendir(path.join(root, prefix)).catch(nullIfMissing);
    for await (const entry of folder ?? []) {
      const key = prefix + entry.name;
      if (!isKey(key)) continue;
      if (entry.isDirectory()) yield* keysUnder(`${key}/`);
      else yield key;
    }
  }

  return {
    async put(key, buffer) {
      const file = pathOf(key);
      const folder = path.dirname(file);
      const draft = path.join(folder, `.${randomUUID()}.part`);
      await makeFolder(folder);
      try {
        await fs.writeFile(draft, buffer, { mode: 0o600, flush: true });
        await fs.rename(draft, file);
      } catch (error) {
        await fs.rm(draft, { force: true });
        throw error;
      }
      await flushFolder(folder);
    },
    async get(key) {
      const handle = await fs.open(pathOf(key)).catch(nullIfMissing);
      return handle && handle.createReadStream();
    },
    remove: async (key) => fs.rm(pathOf(key), { force: true }),
    list: () => keysUnder(''),
  };
}
