import { randomUUID } from 'node:crypto';
import { travellersOf } from '#rules/permit/travellers.js';
import { defineModel } from '../database/models.js';
import { prepared, query } from '../database/queries.js';
import { openVault } from '../database/vault.js';
import { BLOB, DATE, INSTANT, INTEGER, JSONB, synced, TEXT, UUID, VIRTUAL } from './columns.js';
import { newRow, openAnswers, permitNumberHash, placeOf, SEALED_FIELDS, storedRow } from './sealedAnswers.js';

const WRITTEN = `state, answers, search_words, passport_hashes, arrival_date, departure_date, document_ids, edited_at,
  attention, permit_pdf_path, permit_pdf_sha256, reference, submitted_version, submitted_at, touched_at, erase_on, erased_at, outcome`;

/** Rows that SQL gave, with their answers in clear. A row that the model gave has them so already. */
export async function inClear(rows, vault) {
  if (!rows.some(({ answers }) => answers)) return rows;
  vault ??= await openVault();
  return rows.map(({ answers, ...row }) => ({ ...row, ...openAnswers(vault, { id: row.id, answers }) }));
}

export const asNewRow = async (application) => newRow(await openVault(), application);

async function openFound(found) {
  const values = [found ?? []].flat().map((one) => one.dataValues ?? one);
  (await inClear(values)).forEach((row, at) => delete Object.assign(values[at], row).answers);
}

/** Its instances hold the sealed fields in clear, but no query can test or order by them. */
export const PermitApplication = defineModel(
  'permit_applications',
  synced({
    user_id: UUID,
    state: TEXT,
    ...Object.fromEntries(SEALED_FIELDS.map((field) => [field, VIRTUAL])),
    answers: BLOB,
    arrival_date: DATE,
    departure_date: DATE,
    document_ids: JSONB,
    edited_at: JSONB,
    attention: TEXT,
    permit_pdf_path: TEXT,
    permit_pdf_sha256: TEXT,
    reference: TEXT,
    submitted_version: INTEGER,
    submitted_at: INSTANT,
    erase_on: DATE,
    erased_at: INSTANT,
    // `{granted, total}` travellers, once their details are erased.
    outcome: JSONB,
    created_at: INSTANT,
  }),
  { afterFind: openFound },
);

/**
 * The one way to change an application, in place of the instance's `save`: it seals the answers and renews their
 * hashes in the same statement. A draft that is edited, or a journey that moves, loses its notice of erasure.
 */
export async function saveApplication(application, changes) {
  const before = application.toJSON();
  const after = { ...before, ...changes };
  if (!before.submitted_at || after.departure_date !== before.departure_date) after.erase_on = null;
  const row = storedRow(await openVault(), { ...after, touched_at: new Date() });
  await prepared(
    `UPDATE permit_applications SET (${WRITTEN}) =
       (SELECT ${WRITTEN} FROM json_populate_record(NULL::permit_applications, $2)) WHERE id = $1`,
    [application.id, JSON.stringify(row)],
  );
  application.set((await PermitApplication.findByPk(application.id)).toJSON(), { raw: true });
  return application;
}

/** Plain applications, each with its `events`, oldest first. Only `forEditors` says which editor acted. */
export async function withEvents(applications, { forEditors } = {}) {
  if (!applications.length) return applications;
  const events = await query(
    `SELECT permit_events.id, application_id, from_state, to_state, at, actor, details, users.email AS editor_email
     FROM permit_events LEFT JOIN users ON users.id = editor_id WHERE application_id = ANY($1::uuid[]) ORDER BY at`,
    [applications.map(({ id }) => id)],
  );
  const byId = new Map(applications.map((application) => [application.id, { ...application, events: [] }]));
  const vault = events.some(({ details }) => details) && (await openVault());
  for (const { editor_email, details, ...event } of events) {
    const opened = details && vault.openJson(details, placeOf.event(event.id));
    byId.get(event.application_id).events.push({ ...event, ...opened, ...(forEditors && { editor_email }) });
  }
  return [...byId.values()];
}

/** `details` are its `kind` and what goes with that, such as a correction's old and new values. */
export async function addEvent({ applicationId, from, to, editorId = null, details }) {
  const id = randomUUID();
  const sealed = details ? (await openVault()).sealJson(details, placeOf.event(id)) : null;
  await query(
    `INSERT INTO permit_events (id, application_id, from_state, to_state, actor, editor_id, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, applicationId, from, to, editorId ? 'editor' : 'user', editorId, sealed],
  );
}

/**
 * `{id, reference}` of each application in which another person than `traveller` has that 'number' or 'pdf'. One
 * person may use a permit twice.
 */
export async function otherHolders(application, traveller, kind, value) {
  const [column, held] =
    kind === 'pdf' ? ['sha256', value] : ['number_hash', permitNumberHash(await openVault(), value)];
  const rows = await query(`SELECT application_id, traveller_id FROM permit_pdfs WHERE ${column} = $1`, [held]);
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

/**
 * An application's documents and PDFs are sealed under a key of its own. Once that small value is gone from the
 * database's files, so are they, and the tables that hold them never need rewriting.
 */
export async function fileVaultOf(applicationId) {
  const [{ file_key: key }] = await prepared('SELECT file_key FROM permit_applications WHERE id = $1', [applicationId]);
  return (await openVault()).under(key, placeOf.fileKey(applicationId));
}

export async function savePdf(applicationId, travellerId, content, { permit_number, permit_pdf_sha256 }) {
  const sealed = (await fileVaultOf(applicationId)).seal(content, placeOf.pdf(applicationId, travellerId));
  await query(
    `INSERT INTO permit_pdfs (application_id, traveller_id, content, number_hash, sha256) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (application_id, traveller_id) DO UPDATE SET (content, number_hash, sha256) = ROW ($3, $4, $5)`,
    [applicationId, travellerId, sealed, permitNumberHash(await openVault(), permit_number), permit_pdf_sha256],
  );
}

export async function loadPdf(applicationId, travellerId = applicationId) {
  const [row] = await query('SELECT content FROM permit_pdfs WHERE application_id = $1 AND traveller_id = $2', [
    applicationId,
    travellerId,
  ]);
  return row && (await fileVaultOf(applicationId)).open(row.content, placeOf.pdf(applicationId, travellerId));
}
