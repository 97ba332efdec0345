import path from 'node:path';
import { readSecretKey } from '../config/settings.js';
import { findBackupKey, restoreBackup } from '../services/backup/restore.js';
import { scrubEmbedded } from '../services/scrub.service.js';
import { runCommand } from './runCommand.js';

export async function perform({ file, replace, oldKey }, report) {
  const { takenAt, leftOut } = await restoreBackup(file, { replace, oldKey });
  await scrubEmbedded();
  report(`Restored the backup of ${takenAt}. Accounts left out because they were purged since: ${leftOut}.`);
}

async function restore(name, { replace }) {
  const file = path.resolve(name);
  const [dataKey, oldKey] = ['DATA_KEY', 'OLD_DATA_KEY'].map((variable) => readSecretKey(process.env, variable));
  await findBackupKey(file, { dataKey, oldKey });
  await runCommand('restore', { file, replace, oldKey });
}

export const register = (program) =>
  program
    .command('restore <file>')
    .description('load a backup, into either kind of database')
    .option('--replace', 'replace the data that the database holds')
    .action(restore);
