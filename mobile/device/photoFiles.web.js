import { randomUUID } from 'expo-crypto';
import { createStore, del, get, set } from 'idb-keyval';

const TYPE = 'image/jpeg';
const photos = createStore('lotwarden-photos', 'photos');

export async function keepPhoto(blob) {
  const name = `photo-${randomUUID()}.jpg`;
  // Bytes rather than the Blob, which Safari cannot store in a private window.
  await set(name, new Uint8Array(await blob.arrayBuffer()), photos);
  // Asks the browser not to evict unsent work when it runs short of space.
  navigator.storage?.persist?.();
  return name;
}

export const readPhoto = async (name) => ({ bytes: await get(name, photos), type: TYPE });

export async function photoPart(name) {
  const bytes = await get(name, photos);
  return bytes ? new File([bytes], name, { type: TYPE }) : null;
}

export const removePhoto = (name) => del(name, photos);
