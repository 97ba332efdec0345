import { record, verbatim } from '#rules/common/fields.js';
import { PUBLIC_COLLECTIONS } from '#rules/sync/collections.js';
import { OWN_COLLECTIONS } from '#rules/sync/records.js';
import * as sync from '../controllers/sync.controller.js';

const syncRoute = (access, handlerFor) => (collection) => ({
  method: 'get',
  path: `/sync/${collection}`,
  access,
  summary: `Changes and deletions in ${collection} since a cursor`,
  query: record({ since: verbatim(500) }),
  handle: handlerFor(collection),
});

export default [
  ...PUBLIC_COLLECTIONS.map(syncRoute('guest', sync.publicPage)),
  ...OWN_COLLECTIONS.map(syncRoute('visitor', sync.ownPage)),
];
