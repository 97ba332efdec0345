import * as DocumentPicker from 'expo-document-picker';

/** Resolves to `{name, size, uri, part}`, where `part` goes into a FormData, or to null if the user cancelled. */
export async function pickFile(type) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type, base64: false });
  if (!assets) return null;
  const [{ name, size, uri, mimeType, file }] = assets;
  return { name, size, uri, part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}
