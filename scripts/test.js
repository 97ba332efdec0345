import { ensureInstalled } from './install.js';
import { announce, run } from './run.js';

await ensureInstalled();
for (const [step, script] of [
  ['Lint', 'lint'],
  ['Rules and API', 'test:node'],
  ['Screens, as iOS and as Android', 'test:app'],
]) {
  announce(step);
  await run('npm', ['run', '--silent', script]).catch(() => process.exit(1));
}
