import { api } from '../api';
import { files } from './files';

const TIMEOUT_MS = 15 * 60_000;

export async function download(path, name, check) {
  const bytes = await api.get(path, {
    expects: 'application/octet-stream',
    as: null,
    quiet: true,
    timeout: TIMEOUT_MS,
  });
  const checked = check(bytes);
  await files.setItem(name, bytes);
  return checked;
}
