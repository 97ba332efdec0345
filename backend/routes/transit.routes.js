import { feedSchema, suspensionSchema } from '#rules/transit/schemas.js';
import * as transit from '../controllers/transit.controller.js';

const ROUTES = [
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
