import { once } from 'node:events';
import { createApp } from './app.js';
import { answerCommand } from './commands/runCommand.js';
import { settings } from './config/settings.js';
import { embedded } from './database/connection.js';
import { closeRuntime, openRuntime } from './runtime.js';
import { applyEditorList } from './services/auth.service.js';
import { startJobs } from './services/scheduler.service.js';
import { OperatorError } from './utils/errors.js';

const LONGEST_DRAIN_MS = 25_000;
// Longer than a proxy keeps an idle connection, so that it never sends on one that is being closed.
const KEEP_ALIVE_MS = 75_000;

async function drain(server) {
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Starts the product, and returns its address and a `stop` that lets requests in flight finish. */
export async function startServer(env, { jobs = true } = {}) {
  await openRuntime(env);
  await applyEditorList();
  const server = (await createApp()).listen(settings.port, settings.host);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening').catch((error) => {
    throw new OperatorError(`Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set HOST or PORT.`);
  });
  embedded?.lock.removeAllListeners('request').on('request', answerCommand);
  const stopJobs = jobs ? startJobs() : undefined;
  const host = ['127.0.0.1', '0.0.0.0', '::'].includes(settings.host) ? 'localhost' : settings.host;

  return {
    url: `http://${host}:${server.address().port}`,
    async stop() {
      await Promise.all([drain(server), stopJobs?.()]);
      await closeRuntime();
    },
  };
}
