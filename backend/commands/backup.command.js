import path from 'node:path';
import { writeBackup } from '../services/backup/write.js';
import { runCommand } from './runCommand.js';

export async function perform({ file }, report) {
  await writeBackup(file);
  report(`Wrote ${file}. It holds passport details: keep it safe.`);
}

const datedName = () => `visitor-companion-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;

export const register = (program) =>
  program
    .command('backup [file]')
    .description('write one consistent copy of all data')
    .action((file = datedName()) => runCommand('backup', { file: path.resolve(file) }));
