import { settings } from '../config/settings.js';
import { startServer } from '../server.js';
import { mailFolder } from '../services/mail.service.js';

function welcome(url) {
  const codeGoes = settings.smtpUrl ? 'is emailed to that address' : `is printed here, and kept in ${mailFolder()}`;
  const [editor] = settings.editorEmails;
  return [
    `\nVisitor Companion is running at ${settings.publicUrl ?? url}\n`,
    `  Visitor: sign in with any email address. The six-digit code ${codeGoes}.`,
    editor
      ? `  Editor:  sign in the same way as ${editor}, then open Profile > Editor console.`
      : '  Editor:  none. Set EDITOR_EMAILS.',
    `  API:     ${url}/api/docs\n`,
  ].join('\n');
}

async function serve() {
  const { url, stop } = await startServer(process.env);
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  console.log(welcome(url));
}

export const register = (program) =>
  program.command('serve').description('serve the API and the web app').action(serve);
