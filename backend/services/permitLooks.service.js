// The record of who viewed, downloaded, exported or decided which application. It holds nothing of the applicant.
import { LOOK_FILTERS, LOOKS_PAGE_SIZE } from '#rules/permit/looks.js';
import { readSelection } from '#rules/permit/queue.js';
import { prepared, query } from '../database/queries.js';
import { openVault } from '../database/vault.js';
import { binder, isMatch } from '../models/permitQueue.model.js';
import { ownRecords } from './ownRecords.service.js';

/** Call it before anything is sent, so that nothing leaves unrecorded. */
export const recordLooks = (editor, applicationIds, action) =>
  prepared(
    `INSERT INTO permit_looks (application_id, editor_id, action)
     SELECT id, $2, $3 FROM permit_applications WHERE id = ANY ($1::uuid[]) FOR KEY SHARE`,
    [applicationIds, editor.id, action],
  );

/** For the owner: the latest of each action on each day. Their timeline has the decisions, and no editor is named. */
export async function listOpenings(user, id) {
  await ownRecords('permits').find(user.id, id);
  const items = await query(
    `SELECT action, max(at) AS at, count(*)::int AS times FROM permit_looks WHERE application_id = $1 AND action <> ALL ($2::text[])
     GROUP BY action, (at AT TIME ZONE 'Asia/Qatar')::date ORDER BY at DESC`,
    [id, LOOK_FILTERS.decided],
  );
  return { items };
}

async function isAbout(selection, bind) {
  const matching = `application_id IN (SELECT id FROM permit_applications WHERE ${isMatch(await openVault(), selection, bind)})`;
  return selection.email ? `(${matching} OR users.email = ${bind(selection.email)})` : matching;
}

/** A page of the record, newest first. */
export async function searchLooks({ q, action, cursor }) {
  const bind = binder();
  const conditions = [
    `action = ANY (${bind(LOOK_FILTERS[action ?? 'all'])}::text[])`,
    cursor && `permit_looks.id < ${bind(cursor)}`,
    q && (await isAbout(readSelection({ q }), bind)),
  ];
  const rows = await query(
    `SELECT permit_looks.id::text, at, action, application_id, reference, users.email AS editor_email
     FROM permit_looks JOIN permit_applications ON permit_applications.id = application_id
       LEFT JOIN users ON users.id = editor_id
     WHERE ${conditions.filter(Boolean).join(' AND ')} ORDER BY permit_looks.id DESC LIMIT ${LOOKS_PAGE_SIZE + 1}`,
    bind.values,
  );
  const items = rows.slice(0, LOOKS_PAGE_SIZE);
  return { items, cursor: rows.length > LOOKS_PAGE_SIZE ? items.at(-1).id : null };
}
