import { tidy } from '#rules/common/text.js';
import { resetSecondFactor } from '../services/secondFactor.service.js';
import { runCommand } from './runCommand.js';

export async function perform({ email }, report) {
  await resetSecondFactor(email);
  report(`Removed the second factor of ${email}, and signed them out. They can sign in and set up another.`);
}

export const register = (program) =>
  program
    .command('reset-second-factor <email>')
    .description("remove an editor's authenticator app and recovery codes")
    .action((email) => runCommand('reset-second-factor', { email: tidy(email, { letters: 'lower' }) }));
