import fs from 'node:fs/promises';
import { loadSecret } from './config/secret.js';
import { readSettings, settings } from './config/settings.js';
import { closeDatabase, databaseExists, openDatabase } from './database/connection.js';
import { isSetUp, migrate } from './database/migrate.js';
import { initModels } from './database/models.js';
import { seedStarterContent } from './seeders/starter.seeder.js';
import { checkDataKey, prepareDataKey } from './database/vault.js';
import { OperatorError } from './utils/errors.js';
import { configureLogger } from './utils/logger.js';
import { clearAbandonedFiles } from './utils/workFiles.js';

function refuseNewDatabase() {
  const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
  throw new OperatorError(`There is no Visitor Companion database ${place}. Give this command the server's settings.`);
}

/** Everything that the server and the commands need: settings, the secret, and a database that is up to date. */
export async function openRuntime(env, { mayCreate = true } = {}) {
  Object.assign(settings, readSettings(env));
  configureLogger(settings);
  if (!mayCreate && !databaseExists(settings)) refuseNewDatabase();
  if (settings.usesDataDir) {
    await fs.mkdir(settings.dataDir, { recursive: true });
    await fs.chmod(settings.dataDir, 0o700);
  }
  await loadSecret();
  await openDatabase(settings);
  if (!mayCreate && !(await isSetUp())) refuseNewDatabase();
  await checkDataKey();
  await clearAbandonedFiles();
  initModels();
  await migrate();
  await prepareDataKey();
  await seedStarterContent();
}

export const closeRuntime = closeDatabase;
