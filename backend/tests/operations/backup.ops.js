import fs from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { anExpense } from '#testing/samples.js';
import { runCli } from '#testing/serverProcess.js';
import { aPermitFor } from '#testing/permits.js';
import { makeVisit, recordsOf } from '#testing/visit.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const SECRET = { JWT_SECRET: 's'.repeat(32) };

async function visitedServer(kind) {
  const database = await deployment.database(kind);
  const env = { ...database.env, ...SECRET };
  const server = await deployment.serve(env);
  const [visitor, editor] = [await server.signIn(), await server.signInEditor()];
  const permitId = await makeVisit({ visitor, editor });
  const file = path.join(database.dataDir, 'copy.backup');
  return { env, server, visitor, editor, permitId, file };
}

test('a running embedded deployment moves to PostgreSQL whole, and its phones carry on', async () => {
  const { env, server, visitor, permitId, file } = await visitedServer('embedded');
  await runCli(env, 'backup', file);
  await expect(runCli(env, 'backup', file)).rejects.toThrow('exists already');
  expect((await fs.stat(file)).mode & 0o777).toBe(0o600);

  const target = { ...(await deployment.database('PostgreSQL')).env, ...SECRET };
  await runCli(target, 'restore', file);
  const moved = (await deployment.serve(target)).as(visitor);
  expect(await recordsOf(moved)).toEqual(await recordsOf(visitor));
  expect((await moved.get(`/permit/${permitId}/pdf`)).body).toEqual(Buffer.from(aPermitFor(permitId).pdf.bytes));
  for (const collection of ['places', 'transit', 'expenses']) {
    const before = (await server.as(visitor).get(`/sync/${collection}`)).body;
    expect((await moved.get(`/sync/${collection}`)).body).toEqual(before);
  }
  await makeVisit({ visitor: moved, editor: await (await deployment.serve(target)).signInEditor() });
});

test.each(['embedded', 'PostgreSQL'])(
  'restore under a running server asks first, and a damaged file changes nothing (%s)',
  async (kind) => {
    const { env, visitor, file } = await visitedServer(kind);
    await runCli(env, 'backup', file);
    const backedUp = await recordsOf(visitor);
    await visitor.post('/expenses', anExpense());
    const { cursor, items } = (await visitor.get('/sync/expenses')).body;

    await fs.writeFile(`${file}.cut`, (await fs.readFile(file)).subarray(0, -2000));
    await expect(runCli(env, 'restore', file)).rejects.toThrow('Add --replace');
    await expect(runCli(env, 'restore', `${file}.cut`, '--replace')).rejects.toThrow('Nothing was changed');
    await expect(runCli(env, 'restore', `${file}.missing`, '--replace')).rejects.toThrow('could not be read');
    expect((await recordsOf(visitor)).expenses).toEqual(items);

    await runCli(env, 'restore', file, '--replace');
    expect(await recordsOf(visitor)).toEqual(backedUp);
    expect((await visitor.get(`/sync/expenses?since=${cursor}`)).body.reset).toBe(true);
    await visitor.post('/expenses', anExpense()).expect(200);
  },
);

test('restore brings back neither a purged person nor a session that was signed out of', async () => {
  const { env, visitor, editor, file } = await visitedServer('PostgreSQL');
  await runCli(env, 'backup', file);
  const database = new pg.Client(env.DATABASE_URL);
  await database.connect();
  deployment.later(() => database.end());
  await database.query("UPDATE users SET deletion_requested_at = now() - interval '8 days' WHERE id = $1", [
    visitor.user.id,
  ]);
  await runCli(env, 'purge');
  await editor.post('/auth/logout');

  expect((await runCli(env, 'restore', file, '--replace')).stdout).toContain('purged since: 1');
  expect([(await visitor.get('/me')).status, (await editor.get('/me')).status]).toEqual([410, 401]);
  expect((await database.query('TABLE permit_applications')).rows).toEqual([]);
});
