import { record, verbatim } from '#rules/common/fields.js';
import { OWN_SECTIONS, PUBLIC_SECTIONS } from '#rules/sync/sections.js';
import * as sync from '../controllers/sync.controller.js';

const syncRoute = (access, handlerFor) => (section) => ({
  method: 'get',
  path: `/sync/${section}`,
  access,
  summary: `Changes and deletions in ${section} since a cursor`,
  query: record({ since: verbatim(500) }),
  handle: handlerFor(section),
});

export default [
  ...PUBLIC_SECTIONS.map(syncRoute('guest', sync.publicPage)),
  ...OWN_SECTIONS.map(syncRoute('visitor', sync.ownPage)),
];
