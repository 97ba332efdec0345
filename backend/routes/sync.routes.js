import { record } from '#rules/common/fields.js';
import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import { cursorField, syncSchema } from '#rules/sync/schemas.js';
import * as sync from '../controllers/sync.controller.js';

const syncRoute = (access, handlerFor) => (collection) => ({
  method: 'get',
  path: `/sync/${collection}`,
  access,
  summary: `Changes and deletions in ${collection} since a cursor`,
  query: record({ since: cursorField }),
  handle: handlerFor(collection),
});

export default [
  {
    method: 'post',
    path: '/sync',
    access: 'either',
    summary: 'What changed in many sections, in one request',
    body: syncSchema,
    repeatable: true,
    handle: sync.everything,
  },
  ...PUBLIC_COLLECTIONS.map(syncRoute('guest', sync.publicPage)),
  ...OWN_COLLECTIONS.map(syncRoute('visitor', sync.ownPage)),
];
