import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Decrypter } from 'age-encryption';
import fc from 'fast-check';
import { anExpense } from '#testing/samples.js';
import { runCli } from '#testing/serverProcess.js';
import { query } from '../database/queries.js';
import { readLines } from '../services/backup/file.js';
import { restoreBackup } from '../services/backup/restore.js';
import { writeBackup } from '../services/backup/write.js';
import { openVault } from '../database/vault.js';
import { useBackend } from './support/useBackend.js';

const [FIRST, SECOND] = ['first', 'second'].map((word) => word.repeat(8));
const backend = useBackend();
const fileNamed = (name) => path.join(backend.dataDir, name);
const storedKey = async () => (await query('TABLE data_key'))[0].key;

test('a sealed value opens only whole, and only in its own place', async () => {
  const vault = await openVault();
  fc.assert(
    fc.property(fc.uint8Array(), fc.string(), fc.nat(), (content, place, at) => {
      const sealed = vault.seal(content, place);
      expect(vault.open(sealed, place)).toEqual(Buffer.from(content));
      expect(vault.seal(content, place)).not.toEqual(sealed);
      expect(() => vault.open(sealed, `${place}2`)).toThrow();
      expect(() => vault.open(sealed.subarray(0, at % sealed.length), place)).toThrow();
      sealed[at % sealed.length] ^= 1;
      expect(() => vault.open(sealed, place)).toThrow();
    }),
    { seed: 17 },
  );
  expect(vault.hash('passport', 'A1')).toEqual(vault.hash('passport', 'A1'));
  expect(vault.hash('passport', 'A1')).not.toEqual(vault.hash('name', 'A1'));
});

test("a trial's key is wrapped once DATA_KEY is set, and what was sealed survives that, rotation and restores", async () => {
  const sealed = (await openVault()).sealJson({ name: 'فاطمة' }, 'here');
  const expectToOpen = async () => expect((await openVault()).openJson(sealed, 'here')).toEqual({ name: 'فاطمة' });
  const bare = await storedKey();
  await writeBackup(fileNamed('trial.backup'));
  await backend.restart({ DATA_KEY: FIRST });
  expect((await storedKey()).includes(bare)).toBe(false);

  await writeBackup(fileNamed('first.backup'));
  await runCli({ ...backend.env, DATA_KEY: FIRST, NEW_DATA_KEY: SECOND }, 'rotate-key');
  await expectToOpen();
  await backend.restart({ DATA_KEY: SECOND });

  const restore = (name, oldKey) => restoreBackup(fileNamed(name), { replace: true, oldKey });
  await expect(restore('first.backup')).rejects.toThrow(/^DATA_KEY is not the key of this backup.*OLD_DATA_KEY/);
  for (const name of ['first.backup', 'trial.backup']) {
    await query('DELETE FROM data_key');
    await expect(expectToOpen()).rejects.toThrow('authenticate');
    await restore(name, FIRST);
    await expectToOpen();
    expect((await storedKey()).includes(bare)).toBe(false);
  }
}, 90_000);

test('a backup is an age file that hides everything, and a damaged one changes nothing', async () => {
  await backend.restart({ DATA_KEY: SECOND });
  const visitor = await backend.signIn();
  const file = fileNamed('whole.backup');
  await writeBackup(file);
  const bytes = await fs.readFile(file);
  expect(() => gunzipSync(bytes)).toThrow();
  const decrypter = new Decrypter();
  decrypter.addPassphrase(SECOND);
  expect(String(gunzipSync(await decrypter.decrypt(new Uint8Array(bytes))))).toContain(visitor.user.email);

  const expense = (await visitor.post('/expenses', anExpense())).body;
  const flipped = Buffer.from(bytes);
  flipped[bytes.length - 100] ^= 1;
  for (const damaged of [flipped, bytes.subarray(0, -1), bytes.subarray(0, 60)]) {
    await fs.writeFile(file, damaged);
    await expect(restoreBackup(file, { replace: true })).rejects.toThrow(/could not be read.*Nothing was changed/);
  }
  expect((await visitor.get('/sync/expenses')).body.items).toEqual([expense]);
});

test("a serving process's backup is of one moment, though writes go on, and carries large files", async () => {
  await backend.restart({ DATA_KEY: SECOND });
  const large = randomBytes(6 * 2 ** 20);
  await query('CREATE TABLE a_side (n integer, file bytea)');
  await query('CREATE TABLE z_side (n integer)');
  await query('INSERT INTO a_side (file) VALUES ($1)', [large]);
  let written = 0;
  let done = false;
  const writing = writeBackup(fileNamed('busy.backup'), { serving: !backend.env.DATABASE_URL });
  const finishing = writing.finally(() => (done = true));
  while (!done) {
    await query('WITH a AS (INSERT INTO a_side VALUES ($1)) INSERT INTO z_side VALUES ($1)', [(written += 1)]);
    await backend.guest.get('/health');
  }
  await finishing;

  const sides = { a_side: [], z_side: [] };
  for await (const line of readLines(fileNamed('busy.backup'), SECOND))
    sides[line.slice(0, 6)]?.push(...JSON.parse(line.slice(6)));
  const [file, ...numbered] = sides.a_side;
  expect(file.file === `\\x${large.toString('hex')}`).toBe(true);
  expect(numbered.map(({ n }) => n)).toEqual(sides.z_side.map(({ n }) => n));
  expect(written).toBeGreaterThan(numbered.length + 5);
}, 90_000);
