// These scripts run before anything is installed, so they import only Node's own modules at the top.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const fromRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');
/** The dev server stays online, since an iPhone's Expo Go opens only a project that Expo's service has signed. */
export const EXPO_DEV_ENV = { EXPO_NO_TELEMETRY: '1' };
export const EXPO_ENV = { ...EXPO_DEV_ENV, EXPO_OFFLINE: '1' };

// The output of `npm pack` is read by programs, so progress goes to the error stream while it builds.
const PROGRESS = process.env.npm_lifecycle_event === 'prepare' ? process.stderr : process.stdout;

export const announce = (step) => PROGRESS.write(`\n▸ ${step}\n`);

/** Runs a program in view, and rejects with its exit code if it fails. */
export async function run(command, args, { cwd = ROOT, env } = {}) {
  const shell = command === 'npm' && process.platform === 'win32';
  const [code] = await once(
    spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ['inherit', PROGRESS, 'inherit'], shell }),
    'exit',
  );
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with code ${code}`);
}
