import { startCluster } from '#testing/postgresCluster.js';
import { ensureInstalled } from './install.js';
import { run } from './run.js';

await ensureInstalled();
const cluster = process.env.TEST_DATABASE_URL ? null : await startCluster();
const env = { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL ?? cluster.url };
const NO_DATABASE = 'tests/(csv|gtfs|importFiles)[.]test';
const chosen = process.argv.length > 2 ? process.argv.slice(2) : ['backend/', '--testPathIgnorePatterns', NO_DATABASE];
await run('npm', ['run', '--silent', 'test:node', '--', ...chosen], { env }).catch(() => (process.exitCode = 1));
cluster?.stop();
