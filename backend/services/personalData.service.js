import { OWN_COLLECTIONS, RECORD_TYPES } from '#rules/sync/records.js';
import { inScope, query } from '../database/queries.js';
import { loadPdf, withEvents } from '../models/permit.model.js';
import { loadFile } from '../models/record.model.js';
import { presentUser } from '../models/user.model.js';
import { COLLECTIONS } from './sync/collections.js';
import { heldBy } from './trips/circle.js';

async function withHistoryAndPdfs(applications) {
  const whole = await withEvents(applications);
  for (const application of whole)
    for (const traveller of [application, ...application.companions])
      traveller.pdf_base64 = (await loadPdf(application.id, traveller.id))?.toString('base64') ?? null;
  return whole;
}

async function recordsOf(user, collection) {
  const { model } = COLLECTIONS[collection];
  const records = await model.findAll({ where: heldBy(collection, user.id), raw: true });
  if (RECORD_TYPES[collection].file)
    for (const record of records) record.file_base64 = (await loadFile(model, record.id)).toString('base64');
  return records;
}

/** An editor's export lists their decisions without the applicants' details, which are other people's data. */
const OTHER_LISTS = {
  sessions: 'SELECT device_name, created_at, expires_at FROM sessions WHERE user_id = $1',
  known_devices: 'SELECT signed_in_at FROM known_devices WHERE user_id = $1',
  devices: `SELECT token, language, registered_at FROM push_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = $1`,
  queued_mail: 'SELECT subject, text, queued_at FROM queued_mail WHERE user_id = $1 ORDER BY id',
  notifications: 'SELECT wording FROM push_messages WHERE user_id = $1 ORDER BY id',
  looks_at_permits: `SELECT application_id, action, at FROM permit_looks
    WHERE application_id IN (SELECT id FROM permit_applications WHERE user_id = $1) ORDER BY id`,
  looks_as_editor: 'SELECT action, at FROM permit_looks WHERE editor_id = $1 ORDER BY id',
  notes_as_editor: 'SELECT at FROM permit_notes WHERE editor_id = $1 ORDER BY at',
  trips_joined: 'SELECT trip_id, joined_at FROM trip_members WHERE user_id = $1',
  trip_links: 'SELECT trip_id, kind FROM trip_links WHERE user_id = $1',
  trip_changes: 'SELECT trip_id, at, change FROM trip_changes WHERE user_id = $1 ORDER BY id',
  decisions_as_editor: 'SELECT from_state, to_state, at FROM permit_events WHERE editor_id = $1 ORDER BY at',
};

/** All that is held about a person, as of one moment. Nothing in it lets anyone sign in. */
export const exportPersonalData = (user) =>
  inScope(user.id, async () => {
    const data = { exported_at: new Date(), user: presentUser(user) };
    for (const collection of OWN_COLLECTIONS) data[collection.replace('-', '_')] = await recordsOf(user, collection);
    data.permits = await withHistoryAndPdfs(data.permits);
    for (const [name, sql] of Object.entries(OTHER_LISTS)) data[name] = await query(sql, [user.id]);
    return data;
  });
