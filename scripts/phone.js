// The API and Expo's dev server, both open to the local network. The app finds the API on the computer that served it.
import { ensureInstalled } from './install.js';
import { announce, EXPO_CLI, EXPO_DEV_ENV, fromRoot, run } from './run.js';

await ensureInstalled();
(await import('dotenv')).config({ quiet: true });
const { startServer } = await import('#backend/server.js');
const { url, stop } = await startServer({ HOST: '0.0.0.0', ...process.env });

announce(
  'Scan the code with Expo Go for SDK 57 (see docs/operator.md), on the same network. Sign-in codes are printed here.',
);
// Ctrl+C reaches Expo too, and its end stops the API.
process.on('SIGINT', () => {});
const env = { ...EXPO_DEV_ENV, EXPO_PUBLIC_API_PORT: new URL(url).port };
await run(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], { cwd: fromRoot('mobile'), env }).catch(
  () => {},
);
await stop();
