import * as DocumentPicker from 'expo-document-picker';

async function pick(options) {
  const { assets } = await DocumentPicker.getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ name, size, uri, mimeType, file }) => ({
    name,
    size,
    uri,
    part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' },
  }));
}

/** Resolves to `{name, size, uri, part}`, where `part` goes into a FormData, or to null if the user cancelled. */
export const pickFile = async (type) => (await pick({ type }))[0] ?? null;

/** A list of the same, which is empty if the user cancelled. */
export const pickFiles = (type) => pick({ type, multiple: true });
