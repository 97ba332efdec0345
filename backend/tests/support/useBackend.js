import { httpClient } from '#testing/apiClient.js';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { startServer } from '#backend/server.js';

/**
 * The real server, in this process, on a new database for this test file. Jobs do not run: call a job's `run`.
 * `moreSettings` may be an async function.
 */
export function useBackend(moreSettings = () => ({})) {
  const backend = httpClient(() => backend);
  let database;
  let server;

  async function start(overrides) {
    server = await startServer({ ...database.env, ...(await moreSettings()), ...overrides }, { jobs: false });
    Object.assign(backend, { url: server.url, dataDir: database.dataDir, env: database.env });
  }

  backend.restart = async (overrides) => {
    await server.stop();
    await start(overrides);
  };

  beforeAll(async () => {
    database = await scratchDatabase();
    await start();
  });

  afterAll(async () => {
    await server?.stop();
    await database?.discard();
  });

  return backend;
}
