import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import zlib from 'node:zlib';
import { scratchDatabase } from '#testing/scratchDatabase.js';
import { runCli, spawnServer } from '#testing/serverProcess.js';
import { eventually } from './support/eventually.js';

const RELEASED = fileURLToPath(new URL('../../testing/released/1.0.0/database.backup', import.meta.url));

let folder;
let database;
let server;

const filesIn = async (place, pattern) => (await fs.readdir(place)).filter((name) => pattern.test(name));
const failureOf = (command) => command.then(JSON.stringify, ({ stderr }) => stderr);

beforeAll(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), 'commands-'));
  database = await scratchDatabase(null);
  server = await spawnServer(database.env);
});

afterAll(async () => {
  await server?.stop();
  await database?.discard();
  await fs.rm(folder, { recursive: true });
});

test.each(['backup', 'purge'])('%s from a folder with no database is refused, and makes nothing', async (command) => {
  expect(await failureOf(runCli({ DATA_DIR: folder }, command))).toMatch(/^There is no Visitor Companion database in /);
  expect(await fs.readdir(folder)).toEqual([]);
});

test('a database that was never served is not backed up', async () => {
  const { env, discard } = await scratchDatabase();
  expect(await failureOf(runCli(env, 'backup').finally(discard))).toMatch(/^There is no Visitor Companion database/);
});

test('a damaged backup changes nothing, and the server lives', async () => {
  const visitor = await server.signIn();
  const flipped = await fs.readFile(RELEASED);
  const wrongRows = zlib.gzipSync(String(zlib.gunzipSync(flipped)).replace('\nplaces [', '\nplaces ['.repeat(2)));
  flipped[10_471] ^= 1;
  for (const bytes of [flipped, wrongRows]) {
    const file = path.join(folder, 'damaged.backup');
    await fs.writeFile(file, bytes);
    expect(await failureOf(runCli(database.env, 'restore', file, '--replace'))).toMatch(/^.*Nothing was changed\.\n$/);
    expect((await visitor.get('/me')).status).toBe(200);
  }
});

test('what a killed backup and a killed import leave is cleared at the next start', async () => {
  const editor = await server.signIn('editor@example.test');
  const upload = http.request(`${server.url}/api/editor/import/places`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${editor.token}`, 'Content-Type': 'multipart/form-data; boundary=b' },
  });
  const cutOff = once(upload, 'error');
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nname_en\r\n');
  await eventually(async () => expect(await filesIn(database.dataDir, /upload/)).toHaveLength(1));

  const changes = fs.watch(folder);
  const backup = failureOf(runCli(database.env, 'backup', path.join(folder, 'today.backup')));
  for await (const { filename } of changes) if (filename.startsWith('today')) break;
  await server.stop('SIGKILL');
  await cutOff;
  expect(await backup).toBe('The server stopped before the command had finished. Run the command again.\n');
  expect(await filesIn(folder, /^today.*partial$/)).toHaveLength(1);

  server = await spawnServer(database.env);
  expect([await filesIn(folder, /^today/), await filesIn(database.dataDir, /upload|draft|copy/)]).toEqual([[], []]);
});
