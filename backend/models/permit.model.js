import { travellersOf } from '#rules/permit/travellers.js';
import { defineModel } from '../database/models.js';
import { query } from '../database/queries.js';
import { DATE, INSTANT, INTEGER, JSONB, synced, TEXT, UUID } from './columns.js';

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
    companions: JSONB,
    document_ids: JSONB,
    edited_at: JSONB,
    attention: TEXT,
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
    `SELECT permit_events.id, application_id, from_state, to_state, at, actor, details, users.email AS editor_email
     FROM permit_events LEFT JOIN users ON users.id = editor_id WHERE application_id = ANY($1::uuid[]) ORDER BY at`,
    [applications.map(({ id }) => id)],
  );
  const byId = new Map(applications.map((application) => [application.id, { ...application, events: [] }]));
  for (const { editor_email, details, ...event } of events)
    byId.get(event.application_id).events.push({ ...event, ...details, ...(forEditors && { editor_email }) });
  return [...byId.values()];
}

/** `details` are its `kind` and what goes with that, such as a correction's old and new values. */
export const addEvent = ({ applicationId, from, to, editorId = null, details }) =>
  query(
    `INSERT INTO permit_events (application_id, from_state, to_state, actor, editor_id, details)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [applicationId, from, to, editorId ? 'editor' : 'user', editorId, details ? JSON.stringify(details) : null],
  );

const HOLDS = { number: 'plain_number(permit_number) = plain_number($1)', pdf: 'sha256 = $1' };

/**
 * `{id, reference}` of each application in which another person than `traveller` has that 'number' or 'pdf'. One
 * person may use a permit twice.
 */
export async function otherHolders(application, traveller, kind, value) {
  const rows = await query(`SELECT application_id, traveller_id FROM permit_pdfs WHERE ${HOLDS[kind]}`, [value]);
  if (!rows.length) return [];
  const holders = await PermitApplication.findAll({
    where: { id: rows.map((row) => row.application_id) },
    order: ['created_at', 'id'],
  });
  const isAnother = (holder, { id, passport_number: passport }) =>
    rows.some((row) => row.application_id === holder.id && row.traveller_id === id) &&
    (holder.user_id !== application.user_id || passport !== traveller.passport_number);
  return holders
    .filter((holder) => travellersOf(holder).some((one) => isAnother(holder, one)))
    .map(({ id, reference }) => ({ id, reference }));
}

export const savePdf = (applicationId, travellerId, content, { permit_number, permit_pdf_sha256 }) =>
  query(
    `INSERT INTO permit_pdfs (application_id, traveller_id, content, permit_number, sha256) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (application_id, traveller_id) DO UPDATE SET (content, permit_number, sha256) = ROW ($3, $4, $5)`,
    [applicationId, travellerId, content, permit_number, permit_pdf_sha256],
  );

export async function loadPdf(applicationId, travellerId = applicationId) {
  const [row] = await query('SELECT content FROM permit_pdfs WHERE application_id = $1 AND traveller_id = $2', [
    applicationId,
    travellerId,
  ]);
  return row && Buffer.from(row.content);
}
