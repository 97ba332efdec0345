import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { httpClient } from './apiClient.js';

export const CLI = fileURLToPath(new URL('../backend/cli.js', import.meta.url));

/** Runs `visitor-companion serve` with these settings alone. Rejects with its output if it ends before it listens. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [CLI, 'serve'], { env: { PATH: process.env.PATH, ...env }, cwd: env.DATA_DIR });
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
