import { id, version } from '#rules/common/fields.js';
import { withRingingPhones } from '#rules/common/phone.js';
import { MAX_PHOTO_MEGABYTES } from '#rules/content/fields.js';
import { listQuerySchema } from '#rules/content/listing.js';
import { CONTENT_SCHEMAS } from '#rules/content/schemas.js';
import * as content from '../controllers/content.controller.js';
import { idParams, versionQuery } from './records.routes.js';

function collectionRoutes([collection, schema]) {
  const handlers = content.handlersFor(collection);
  const all = { path: `/editor/${collection}`, access: 'editor' };
  const one = { path: `/editor/${collection}/:id`, access: 'editor', params: idParams };
  return [
    {
      ...all,
      method: 'get',
      summary: `Search ${collection}, a page at a time`,
      query: listQuerySchema(collection),
      handle: handlers.list,
    },
    {
      ...all,
      method: 'post',
      summary: `Add to ${collection}. With the client's id, sending it again changes nothing`,
      body: schema.shape({ id: id() }),
      handle: handlers.create,
    },
    {
      ...one,
      method: 'get',
      summary: `Read one record of ${collection}`,
      handle: handlers.show,
    },
    {
      ...one,
      method: 'put',
      summary: `Change some fields of a record of ${collection}`,
      body: schema.partial().shape({ version: version() }),
      handle: handlers.update,
    },
    {
      ...one,
      method: 'delete',
      summary: collection === 'emergency' ? 'Refused: each service needs a number' : `Delete a record of ${collection}`,
      status: 204,
      query: versionQuery,
      handle: handlers.remove,
    },
  ];
}

export default [
  {
    method: 'get',
    path: '/editor/overview',
    access: 'editor',
    summary: 'Count applications waiting, stale SIM prices and places without hours',
    handle: content.overview,
  },
  ...Object.entries(CONTENT_SCHEMAS)
    .map(([name, schema]) => [name, withRingingPhones(schema)])
    .flatMap(collectionRoutes),
  {
    method: 'post',
    path: '/editor/photos',
    access: 'editor',
    summary: "Store a JPEG, PNG or WebP picture, resized and without metadata. Its `path` goes into a place's `photos`",
    upload: { field: 'photo', megabytes: MAX_PHOTO_MEGABYTES },
    repeatable: true,
    handle: content.uploadPhoto,
  },
  {
    method: 'get',
    path: '/photos/:id',
    access: 'guest',
    summary: "A place's photo",
    params: idParams,
    produces: 'image/jpeg',
    handle: content.showPhoto,
  },
];
