// An application is kept for RETENTION_DAYS after its departure, or, if it was never sent, after it was last touched.
// Nothing goes before the day `erase_on` that its owner was told of, a fortnight or more ahead.
import { qatarDate } from '#rules/common/dates.js';
import { answersOf } from '#rules/permit/answers.js';
import { isOpen } from '#rules/permit/states.js';
import { travellersOf, travellersWith } from '#rules/permit/travellers.js';
import { settings } from '../config/settings.js';
import { inScope, query } from '../database/queries.js';
import { PermitApplication, saveApplication } from '../models/permit.model.js';
import { SEALED_FIELDS } from '../models/sealedAnswers.js';
import { tellOfErasure } from './permitMessages.js';

const NOTICE_DAYS = 14;
const AT_A_TIME = 200;

const TODAY = '$1::date';
const DUE = `($2::int + CASE WHEN submitted_at IS NOT NULL THEN departure_date ELSE (greatest(touched_at,
  (SELECT max(created_at) FROM permit_documents WHERE application_id = permit_applications.id)) AT TIME ZONE 'Asia/Qatar')::date END)`;

/** Whatever hangs on an application goes with its details, but for its timeline and the record of who looked. */
const dependentTables = () =>
  query(`SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'permit_applications'::regclass
         AND conrelid::regclass::text NOT IN ('permit_events', 'permit_looks')`);

async function erase(id) {
  const application = await PermitApplication.findByPk(id);
  if (!application.submitted_at) return application.destroy();
  for (const { name } of await dependentTables()) await query(`DELETE FROM ${name} WHERE application_id = $1`, [id]);
  await query('DELETE FROM permit_events WHERE application_id = $1 AND from_state = to_state', [id]);
  await query('UPDATE permit_applications SET file_key = NULL WHERE id = $1', [id]);
  return saveApplication(application, {
    ...answersOf({}, [...SEALED_FIELDS, 'permit_pdf_path', 'permit_pdf_sha256', 'attention', 'erase_on']),
    companions: [],
    document_ids: [],
    // Left open, it would wait in the queue for ever, and stand in the way of a new application.
    state: isOpen(application.state) ? 'withdrawn' : application.state,
    erased_at: new Date(),
    outcome: { granted: travellersWith(application, 'approved').length, total: travellersOf(application).length },
  });
}

const forgetNotice = (id) => query('UPDATE permit_applications SET erase_on = NULL WHERE id = $1', [id]);

async function giveNotice(id, terms) {
  const [application] = await query(
    `UPDATE permit_applications SET erase_on = greatest(${DUE}, ${TODAY} + ${NOTICE_DAYS}) WHERE id = $3
     RETURNING user_id, reference, erase_on`,
    [...terms, id],
  );
  await tellOfErasure(application);
}

/** In order, each step with the applications that it is for. */
const STEPS = [
  [forgetNotice, `erase_on < ${DUE}`],
  [giveNotice, `erase_on IS NULL AND erased_at IS NULL AND ${DUE} <= ${TODAY} + ${NOTICE_DAYS}`],
  [erase, `erase_on <= ${TODAY} AND ${DUE} <= erase_on`],
];

export async function applyRetention(signal) {
  const terms = [qatarDate(new Date()), settings.retentionDays];
  for (const [step, condition] of STEPS) {
    const wanted = `SELECT id, user_id, ${TODAY} AS today FROM permit_applications WHERE ${condition}`;
    for (let rows; (rows = await query(`${wanted} LIMIT ${AT_A_TIME}`, terms)).length;) {
      for (const { id, user_id: userId } of rows) {
        if (signal?.aborted) return;
        // Looked at again under the owner's lock, since they may have just touched it.
        await inScope(userId, async () => {
          if ((await query(`${wanted} AND id = $3`, [...terms, id])).length) await step(id, terms);
        });
      }
    }
  }
}
