import { File } from 'expo-file-system';
import { API_URL } from '#config/apiUrl';
import { fileAt } from './fileAt';

/**
 * Fetches a large public file of the API into the file `name`, and gives what `check(bytes)` makes of it. If the
 * download fails or `check` throws, the old file stays. The system does the fetching, which spares JavaScript's memory.
 */
export async function download(path, name, check) {
  const draft = fileAt(`${name}.new`);
  draft.create({ intermediates: true, overwrite: true });
  try {
    await File.downloadFileAsync(API_URL + path, draft, { idempotent: true });
    const checked = check(await draft.bytes());
    draft.moveSync(fileAt(name), { overwrite: true });
    return checked;
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
}
