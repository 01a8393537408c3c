import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

// Expo's fetch cannot encode `{uri, name, type}` parts, so the part for a FormData is a File.
function describe({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, name, fileName, mimeType }] = assets;
  const part = new File(uri);
  return { name: name ?? fileName ?? part.name, type: mimeType ?? part.type, size: part.size, part };
}

export const pickFile = async ({ types = ['*/*'] } = {}) => describe(await getDocumentAsync({ type: types }));

export const pickImage = async () => describe(await launchImageLibraryAsync({ mediaTypes: ['images'] }));

export const readBytes = ({ part }) => part.bytes();

export async function shareFile({ name, type, bytes }) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** An address that an Image can show, until `release` is called. */
export function showableImage({ bytes, type }) {
  const file = new File(Paths.cache, `image-${randomUUID()}.${/^image\/(\w+)/.exec(type)?.[1] ?? 'jpeg'}`);
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}
