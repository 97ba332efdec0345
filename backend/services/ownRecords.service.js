import { columnsOf } from '../database/models.js';
import { inScope, prepared, query } from '../database/queries.js';
import { ApiError, notFound } from '../utils/errors.js';
import { requireVersion, validate } from '../utils/validate.js';
import { recordedAnswer } from './idempotency.service.js';
import { SECTIONS } from './sync/sections.js';

const MAX_RECORDS = 20_000;

/**
 * Create, change and delete for one section of a visitor's own records, each safe to send twice.
 * `prepare(values, {userId, existing})` may refuse a write or return more values for it;
 * `beforeRemove(row)` may refuse a deletion.
 */
export function ownRecords({ section, schema, prepare, beforeRemove }) {
  const { model, present = (rows) => rows } = SECTIONS[section];
  const show = async (row) => (await present([row]))[0];

  async function find(userId, id) {
    const row = await model.findOne({ where: { id, user_id: userId } });
    if (!row) throw notFound();
    return row;
  }

  const wasDeleted = async (userId, id) =>
    (await query('SELECT 1 FROM sync_deletions WHERE scope = $1 AND section = $2 AND id = $3', [userId, section, id]))
      .length > 0;

  /** The new row; or none, where the id is taken or deleted, the key has been seen, or the account is full. */
  async function insert(userId, values, key) {
    const table = model.tableName;
    const given = [...new Set(['id', ...Object.keys(schema.fields), ...Object.keys(values)])].map(
      (name) => `"${name}"`,
    );
    const [row] = await prepared(
      `WITH room AS (SELECT WHERE NOT EXISTS (SELECT FROM ${table} WHERE user_id = $1 OFFSET ${MAX_RECORDS - 1})),
        claim AS (
          INSERT INTO idempotency_keys SELECT $1, $2, json_build_object('id', $3::json -> 'id') FROM room WHERE $2::text IS NOT NULL
          ON CONFLICT DO NOTHING RETURNING 1)
      INSERT INTO ${table} (user_id, ${given}) SELECT $1, ${given} FROM room, json_populate_record(NULL::${table}, $3)
      WHERE $2 IS NULL OR EXISTS (TABLE claim) ON CONFLICT (id) DO NOTHING RETURNING ${columnsOf(model)}`,
      [userId, key ?? null, JSON.stringify(values)],
    );
    return row;
  }

  const insertPrepared = (userId, values, key) =>
    inScope(userId, async () => {
      if ((await model.count({ where: { id: values.id } })) || (await wasDeleted(userId, values.id))) return undefined;
      return insert(userId, { ...values, ...(await prepare(values, { userId })) }, key);
    });

  /** The record as it is now, or word of its deletion; nothing where this person never had it. */
  async function current(userId, id) {
    const row = await model.findOne({ where: { id, user_id: userId } });
    if (row) return show(row.toJSON());
    return (await wasDeleted(userId, id)) ? { id, deleted: true } : undefined;
  }

  /** The answer to a create that inserted nothing. */
  async function earlierOutcome(userId, sentId, key) {
    const outcome = await current(userId, (await recordedAnswer(userId, key))?.answer?.id ?? sentId);
    if (outcome) return outcome;
    if ((await model.count({ where: { user_id: userId } })) < MAX_RECORDS) throw notFound();
    throw new ApiError(413, 'too_many_records', `An account holds at most ${MAX_RECORDS} of these.`);
  }

  return {
    find,
    current,

    /** Takes the idempotency key itself, so that a create with nothing to prepare is one statement. */
    async create(userId, values, key) {
      const row = await (prepare ? insertPrepared : insert)(userId, values, key);
      return row ? show(row) : earlierOutcome(userId, values.id, key);
    },

    /** Rules that span fields are checked on the record as it would be, since `changes` holds only some. */
    update: (userId, id, { version, ...changes }) =>
      inScope(userId, async () => {
        const existing = await find(userId, id);
        requireVersion(existing, version);
        const values = validate(schema, { ...existing.toJSON(), ...changes });
        await existing.update({ ...values, ...(await prepare?.(values, { userId, existing, changes })) });
        return show(existing.toJSON());
      }),

    remove: (userId, id, version) =>
      inScope(userId, async () => {
        if (await wasDeleted(userId, id)) return;
        const row = await find(userId, id);
        requireVersion(row, version);
        await beforeRemove?.(row);
        await row.destroy();
      }),
  };
}
