import { readSecretKey, settings } from '../config/settings.js';
import { rewrapDataKey } from '../database/vault.js';
import { OperatorError } from '../utils/errors.js';
import { runCommand } from './runCommand.js';

export async function perform({ newKey }, report) {
  await rewrapDataKey(settings.dataKey, newKey);
  settings.dataKey = newKey;
  report(
    'The data key is wrapped by the new key. Set DATA_KEY to it everywhere, and keep the old one for old backups.',
  );
}

// The key is no argument, since other users of a machine can read a process's arguments.
function rotate() {
  const newKey = readSecretKey(process.env, 'NEW_DATA_KEY');
  if (!newKey) throw new OperatorError('NEW_DATA_KEY must be set to the key that will replace DATA_KEY.');
  if (newKey === process.env.DATA_KEY) throw new OperatorError('NEW_DATA_KEY must differ from DATA_KEY.');
  return runCommand('rotate-key', { newKey });
}

export const register = (program) =>
  program.command('rotate-key').description('replace DATA_KEY with NEW_DATA_KEY').action(rotate);
