import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function program(name) {
  const [version] = fs.existsSync(DEBIAN_HOME) ? fs.readdirSync(DEBIAN_HOME) : [];
  return version ? path.join(DEBIAN_HOME, version, 'bin', name) : name;
}

/** A throw-away PostgreSQL server on loopback. It refuses to run as root, so root runs it as `postgres`. */
export async function startCluster() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'visitor-companion-pg-'));
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (owner.uid) fs.chownSync(folder, owner.uid, owner.gid);
  const run = (name, ...args) =>
    execFileSync(program(name), ['-D', path.join(folder, 'data'), ...args], { ...owner, cwd: folder, stdio: 'pipe' });
  const port = await freePort();
  const options = ['-w', '-l', path.join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`];

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  run('pg_ctl', 'start', ...options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataFolder: path.join(folder, 'data'),
    crashAndRestart: () => run('pg_ctl', 'restart', '-m', 'immediate', ...options),
    async whileDown(work) {
      run('pg_ctl', 'stop', '-m', 'fast');
      await work().finally(() => run('pg_ctl', 'start', ...options));
    },
    stop() {
      run('pg_ctl', 'stop', '-m', 'immediate');
      fs.rmSync(folder, { recursive: true });
    },
  };
}
