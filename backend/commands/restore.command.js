import path from 'node:path';
import { restoreBackup } from '../services/backup/restore.js';
import { runCommand } from './runCommand.js';

export async function perform({ file, replace }, report) {
  const { takenAt, leftOut } = await restoreBackup(file, { replace });
  report(`Restored the backup of ${takenAt}. Accounts left out because they were purged since: ${leftOut}.`);
}

export const register = (program) =>
  program
    .command('restore <file>')
    .description('load a backup, into either kind of database')
    .option('--replace', 'replace the data that the database holds')
    .action((file, { replace }) => runCommand('restore', { file: path.resolve(file), replace }));
