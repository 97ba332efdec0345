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

export const savePdf = (applicationId, content) =>
  query(
    'INSERT INTO permit_pdfs VALUES ($1, $2) ON CONFLICT (application_id) DO UPDATE SET content = excluded.content',
    [applicationId, content],
  );

export async function loadPdf(applicationId) {
  const [row] = await query('SELECT content FROM permit_pdfs WHERE application_id = $1', [applicationId]);
  return row && Buffer.from(row.content);
}
