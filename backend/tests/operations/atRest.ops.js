import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fillAsReleased, withDatabase } from '#testing/asReleased.js';
import { nthApplication, nthEmail } from '#testing/manyApplications.js';
import { aFamily, anApplication, aPdf, ask, attach, correct, decide, setStatus } from '#testing/permits.js';
import { CLI, runCli } from '#testing/serverProcess.js';
import { appliedMigrations } from '#backend/database/migrate.js';
import { query } from '#backend/database/queries.js';
import { readLines } from '#backend/services/backup/file.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment();
const DATA_KEY = 'k'.repeat(32);
const KINDS = ['embedded', 'PostgreSQL'];

const formsOf = (mark) => [mark, mark.toLowerCase(), Buffer.from(mark).toString('hex')];
const marksIn = (content, marks) => marks.filter((mark) => formsOf(mark).some((form) => content.includes(form)));

/** `<file>: <mark>` for each mark that lies in a file under these folders. */
async function marksOnDisk(folders, marks) {
  const found = [];
  for (const folder of folders)
    for (const entry of await fs.readdir(folder, { recursive: true, withFileTypes: true })) {
      const file = path.join(entry.parentPath, entry.name);
      if (entry.isFile()) found.push(...marksIn(await fs.readFile(file), marks).map((mark) => `${file}: ${mark}`));
    }
  return found;
}

const statistics = (env) =>
  withDatabase(env, async () =>
    JSON.stringify(await query('SELECT concat(most_common_vals, histogram_bounds) FROM pg_stats')),
  );

test.each(KINDS)('marked values are in no file, dump, backup or log (%s)', async (kind) => {
  const database = await deployment.database(kind);
  const env = { ...database.env, DATA_KEY, LOG_LEVEL: 'http' };
  const server = await deployment.serve(env);
  const [owner, editor] = [await server.signIn(), await server.signInEditor()];
  const companion = { ...aFamily().companions[0], surname: 'Markedchild', passport_number: 'MK7000002' };
  const answers = {
    surname: 'Markedname',
    passport_number: 'MK7000001',
    stay_address: 'Markedstreet',
    companions: [companion],
  };
  const { id } = await anApplication('draft', owner, editor, answers);
  await attach(owner, { id }, { file: aPdf('Markedpage') });
  await owner.post('/permit/submit', { id }, { key: randomUUID() }).expect(200);
  await ask(editor, id, ['surname'], 'Markedquestion').expect(200);
  await correct(owner, id, { surname: 'Markednew' }).expect(200);
  await setStatus(editor, id, 'under_review');
  await decide(editor, id, id, 'approved', { permit_number: 'Markednumber', pdf: aPdf('Markedpermit') }).expect(200);
  await decide(editor, id, companion.id, 'rejected', { reason_rejected: 'Markedreason' }).expect(200);
  for (const q of ['Markednew', 'MK7000002']) expect((await editor.get(`/editor/permits?q=${q}`)).body.total).toBe(1);
  await runCli(env, 'backup', 'marked.backup');
  await server.stop();
  await withDatabase(env, () => query('ANALYZE').then(() => query('CHECKPOINT')));

  // The address, which is stored in clear, shows that the search would find a mark.
  const marks = ['Marked', 'MK700000', owner.user.email];
  const folders = kind === 'embedded' ? [database.dataDir] : [database.dataDir, deployment.cluster.dataFolder];
  const onDisk = await marksOnDisk(folders, [
    ...['name', 'child', 'street', 'page', 'question', 'new', 'number', 'permit', 'reason'].map(
      (what) => `Marked${what}`,
    ),
    ...marks.slice(1),
  ]);
  expect(onDisk.filter((found) => !found.endsWith(owner.user.email))).toEqual([]);
  expect(onDisk.some((found) => found.includes('/base/'))).toBe(true);
  let dump = '';
  for await (const line of readLines(path.join(database.dataDir, 'marked.backup'), DATA_KEY))
    if (!line.startsWith('places')) dump += line;
  expect(marksIn(dump, marks)).toEqual([owner.user.email]);
  expect(server.output()).toContain('/editor/permits');
  expect(server.output()).not.toMatch(/Marked|MK700000/i);
});

/** Starts a server, and kills it in the middle of its migration. */
async function killWhileMigrating(env, logFolder) {
  const written = async () =>
    (
      await Promise.all(
        (await fs.readdir(logFolder)).map((name) => fs.stat(path.join(logFolder, name)).catch(() => ({ mtimeMs: 0 }))),
      )
    ).filter(({ mtimeMs }) => mtimeMs > began).length;
  const began = Date.now();
  const child = spawn(process.execPath, [CLI, 'serve'], { env, cwd: env.DATA_DIR, stdio: 'ignore' });
  const ended = once(child, 'close');
  // The PDFs fill several log files, so a second is reached only while they are being sealed.
  while (child.exitCode === null && (await written()) < 2) await sleep(5);
  child.kill('SIGKILL');
  await ended;
}

test.each(KINDS)('a 1.0.0 database is sealed, though killed halfway, and a purge leaves nothing (%s)', async (kind) => {
  const database = await deployment.database(kind);
  const env = { ...database.env, DATA_KEY };
  const applications = Array.from({ length: 40 }, (_, n) => ({
    ...nthApplication(n),
    state: 'approved',
    surname: `Oldname${'x'.repeat(n)}`,
    passport_number: `ZQ88${1000 + n}`,
    permit_number: `N-${n}`,
    email: nthEmail(n),
    pdf: Buffer.concat([aPdf('Oldpermit').bytes, randomBytes(500_000)]),
  }));
  await fillAsReleased(env, applications);
  const [gone, kept] = applications;
  const cluster = kind === 'embedded' ? path.join(database.dataDir, 'postgres') : deployment.cluster.dataFolder;
  const marks = ['Oldname', 'ZQ8810', 'Oldpermit', gone.email];
  expect(marksIn(await statistics(env), marks)).toEqual(['Oldname', 'ZQ8810', gone.email]);

  await killWhileMigrating(env, path.join(cluster, 'pg_wal'));
  await withDatabase(env, async () => {
    expect(await appliedMigrations()).toHaveLength(9);
    await query("UPDATE users SET deletion_requested_at = now() - interval '8 days' WHERE id = $1", [gone.id]);
  });
  const server = await deployment.serve(env);
  const editor = await server.signInEditor();
  const { email: _, pdf, submitted_at: _at, ...answers } = kept;
  expect((await editor.get(`/editor/permits?q=${kept.passport_number}`)).body.items).toMatchObject([
    { ...answers, version: 1 },
  ]);
  expect((await editor.get(`/permit/${kept.id}/pdf`)).body.equals(pdf)).toBe(true);
  await runCli(env, 'purge');
  // What is written after the files were tidied must outlast a crash.
  const later = await anApplication('submitted', await server.signIn());
  await server.stop('SIGKILL');
  const again = await deployment.serve(env);
  expect((await again.as(editor).get('/editor/permits')).body.total).toBe(40);
  expect((await again.as(editor).get(`/permit/${later.id}`)).body.surname).toBe(later.surname);
  await again.stop();

  expect(marksIn(await statistics(env), marks)).toEqual([]);
  if (kind === 'embedded') return expect(await marksOnDisk([cluster], marks)).toEqual([]);
  // The step that docs/privacy.md gives.
  const [{ oid }] = await withDatabase(env, async () => {
    await query('VACUUM FULL');
    await query('CHECKPOINT');
    return query('SELECT oid FROM pg_database WHERE datname = current_database()');
  });
  return expect(await marksOnDisk([path.join(cluster, 'base', String(oid))], marks)).toEqual([]);
});
