import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { createTurns } from '../utils/createTurns';

// Android's AsyncStorage holds 6 MB in all and cannot read back a row over 2 MB. A large value therefore goes into a
// file, and its row names the file. The row is written last, so a crash leaves the earlier value whole.
const LARGEST_ROW = 100_000;
const FILE_MARK = '@';

const inTurn = createTurns();
const fileOf = (row) => (row?.startsWith(FILE_MARK) ? new File(Paths.document, row.slice(1)) : null);

function removeFileOf(row) {
  const file = fileOf(row);
  if (file?.exists) file.delete();
}

async function decode(row) {
  const file = fileOf(row);
  if (row == null || file?.exists === false) return undefined;
  return JSON.parse(file ? await file.text() : row);
}

async function write(key, json) {
  const earlier = await AsyncStorage.getItem(key);
  const row = json.length > LARGEST_ROW ? `${FILE_MARK}value-${randomUUID()}.json` : json;
  try {
    fileOf(row)?.write(json);
    await AsyncStorage.setItem(key, row);
  } catch (error) {
    removeFileOf(row);
    throw error;
  }
  removeFileOf(earlier);
}

/** JSON values of any size by key. A write that resolves is on disk; a full disk rejects. */
export const disk = {
  get: (key) => inTurn(async () => decode(await AsyncStorage.getItem(key))),

  set: (key, value) => inTurn(() => write(key, JSON.stringify(value))),

  remove: (keys) =>
    inTurn(async () => {
      if (keys.length === 0) return;
      const rows = await AsyncStorage.multiGet(keys);
      await AsyncStorage.multiRemove(keys);
      rows.forEach(([, row]) => removeFileOf(row));
    }),

  valuesUnder: (prefix) =>
    inTurn(async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return (await Promise.all(rows.map(([, row]) => decode(row)))).filter(Boolean);
    }),

  /** Reports keys written by another copy of the app. A phone runs only one. */
  watch: () => () => {},
};
