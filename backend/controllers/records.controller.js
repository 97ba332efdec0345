import { ownRecords } from '../services/ownRecords.service.js';

export function recordHandlers(collection) {
  const records = ownRecords(collection);
  return {
    create: ({ user, body }) => records.create(user.id, body),
    update: ({ user, params, body }) => records.update(user.id, params.id, body),
    remove: ({ user, params, query }) => records.remove(user.id, params.id, query.version),
    current: ({ user, params }, createdId) => records.current(user.id, params?.id ?? createdId),
    command:
      (command) =>
      ({ user, params, body }) =>
        records.runCommand(user.id, command, params, body),
  };
}
