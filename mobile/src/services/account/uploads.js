// The queue's side of a record's file; recordFiles.js is the screens' side.
import { FILE_EXTENSIONS } from '@visitor-companion/rules/sync/files.js';
import { OWN_COLLECTIONS, RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { files } from '../storage/files';
import { accountFolder } from './disk';

/** Ten megabytes on an airport's Wi-Fi take longer than other calls are given. */
export const FILE_TIMEOUT_MS = 180_000;

export const storedFile = (user, { id, file_type: type }) =>
  `${accountFolder(user)}/files/${id}.${FILE_EXTENSIONS[type]}`;

/** A new record with its file. Where the device lacks the file the server says so, and the change is shown as refused. */
export async function uploadForm(user, record) {
  const form = new FormData();
  for (const [name, value] of Object.entries(record)) if (typeof value === 'string') form.append(name, value);
  const stored = storedFile(user, record);
  if (await files.has(stored)) form.append('file', await files.asPart(stored, record.file_type));
  return form;
}

/** Returns a listener for the engine's `{mirror, queue}`, which removes the file of each record that has left both. */
export function fileSweeper(user) {
  const collections = OWN_COLLECTIONS.filter((name) => RECORD_TYPES[name].file);
  let held = [];
  return ({ mirror, queue }) => {
    const queued = queue.filter(({ kind, collection }) => kind === 'create' && collections.includes(collection));
    const records = [
      ...collections.flatMap((name) => mirror[name]?.items ?? []),
      ...queued.map(({ id, body }) => ({ ...body, id })),
    ];
    const wanted = new Set(records.map((record) => storedFile(user, record)));
    for (const stored of held) if (!wanted.has(stored)) files.removeItem(stored).catch(() => {});
    held = wanted;
  };
}
