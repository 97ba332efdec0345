// Everything stored carries its format's version. A release that changes a shape raises FORMAT and upgrades in `unpack`.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const FORMAT = 1;

export const pack = (value) => JSON.stringify({ format: FORMAT, value });

/** The value, or undefined where the text is missing or damaged. */
export function unpack(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}

/** One named value in a storage: AsyncStorage for small ones, or `files`, or `secrets`. */
export const storedRecord = (name, storage = AsyncStorage) => ({
  read: () => storage.getItem(name).then(unpack, () => undefined),
  write: (value) => storage.setItem(name, pack(value)),
  remove: () => storage.removeItem(name),
});

export const keysUnder = async (folder) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));
