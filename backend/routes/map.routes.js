import * as map from '../controllers/map.controller.js';

export default [
  {
    method: 'get',
    path: '/map',
    access: 'guest',
    summary: 'The street pack, with an ETag; 404 until a map is imported',
    produces: 'application/octet-stream',
    handle: map.pack,
  },
  {
    method: 'get',
    path: '/map/about',
    access: 'guest',
    summary: '`{pack}`: its `etag`, the `bytes` of its download and its `counts`; null until a map is imported',
    handle: map.about,
  },
];
