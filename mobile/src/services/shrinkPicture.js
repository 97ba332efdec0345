import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Draws the picture again as a JPEG of at most `side` pixels each way, which also converts HEIC and drops metadata. */
export async function shrinkPicture(picture, name, { side, quality }) {
  const context = ImageManipulator.manipulate(picture.uri);
  const whole = await context.renderAsync();
  const longer = whole.width >= whole.height ? 'width' : 'height';
  const small = whole[longer] > side ? await context.resize({ [longer]: side }).renderAsync() : whole;
  const { uri } = await small.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // A 12-megapixel bitmap takes 48 MB that the garbage collector does not see.
  new Set([context, whole, small]).forEach((held) => held.release());
  return { uri, size: new File(uri).size, part: { uri, name, type: 'image/jpeg' } };
}

/** Deletes the app's own copy of a picture, which may be of a passport, from its cache. */
export function discardPicture({ uri }) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
