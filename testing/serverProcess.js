import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { httpClient } from './apiClient.js';

export const CLI = fileURLToPath(new URL('../backend/cli.js', import.meta.url));

/** Runs `visitor-companion serve` with these settings alone. Rejects with its output if it ends before it listens. */
export async function spawnServer(env, cli = CLI) {
  const child = spawn(process.execPath, [cli, 'serve'], { env: { PATH: process.env.PATH, ...env }, cwd: env.DATA_DIR });
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, address] = /(\S+)\/api\/docs/.exec(chunk) ?? [];
        if (address) resolve(address);
      });
    }
    ended.then(() => reject(new Error(output)));
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await ended;
  }
  return { url, stop, pid: child.pid, output: () => output, ...httpClient(() => ({ url, dataDir: env.DATA_DIR })) };
}

/** Runs another command. Resolves to `{stdout}`, or rejects with what it printed. */
export const runCli = (env, ...args) =>
  promisify(execFile)(process.execPath, [CLI, ...args], { env: { PATH: process.env.PATH, ...env }, cwd: env.DATA_DIR });
