// Two processes on one embedded database silently lose writes. The lock is a socket in the data folder:
// the system closes it however its holder ends, so a killed server can start again at once.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../utils/errors.js';

const SOCKET = 'server.sock';

export class FolderInUse extends OperatorError {}

/** Calls `use` with the address of the folder's socket, by way of a link that keeps it under the 100-byte limit. */
export async function withSocketPath(folder, use) {
  if (process.platform === 'win32') {
    const name = createHash('sha256')
      .update(await fs.realpath(folder))
      .digest('hex');
    return use(`\\\\?\\pipe\\visitor-companion-${name}`);
  }
  const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'vc-'));
  try {
    await fs.symlink(folder, path.join(scratch, 'd'));
    return await use(path.join(scratch, 'd', SOCKET));
  } finally {
    await fs.rm(scratch, { recursive: true });
  }
}

async function isHeld(socketPath) {
  const socket = net.connect(socketPath);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes(error.code);
  } finally {
    socket.destroy();
  }
}

const sayBusy = (_request, response) =>
  response.end(JSON.stringify({ failure: 'Another process is busy with the database. Try again shortly.' }));

/** Takes the folder, and returns the HTTP server on its socket. Closing that server gives the folder up. */
export async function lockFolder(folder) {
  const endTurn = await lockfile.lock(folder, {
    lockfilePath: path.join(folder, 'starting.lock'),
    stale: 5000,
    retries: { retries: 80, factor: 1, minTimeout: 100 },
  });
  try {
    return await withSocketPath(folder, async (socketPath) => {
      if (await isHeld(socketPath)) {
        throw new FolderInUse(`Another process is using the database in ${folder}. Stop it, or set another DATA_DIR.`);
      }
      await fs.rm(path.join(folder, SOCKET), { force: true });
      const server = http.createServer(sayBusy).listen(socketPath).unref();
      await once(server, 'listening');
      return server;
    });
  } finally {
    await endTurn();
  }
}
