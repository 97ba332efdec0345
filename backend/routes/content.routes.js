import { id, version } from '#rules/common/fields.js';
import { MAX_PHOTO_MEGABYTES } from '#rules/content/fields.js';
import { listQuerySchema } from '#rules/content/listing.js';
import { CONTENT_SCHEMAS } from '#rules/content/schemas.js';
import * as photo from '../controllers/photo.controller.js';
import { listContent } from '../services/content/lists.js';
import { overview } from '../services/content/overview.js';
import { createContent, findContent, removeContent, updateContent } from '../services/content/records.js';
import { idParams, versionQuery } from './ownRecords.js';

function sectionRoutes([section, schema]) {
  const all = { path: `/editor/${section}`, access: 'editor' };
  const one = { path: `/editor/${section}/:id`, access: 'editor', params: idParams };
  return [
    {
      ...all,
      method: 'get',
      summary: `Search ${section}, a page at a time`,
      query: listQuerySchema(section),
      handle: ({ query }) => listContent(section, query),
    },
    {
      ...all,
      method: 'post',
      summary: `Add to ${section}. With the client's id, sending it again changes nothing`,
      body: schema.shape({ id: id() }),
      handle: ({ body }) => createContent(section, body),
    },
    {
      ...one,
      method: 'get',
      summary: `Read one record of ${section}`,
      handle: ({ params }) => findContent(section, params.id),
    },
    {
      ...one,
      method: 'put',
      summary: `Change some fields of a record of ${section}`,
      body: schema.partial().shape({ version: version() }),
      handle: ({ params, body }) => updateContent(section, params.id, body),
    },
    {
      ...one,
      method: 'delete',
      summary: section === 'emergency' ? 'Refused: each service needs a number' : `Delete a record of ${section}`,
      status: 204,
      query: versionQuery,
      handle: ({ params, query }) => removeContent(section, params.id, query.version),
    },
  ];
}

export default [
  {
    method: 'get',
    path: '/editor/overview',
    access: 'editor',
    summary: 'Count applications waiting, stale SIM prices and places without hours',
    handle: overview,
  },
  ...Object.entries(CONTENT_SCHEMAS).flatMap(sectionRoutes),
  {
    method: 'post',
    path: '/editor/photos',
    access: 'editor',
    summary: "Store a JPEG, PNG or WebP picture, resized and without metadata. Its `path` goes into a place's `photos`",
    upload: { field: 'photo', megabytes: MAX_PHOTO_MEGABYTES },
    repeatable: true,
    handle: photo.upload,
  },
  {
    method: 'get',
    path: '/photos/:id',
    access: 'guest',
    summary: "A place's photo",
    params: idParams,
    produces: 'image/jpeg',
    handle: photo.show,
  },
];
