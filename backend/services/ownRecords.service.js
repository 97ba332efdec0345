import { inScope, query } from '../database/connection.js';
import { ApiError, notFound } from '../utils/errors.js';
import { requireVersion, validate } from '../utils/validate.js';
import { SECTIONS } from './sync/sections.js';

const MAX_RECORDS = 20_000;

/**
 * Create, change and delete for one section of a visitor's own records, each safe to send twice.
 * `prepare(values, {userId, existing})` may refuse a write or return more values for it;
 * `beforeRemove(row)` may refuse a deletion.
 */
export function ownRecords({ section, schema, prepare, beforeRemove }) {
  const { model, present = (rows) => rows } = SECTIONS[section];
  const show = async (row) => (await present([row.toJSON()]))[0];

  async function find(userId, id) {
    const row = await model.findOne({ where: { id, user_id: userId } });
    if (!row) throw notFound();
    return row;
  }

  async function history(userId, id) {
    const [facts] = await query(
      `SELECT EXISTS (SELECT FROM ${model.tableName} WHERE id = $2::uuid) AS taken,
        EXISTS (SELECT FROM sync_deletions WHERE scope = $1::uuid::text AND section = $3 AND id = $2::uuid::text) AS deleted,
        (SELECT count(*)::int FROM ${model.tableName} WHERE user_id = $1::uuid) AS count`,
      [userId, id, section],
    );
    return facts;
  }

  return {
    find,

    create: (userId, values) =>
      inScope(userId, async () => {
        const { taken, deleted, count } = await history(userId, values.id);
        if (taken) return show(await find(userId, values.id));
        if (deleted) return { id: values.id, deleted: true };
        if (count >= MAX_RECORDS)
          throw new ApiError(413, 'too_many_records', `An account holds at most ${MAX_RECORDS} of these.`);
        return show(await model.create({ ...values, ...(await prepare?.(values, { userId })), user_id: userId }));
      }),

    /** Rules that span fields are checked on the record as it would be, since `changes` holds only some. */
    update: (userId, id, { version, ...changes }) =>
      inScope(userId, async () => {
        const existing = await find(userId, id);
        requireVersion(existing, version);
        const values = validate(schema, { ...existing.toJSON(), ...changes });
        return show(await existing.update({ ...values, ...(await prepare?.(values, { userId, existing, changes })) }));
      }),

    remove: (userId, id) =>
      inScope(userId, async () => {
        if ((await history(userId, id)).deleted) return;
        const row = await find(userId, id);
        await beforeRemove?.(row);
        await row.destroy();
      }),
  };
}
