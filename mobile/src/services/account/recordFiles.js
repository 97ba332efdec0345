// The files of the record types that declare one. The device keeps its own copy, which the queue uploads from and
// which opens with no signal.
import { FILE_EXTENSIONS, fileFault, fileType } from '@visitor-companion/rules/sync/files.js';
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { api, ApiFailure } from '../api';
import { currentUser } from '../session';
import { files } from '../storage/files';
import { saveChanges } from '.';
import { creation } from './changes';
import { FILE_TIMEOUT_MS, storedFile } from './uploads';

/**
 * Keeps the `picked` file, as `pickFile` or `pickPicture` gave it, and queues a record of `values` with it. `{stored}`
 * makes a copy of another record's. Resolves to the record's id. Rejects at once for a file that would be refused.
 */
export async function saveWithFile(collection, values, picked) {
  const bytes = await (picked.stored ? files.getBytes(picked.stored) : files.readPicked(picked));
  const fault = fileFault(bytes);
  if (fault) throw new ApiFailure(422, { code: fault });
  const change = creation(collection, { ...values, file_type: fileType(bytes) });
  await files.setItem(storedFile(currentUser(), { ...change.body, id: change.id }), bytes);
  await saveChanges(change);
  return change.id;
}

async function keepFile(collection, record) {
  const user = currentUser();
  const stored = storedFile(user, record);
  if (await files.has(stored)) return { stored };
  const options = { expects: record.file_type, timeout: FILE_TIMEOUT_MS, quiet: true };
  const bytes = await api.get(`${RECORD_TYPES[collection].path}/${record.id}/file`, options);
  // A sign-out during the download has already cleared the account's folder.
  if (currentUser()?.email === user.email) await files.setItem(stored, bytes);
  return { stored };
}

/** For React Query: `{stored}`, the name in `files` of a record's file, which is fetched if this device lacks it. */
export const fileQuery = (collection, record) => ({
  queryKey: ['record-file', record.id],
  queryFn: () => keepFile(collection, record),
  staleTime: Infinity,
});

/** A name to share or save it under. */
export const fileName = (name, { file_type: type }) => `${name}.${FILE_EXTENSIONS[type]}`;
