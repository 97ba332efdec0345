// Data as each release wrote it must open in every later one. The files in testing/released/ never change.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { recordsOf } from '#testing/visit.js';
import { restoreBackup } from '../services/backup/restore.js';
import { loadModules } from '../utils/loadModules.js';
import { useBackend } from './support/useBackend.js';

const RELEASED = new URL('../../testing/released/', import.meta.url);
const backend = useBackend();
const sha256 = (content) => createHash('sha256').update(content).digest('hex');

describe.each(fs.readdirSync(RELEASED))('release %s', (release) => {
  const fileOf = (name) => fileURLToPath(new URL(`${release}/${name}`, RELEASED));
  const held = JSON.parse(fs.readFileSync(fileOf('database.json')));

  test('its migrations are as they were', async () => {
    const migrations = await loadModules('migrations', '.migration.js');
    expect(
      Object.fromEntries(migrations.map(({ name, exports }) => [name, sha256(String(exports.sql ?? exports.up))])),
    ).toMatchObject(held.migrations);
  });

  test('its database opens whole', async () => {
    await restoreBackup(fileOf('database.backup'), { replace: true });
    const visitor = backend.as((await backend.guest.post('/auth/login', held.signIn)).body);
    expect(await recordsOf(visitor)).toMatchObject(held.records);
    const [permit] = held.records.permits;
    expect(sha256((await visitor.get(`/permit/${permit.id}/pdf`)).body)).toBe(permit.permit_pdf_sha256);
    for (const [collection, count] of Object.entries(held.counts)) {
      expect((await visitor.get(`/sync/${collection}`)).body.items).toHaveLength(count);
    }
  });
});
