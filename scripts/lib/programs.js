import fs from 'node:fs';
import path from 'node:path';

/** The path of a program on PATH or in one of `otherFolders`, if there is one. */
export function findProgram(name, otherFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...otherFolders].filter(Boolean);
  return folders.map((folder) => path.join(folder, name)).find((file) => fs.existsSync(file));
}
