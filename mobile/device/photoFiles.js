import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

// Photos are known by name, because the path of the documents folder changes when iOS updates an app.
const fileOf = (name) => new File(Paths.document, name);

/** Moves a picture out of the cache, which the system may clear at any time, and returns its name. */
export async function keepPhoto(uri) {
  const name = `photo-${randomUUID()}.jpg`;
  await new File(uri).move(fileOf(name));
  return name;
}

export const readPhoto = async (name) => ({ bytes: await fileOf(name).bytes(), type: 'image/jpeg' });

/** The photo as a part for a FormData, or null if it is gone. */
export async function photoPart(name) {
  const file = fileOf(name);
  return file.exists ? file : null;
}

export async function removePhoto(name) {
  const file = fileOf(name);
  if (file.exists) file.delete();
}
