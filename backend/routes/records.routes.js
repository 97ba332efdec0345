import { id, record, version } from '#rules/common/fields.js';
import { FILE_MEGABYTES } from '#rules/sync/files.js';
import { RECORD_TYPES } from '#rules/sync/records.js';
import { recordHandlers } from '../controllers/records.controller.js';

export const idParams = record({ id: id().required() });
export const versionQuery = record({ version: version() });

function routesOf([collection, { noun, path, schema, file, edits, commands = {} }]) {
  const handlers = recordHandlers(collection);
  const commandRoute = (command) => {
    const route = command.route();
    return { ...route, status: 204, params: idParams.shape(route.params), handle: handlers.command(command) };
  };
  // Repeatable, so that a picture is not decoded inside the transaction that an idempotency key would open.
  const withFile = {
    upload: { field: 'file', megabytes: FILE_MEGABYTES },
    repeatable: true,
    handle: handlers.createWithFile,
  };
  const fileRoute = {
    method: 'get',
    path: `${path}/:id/file`,
    summary: `The file of ${noun}: a JPEG, PNG or PDF`,
    params: idParams,
    produces: 'application/octet-stream',
    handle: handlers.file,
  };
  return [
    {
      method: 'post',
      path,
      summary: `Create ${noun} with the client's id. Sending it again changes nothing`,
      body: schema().shape({ id: id().required() }),
      handle: handlers.create,
      answerAgain: handlers.current,
      ...(file && withFile),
    },
    ...(file ? [fileRoute] : []),
    {
      method: 'put',
      path: `${path}/:id`,
      summary: `Change some fields of ${noun}`,
      params: idParams,
      body: schema()
        .partial()
        .shape({ ...edits?.schema().fields, version: version() }),
      handle: handlers.update,
      answerAgain: handlers.current,
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      summary: `Delete ${noun}`,
      status: 204,
      params: idParams,
      query: versionQuery,
      handle: handlers.remove,
    },
    ...Object.entries(commands)
      .map(([kind, command]) => ({ kind, ...command }))
      .filter((command) => command.route)
      .map(commandRoute),
  ].map((route) => ({ ...route, access: 'visitor', tag: collection }));
}

export default Object.entries(RECORD_TYPES).flatMap(routesOf);
