import { File, Paths } from 'expo-file-system';

/** On a phone, the file behind a name such as `guide/places`. */
export const fileAt = (name) => new File(Paths.document, name);
