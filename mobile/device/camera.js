import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { keepPhoto } from './photoFiles';
import { PHOTO_QUALITY, photoSize } from './photoSize';

async function shrinkAndKeep(result) {
  const asset = result?.assets?.[0];
  if (!asset) return null;
  // Only the width is given, so the picture keeps its shape even if the camera reported it unrotated.
  const context = ImageManipulator.manipulate(asset.uri).resize({ width: photoSize(asset).width });
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return await keepPhoto(uri);
  } finally {
    image.release();
    context.release();
    const original = new File(asset.uri);
    if (original.exists) original.delete();
  }
}

export const askForCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** Opens the camera. Returns the name of the kept photo, or null if none was taken. */
export const takePhoto = async () => shrinkAndKeep(await launchCameraAsync({ mediaTypes: ['images'], exif: false }));

/** The photo that was taken while Android, short of memory, had killed the app behind the camera. */
export const recoverPhoto = async () => shrinkAndKeep(await getPendingResultAsync());
