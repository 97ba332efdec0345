import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const TEMPLATE = fileURLToPath(new URL('../node_modules/.cache/empty-cluster', import.meta.url));

/** Making an embedded cluster takes seconds, so tests copy an empty one. */
export async function prepareTemplate() {
  if (await fs.stat(TEMPLATE).catch(() => false)) return;
  await fs.mkdir(path.dirname(TEMPLATE), { recursive: true });
  await (await import('#backend/database/embedded.js')).createCluster(TEMPLATE);
}

async function administer(serverUrl, sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Settings for a server on a new, empty database: on the PostgreSQL at `serverUrl` if there is one, or else embedded. */
export async function scratchDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'visitor-companion-'));
  // Nothing can listen on port 0, so a test that sets up no fake push service reaches none.
  const env = { DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'error', EXPO_BASE_URL: 'http://127.0.0.1:0' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) {
    await administer(serverUrl, `CREATE DATABASE ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  } else {
    await prepareTemplate();
    await fs.cp(TEMPLATE, path.join(dataDir, 'postgres'), { recursive: true });
  }

  async function discard() {
    if (serverUrl) await administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    await fs.rm(dataDir, { recursive: true, force: true });
  }
  return { env, dataDir, discard };
}
