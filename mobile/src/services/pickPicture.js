import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { discardPicture, shrinkPicture } from './shrinkPicture';

/** Enough to read a passport that fills a third of the frame, in well under 2 MB. */
const SIZE = { side: 2000, quality: 0.85 };
const failure = (code, cause) => Object.assign(new Error(code, { cause }), { code });

/** An upright JPEG with no location data, from any picture that the device can show. Shaped as `pickFile`'s answer. */
export async function asSmallJpeg({ uri, file }) {
  try {
    return { name: 'picture.jpg', type: 'image/jpeg', ...(await shrinkPicture({ uri, file }, 'picture.jpg', SIZE)) };
  } catch (cause) {
    throw failure('picture_unreadable', cause);
  }
}

/**
 * `source` is 'camera' or 'library'. Resolves to `{name, type, size, uri, part}`, or to null if the user cancelled.
 * Rejects with the code `camera_refused`, `camera_missing` or `picture_unreadable`.
 */
export async function pickPicture(source) {
  const camera = source === 'camera';
  // A browser asks by itself, and opens its picker only straight from a tap.
  if (camera && Platform.OS !== 'web' && !(await requestCameraPermissionsAsync()).granted) {
    throw failure('camera_refused');
  }
  const launch = camera ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] }).catch((cause) => {
    throw failure(camera && Platform.OS !== 'web' ? 'camera_missing' : 'picture_unreadable', cause);
  });
  // What the picker hands over is a full-size copy in the app's cache.
  return assets?.length ? asSmallJpeg(assets[0]).finally(() => discardPicture(assets[0])) : null;
}
