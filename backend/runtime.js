import fs from 'node:fs/promises';
import { loadSecret } from './config/secret.js';
import { readSettings, settings } from './config/settings.js';
import { closeDatabase, openDatabase } from './database/connection.js';
import { migrate } from './database/migrate.js';
import { initModels } from './database/models.js';
import { seedStarterContent } from './seeders/starter.seeder.js';
import { configureLogger } from './utils/logger.js';

/** Everything that the server and the commands need: settings, the secret, and a database that is up to date. */
export async function openRuntime(env) {
  Object.assign(settings, readSettings(env));
  configureLogger(settings);
  if (!(settings.databaseUrl && settings.jwtSecret && settings.smtpUrl)) {
    await fs.mkdir(settings.dataDir, { recursive: true });
    await fs.chmod(settings.dataDir, 0o700);
  }
  await loadSecret();
  await openDatabase(settings);
  initModels();
  await migrate();
  await seedStarterContent();
}

export const closeRuntime = closeDatabase;
