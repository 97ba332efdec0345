import path from 'node:path';
import { settings } from '../config/settings.js';
import { writeBackup } from '../services/backup/write.js';
import { runCommand } from './runCommand.js';

export async function perform({ file }, report, { serving }) {
  await writeBackup(file, { serving });
  const care = settings.dataKey ? 'Only DATA_KEY opens it' : 'It holds passport details, unencrypted: keep it safe';
  report(`Wrote ${file}. ${care}.`);
}

const datedName = () => `visitor-companion-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;

export const register = (program) =>
  program
    .command('backup [file]')
    .description('write one consistent copy of all data')
    .action((file = datedName()) => runCommand('backup', { file: path.resolve(file) }));
