import { GRACE_DAYS } from '#rules/account/deletion.js';
import { purgeDueAccounts } from '../services/purge.service.js';
import { scrubEmbedded } from '../services/scrub.service.js';
import { runCommand } from './runCommand.js';

export async function perform(_options, report) {
  const count = await purgeDueAccounts();
  await scrubEmbedded();
  report(`Purged ${count} ${count === 1 ? 'account' : 'accounts'}.`);
}

export const register = (program) =>
  program
    .command('purge')
    .description(`remove the accounts whose deletion was requested ${GRACE_DAYS} or more days ago`)
    .action(() => runCommand('purge'));
