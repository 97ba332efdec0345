// Data as each release wrote it must open in every later one. The files in testing/released/ never change.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { qatarInstant } from '#rules/common/dates.js';
import { planRoute } from '#rules/transit/planner.js';
import { loadTimetable } from '#rules/transit/timetable.js';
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

    const timetable = loadTimetable((await visitor.get('/sync/transit')).body.items);
    const ends = ['hia-t1', 'souq-waqif'].map((id) => timetable.stopById.get(id));
    const firstTrain = (date) => planRoute(timetable, ...ends, qatarInstant(date, 4 * 60)).steps[1].time;
    expect(['2027-03-11', '2027-03-12'].map(firstTrain)).toEqual(['05:37', '09:39']);
    const uber = (await visitor.get('/sync/rides')).body.items.find(({ name }) => name === 'Uber');
    expect(new URL(uber.deep_link_template).search).toMatch(/^[^[\]]*pickup%5Blatitude%5D=[^[\]]*$/);
  });
});
