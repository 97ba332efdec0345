// A command's work is its file's `perform(options, report, {serving})`, where `report` prints a line. While a server
// holds the embedded database, that server does the work: the command reaches it through the data folder's socket.
import { once } from 'node:events';
import http from 'node:http';
import readline from 'node:readline';
import { json } from 'node:stream/consumers';
import { settings } from '../config/settings.js';
import { FolderInUse, withSocketPath } from '../database/folderLock.js';
import { closeRuntime, openRuntime } from '../runtime.js';
import { ApiError, OperatorError } from '../utils/errors.js';
import { loadModules } from '../utils/loadModules.js';
import { logFailure } from '../utils/logger.js';

// Any other command, run from the wrong folder, would report success on a new and empty database.
const MAY_CREATE_DATABASE = ['import', 'restore'];

async function perform(name, options, report, serving = false) {
  const command = (await loadModules('commands', '.command.js')).find((module) => module.name === name);
  await command.exports.perform(options, report, { serving });
}

/** Otherwise a backup would be encrypted with a key other than the one that its operator holds. */
function requireServersKey(dataKey) {
  if (dataKey === settings.dataKey) return;
  const problem = dataKey ? 'is not the key' : 'must be set to the key';
  throw new OperatorError(`DATA_KEY ${problem} that the running server has. Nothing was changed.`);
}

/** The server's side: one line of JSON for each report, then one for the end. */
export async function answerCommand(request, response) {
  const send = (event) => response.write(`${JSON.stringify(event)}\n`);
  try {
    const { options, dataKey } = await json(request);
    requireServersKey(dataKey);
    await perform(request.url.slice(1), options, (line) => send({ line }), true);
    send({ done: true });
  } catch (error) {
    const explained = error instanceof OperatorError || error instanceof ApiError;
    if (!explained) logFailure(`Command ${request.url}`, error);
    send({ failure: explained ? error.message : "The command failed. See the server's log." });
  }
  response.end();
}

async function askServer(name, options, socketPath) {
  const body = JSON.stringify({ options, dataKey: settings.dataKey });
  const request = http.request({ socketPath, method: 'POST', path: `/${name}` }).end(body);
  try {
    const [response] = await once(request, 'response');
    for await (const text of readline.createInterface(response)) {
      const { line, failure, done } = JSON.parse(text);
      if (done) return;
      if (failure) throw new OperatorError(failure);
      console.log(line);
    }
  } catch (error) {
    if (!['ECONNRESET', 'ECONNREFUSED', 'EPIPE'].includes(error.code)) throw error;
  }
  throw new OperatorError('The server stopped before the command had finished. Run the command again.');
}

/** `options` must be plain data, with absolute paths. */
export async function runCommand(name, options = {}) {
  try {
    await openRuntime(process.env, { mayCreate: MAY_CREATE_DATABASE.includes(name) });
    await perform(name, options, console.log);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    await withSocketPath(settings.dataDir, (socketPath) => askServer(name, options, socketPath));
  } finally {
    await closeRuntime();
  }
}
