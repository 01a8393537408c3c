import { Directory, File, Paths } from 'expo-file-system';

// In the documents folder, as the system may empty the cache folder while the officer has no signal.
const root = () => new Directory(Paths.document, 'plates');

/** Named texts of one operator, kept outside AsyncStorage so that they never take the outbox's room. */
export function openCacheFiles(operatorId) {
  const folder = new Directory(root(), operatorId);
  return {
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.text() : undefined;
    },
    async write(name, text) {
      folder.create({ intermediates: true, idempotent: true });
      // Written aside and then moved, so that a flat battery leaves no half-written file.
      const draft = new File(folder, `${name}.new`);
      draft.create({ overwrite: true });
      draft.write(text);
      await draft.move(new File(folder, name), { overwrite: true });
    },
  };
}

export async function removeOtherCacheFiles(operatorId) {
  if (!root().exists) return;
  for (const folder of root().list()) {
    if (folder.name !== operatorId) folder.delete();
  }
}
