import { choice, record } from '#rules/common/fields.js';
import { FEED_MEGABYTES, feedSchema, sunday, suspensionSchema } from '#rules/transit/schemas.js';
import * as transit from '../controllers/transit.controller.js';

const ROUTES = [
  {
    method: 'post',
    path: '/editor/import/transit',
    summary: 'Import a GTFS zip as a named feed, or preview it',
    query: record({ week: sunday(), dry_run: choice(['0', '1', 'false', 'true']) }),
    body: feedSchema,
    upload: { field: 'file', megabytes: FEED_MEGABYTES, toDisk: true },
    repeatable: true,
    handle: transit.importFeed,
  },
  {
    method: 'get',
    path: '/editor/import/transit/progress',
    summary: "How far a feed's import has come",
    query: feedSchema,
    handle: transit.progress,
  },
  { method: 'get', path: '/editor/transit', summary: 'The feeds and their lines', handle: transit.list },
  {
    method: 'put',
    path: '/editor/transit/:name',
    summary: 'Suspend or resume a line of a feed',
    params: feedSchema,
    body: suspensionSchema,
    handle: transit.suspend,
  },
  {
    method: 'delete',
    path: '/editor/transit/:name',
    summary: 'Remove a feed',
    params: feedSchema,
    status: 204,
    handle: transit.remove,
  },
];

export default ROUTES.map((route) => ({ access: 'editor', ...route }));
