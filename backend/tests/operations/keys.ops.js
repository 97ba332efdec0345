import fs from 'node:fs/promises';
import path from 'node:path';
import { runCli } from '#testing/serverProcess.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const [FIRST, SECOND] = ['first', 'second'].map((word) => word.repeat(8));
const failureOf = (command) => command.then(JSON.stringify, ({ stderr }) => stderr);

test.each(['embedded', 'PostgreSQL'])('a wrong or missing key is refused by name (%s)', async (kind) => {
  const { env, dataDir } = await deployment.database(kind);
  const withKey = (DATA_KEY, more) => ({ ...env, DATA_KEY, ...more });
  const server = await deployment.serve(withKey(FIRST));
  const visitor = await server.signIn();
  await runCli(withKey(FIRST), 'backup', 'a.backup');
  expect(await failureOf(runCli(withKey(SECOND), 'backup', 'b.backup'))).toMatch(/^DATA_KEY is not the key/);
  expect(await failureOf(runCli(withKey(FIRST), 'rotate-key'))).toMatch(/^NEW_DATA_KEY must be set/);
  await runCli(withKey(FIRST, { NEW_DATA_KEY: SECOND }), 'rotate-key');
  await server.stop();
  await expect(deployment.serve(env)).rejects.toThrow(/^DATA_KEY must be set/);
  await expect(deployment.serve(withKey(FIRST))).rejects.toThrow(/^DATA_KEY is not the key/);

  // A database made under the wrong key would then refuse the right one.
  const DATA_DIR = await fs.mkdtemp(path.join(dataDir, 'empty'));
  for (const DATA_KEY of ['', SECOND])
    expect(await failureOf(runCli({ DATA_DIR, DATA_KEY }, 'restore', '../a.backup'))).toMatch(/^DATA_KEY /);
  expect(await fs.readdir(DATA_DIR)).toEqual([]);

  await runCli(withKey(SECOND, { OLD_DATA_KEY: FIRST }), 'restore', 'a.backup', '--replace');
  await (await deployment.serve(withKey(SECOND))).as(visitor).get('/me').expect(200);
});
