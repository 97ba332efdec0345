import { id, record, version } from '#rules/common/fields.js';
import { RECORD_TYPES } from '#rules/sync/records.js';
import { recordHandlers } from '../controllers/records.controller.js';

export const idParams = record({ id: id().required() });
export const versionQuery = record({ version: version() });

function routesOf([collection, { noun, path, schema, commands = {} }]) {
  const handlers = recordHandlers(collection);
  const commandRoute = (command) => {
    const route = command.route();
    return { ...route, status: 204, params: idParams.shape(route.params), handle: handlers.command(command) };
  };
  return [
    {
      method: 'post',
      path,
      summary: `Create ${noun} with the client's id. Sending it again changes nothing`,
      body: schema().shape({ id: id().required() }),
      handle: handlers.create,
      answerAgain: handlers.current,
    },
    {
      method: 'put',
      path: `${path}/:id`,
      summary: `Change some fields of ${noun}`,
      params: idParams,
      body: schema().partial().shape({ version: version() }),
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
    ...Object.values(commands)
      .filter((command) => command.route)
      .map(commandRoute),
  ].map((route) => ({ ...route, access: 'visitor', tag: collection }));
}

export default Object.entries(RECORD_TYPES).flatMap(routesOf);
