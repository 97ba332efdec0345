import { FILE_EXTENSIONS } from '#rules/sync/files.js';
import { ownRecords } from '../services/ownRecords.service.js';
import { cleanFile } from '../utils/cleanFile.js';

export const sendFile = (response, { record, content }) =>
  void response.attachment(`${record.id}.${FILE_EXTENSIONS[record.file_type]}`).send(content);

export function recordHandlers(collection) {
  const records = ownRecords(collection);
  return {
    create: ({ user, body }) => records.create(user.id, body),
    createWithFile: async ({ user, body, file }) => records.create(user.id, body, await cleanFile(file?.buffer)),
    file: async ({ user, params }, response) => sendFile(response, await records.readFile(user.id, params.id)),
    update: ({ user, params, body }) => records.update(user.id, params.id, body),
    remove: ({ user, params, query }) => records.remove(user.id, params.id, query.version),
    current: ({ user, params }, createdId) => records.current(user.id, params?.id ?? createdId),
    command:
      (command) =>
      ({ user, params, body }) =>
        records.runCommand(user.id, command, params, body),
  };
}
