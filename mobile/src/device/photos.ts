import { PHOTO_SIDE } from '@chapter/domain/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { discardCopy } from './discard-copy';

const STILLS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

/** Asks the first time. One permission covers both the app's camera and the system's. */
export const mayUseCamera = async (): Promise<boolean> =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

const uriIn = ({ assets }: ImagePicker.ImagePickerResult) => assets?.[0]?.uri ?? null;

/** The file's URI, or null if the user backs out. */
export const shootWithSystemCamera = async () => uriIn(await ImagePicker.launchCameraAsync(STILLS));

/** The system's picker hands over only the chosen photo, so it needs no permission. */
export const pickFromLibrary = async () => uriIn(await ImagePicker.launchImageLibraryAsync(STILLS));

/** The photo as a base64 JPEG that a weak signal can carry. The app's copies of it are deleted. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO_SIDE) {
      discardRendering(image);
      context.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
      held.push((image = await context.renderAsync()));
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
    discardRendering(image);
    discardCopy(saved.uri);
    if (!saved.base64) throw new Error('The encoder gave no bytes');
    return saved.base64;
  } catch (cause) {
    throw new Error("That photo couldn't be read. Try another", { cause });
  } finally {
    held.forEach((native) => native.release());
    discardCopy(uri);
  }
}

/** In a browser each rendering also makes a PNG blob, which releasing it doesn't free. */
function discardRendering(image: object) {
  if ('uri' in image && typeof image.uri === 'string') discardCopy(image.uri);
}
