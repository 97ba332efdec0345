import { defineModel } from '../database/models.js';
import { query } from '../database/queries.js';
import { DATE, INSTANT, INTEGER, synced, TEXT, UUID } from './columns.js';

export const PermitApplication = defineModel(
  'permit_applications',
  synced({
    user_id: UUID,
    state: TEXT,
    given_names: TEXT,
    surname: TEXT,
    date_of_birth: DATE,
    nationality: TEXT,
    passport_number: TEXT,
    passport_expiry: DATE,
    arrival_date: DATE,
    departure_date: DATE,
    stay_address: TEXT,
    reason_rejected: TEXT,
    permit_pdf_path: TEXT,
    permit_pdf_sha256: TEXT,
    permit_number: TEXT,
    reference: TEXT,
    submitted_version: INTEGER,
    submitted_at: INSTANT,
    created_at: INSTANT,
  }),
);

/** Plain applications, each with its `events`, oldest first. Only `forEditors` says which editor acted. */
export async function withEvents(applications, { forEditors } = {}) {
  if (!applications.length) return applications;
  const events = await query(
    `SELECT permit_events.id, application_id, from_state, to_state, at, actor, users.email AS editor_email
     FROM permit_events LEFT JOIN users ON users.id = editor_id WHERE application_id = ANY($1::uuid[]) ORDER BY at`,
    [applications.map(({ id }) => id)],
  );
  const byId = new Map(applications.map((application) => [application.id, { ...application, events: [] }]));
  for (const { editor_email, ...event } of events)
    byId.get(event.application_id).events.push(forEditors ? { ...event, editor_email } : event);
  return [...byId.values()];
}

export const addEvent = ({ applicationId, from, to, editorId = null }) =>
  query(
    'INSERT INTO permit_events (application_id, from_state, to_state, actor, editor_id) VALUES ($1, $2, $3, $4, $5)',
    [applicationId, from, to, editorId ? 'editor' : 'user', editorId],
  );

const HOLDS = { number: 'plain_number(permit_number) = plain_number($1)', pdf: 'permit_pdf_sha256 = $1' };

/** `{id, reference}` of another person's application with that 'number' or 'pdf'. One person may use a permit twice. */
export async function otherHolder({ id, user_id, passport_number }, kind, value) {
  const [holder] = await query(
    `SELECT id, reference FROM permit_applications
     WHERE ${HOLDS[kind]} AND id <> $2 AND (user_id <> $3 OR passport_number <> $4) ORDER BY created_at, id LIMIT 1`,
    [value, id, user_id, passport_number],
  );
  return holder;
}

export const savePdf = (applicationId, content) =>
  query(
    'INSERT INTO permit_pdfs VALUES ($1, $2) ON CONFLICT (application_id) DO UPDATE SET content = excluded.content',
    [applicationId, content],
  );

export async function loadPdf(applicationId) {
  const [row] = await query('SELECT content FROM permit_pdfs WHERE application_id = $1', [applicationId]);
  return row && Buffer.from(row.content);
}
