import { pickFile } from './files';
import { keepPhoto } from './photoFiles';
import { PHOTO_QUALITY, photoSize } from './photoSize';

async function shrink(file) {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Error('That file is not a picture that this browser can read. Try another.');
  });
  const canvas = Object.assign(document.createElement('canvas'), photoSize(picture));
  canvas.getContext('2d').drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY));
}

/** A file input needs no permission: a phone's browser opens the camera for it. */
export const askForCamera = async () => true;

export async function takePhoto() {
  const picked = await pickFile({ types: ['image/*'], capture: 'environment' });
  return picked && keepPhoto(await shrink(picked.part));
}

export const recoverPhoto = async () => null;
