import { syncAccount } from './account';
import { api } from './api';
import { currentUser, rememberUser } from './session';
import { shareFile } from './shareFile';

// The answer holds every permit PDF, which takes a slow connection longer than other calls get.
const EXPORT_TIMEOUT_MS = 120_000;

export const requestDeletion = async () => rememberUser(await api.post('/me/deletion'));
export const cancelDeletion = async () => rememberUser(await api.delete('/me/deletion'));

export async function downloadOwnData() {
  // Changes that still wait on this device belong in the copy.
  await syncAccount([]);
  const data = await api.get('/me/export', { timeout: EXPORT_TIMEOUT_MS });
  if (data.user.id !== currentUser()?.id) return;
  await shareFile({
    name: 'visitor-companion-data.json',
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
}
