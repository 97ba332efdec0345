import { id, record, version } from '#rules/common/fields.js';
import { OWN_PATHS } from '#rules/sync/sections.js';

export const idParams = record({ id: id().required() });
export const versionQuery = record({ version: version() });

/** POST, PUT and DELETE for a section of a visitor's own records. `records` comes from `ownRecords`. */
export function ownRecordRoutes({ section, noun, schema, records }) {
  const path = OWN_PATHS[section];
  return [
    {
      method: 'post',
      path,
      access: 'visitor',
      summary: `Create ${noun} with the client's id. Sending it again changes nothing`,
      body: schema.shape({ id: id().required() }),
      repeatable: true,
      handle: ({ user, body, key }) => records.create(user.id, body, key),
    },
    {
      method: 'put',
      path: `${path}/:id`,
      access: 'visitor',
      summary: `Change some fields of ${noun}`,
      params: idParams,
      body: schema.partial().shape({ version: version() }),
      handle: ({ user, params, body }) => records.update(user.id, params.id, body),
      answerAgain: ({ user, params }) => records.current(user.id, params.id),
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      access: 'visitor',
      summary: `Delete ${noun}`,
      status: 204,
      params: idParams,
      query: versionQuery,
      handle: ({ user, params, query }) => records.remove(user.id, params.id, query.version),
    },
  ];
}
