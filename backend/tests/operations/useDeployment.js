import { startCluster } from '#testing/postgresCluster.js';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { spawnServer } from '#testing/serverProcess.js';

/** A PostgreSQL server for this test file, with databases and server processes that are cleared away after each test. */
export function useDeployment() {
  const cleanups = [];
  const deployment = {
    later: (cleanup) => cleanups.unshift(cleanup),
    /** `kind` is 'embedded' or 'PostgreSQL'. */
    async database(kind) {
      const database = await scratchDatabase(kind === 'embedded' ? null : deployment.cluster.url);
      deployment.later(database.discard);
      return database;
    },
    async serve(...options) {
      const server = await spawnServer(...options);
      deployment.later(() => server.stop('SIGKILL'));
      return server;
    },
  };

  beforeAll(async () => {
    deployment.cluster = await startCluster();
  });
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0)) await cleanup();
  });
  afterAll(() => deployment.cluster.stop());
  return deployment;
}
