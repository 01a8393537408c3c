import sharp from 'sharp';
import { never, phone } from '../phone';
import { File, Paths } from './fileSystem';

const CANCELED = { canceled: true, assets: null };

function cached(name, bytes, details) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return { uri: file.uri, ...details };
}

/** A real JPEG that differs from every other one taken in this test. */
export async function takeShot(width = 2000, height = 1500) {
  const shot = ++phone.camera.shots;
  const background = { r: (shot % 16) * 16, g: ((shot >> 4) % 16) * 16, b: (shot >> 8) * 16 };
  const bytes = await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return cached(`shot-${shot}.jpg`, bytes, { width, height });
}

async function pick() {
  if (!phone.pickedFile) return CANCELED;
  const { name, mimeType, bytes } = phone.pickedFile;
  return { canceled: false, assets: [cached(name, bytes, { name, mimeType })] };
}

export const documentPicker = { getDocumentAsync: pick };

export const imagePicker = {
  launchImageLibraryAsync: pick,
  requestCameraPermissionsAsync: async () => ({ granted: phone.camera.granted }),

  async launchCameraAsync() {
    if (!phone.camera.granted) throw new Error('Missing camera permission');
    if (phone.camera.cancels) return CANCELED;
    const result = { canceled: false, assets: [await takeShot()] };
    if (!phone.camera.killsApp) return result;
    phone.camera.pending = result;
    return never();
  },

  async getPendingResultAsync() {
    const { pending } = phone.camera;
    phone.camera.pending = null;
    return pending;
  },
};

let saved = 0;

function manipulate(uri) {
  let image = sharp(phone.files.get(uri));
  const saveAsync = async ({ compress }) =>
    cached(`manipulated-${++saved}.jpg`, await image.jpeg({ quality: compress * 100 }).toBuffer());
  const context = {
    resize({ width, height }) {
      image = image.resize(width, height);
      return context;
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
