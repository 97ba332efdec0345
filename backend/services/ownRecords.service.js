// Writes to the records that a visitor holds, as rules/sync/records.js declares them. Each is safe to send twice.
import { isDeepStrictEqual } from 'node:util';
import { describeChange, OWNER_ONLY, RECORD_TYPES, tripFieldOf } from '#rules/sync/records.js';
import { columnsOf } from '../database/models.js';
import { inScope, prepared, query } from '../database/queries.js';
import { loadFile, saveFile } from '../models/record.model.js';
import { ApiError, conflict, notFound } from '../utils/errors.js';
import { requireVersion, validate } from '../utils/validate.js';
import { COLLECTIONS } from './sync/collections.js';
import { heldBy, inCircle } from './trips/circle.js';
import { noteChange } from './trips/history.js';

const MAX_RECORDS = 20_000;
/** Of one type's files, for one account. All of them go into one export. */
const MAX_FILE_MEGABYTES = 100;

const quoted = (fields) => Object.keys(fields).map((name) => `"${name}"`);

export function ownRecords(collection) {
  const type = RECORD_TYPES[collection];
  const {
    model,
    present = (rows) => rows,
    store = (values) => values,
    save = (row, changes) => row.update(changes),
  } = COLLECTIONS[collection];
  const show = async (userId, row) => (await present([row], { userId }))[0];
  const rowsLike = (userId, fields) => model.findAll({ where: { ...fields, ...heldBy(collection, userId) } });
  const isShared = type.scope === 'trip';
  const writing = (userId, work) => (isShared ? inCircle([userId], work) : inScope(userId, work));
  const note = (userId, kind, record, fields) =>
    isShared && noteChange(record[tripFieldOf(collection)], userId, describeChange(collection, kind, record, fields));

  async function find(userId, id) {
    const [row] = await rowsLike(userId, { id });
    if (!row) throw notFound();
    return row;
  }

  async function wasDeleted(userId, id) {
    const sql = 'SELECT FROM sync_deletions WHERE scope = $1 AND section = $2 AND id = $3';
    return (await prepared(sql, [userId, collection, id])).length > 0;
  }

  /** The record as it is now, or word of its deletion; nothing where this person never had it. */
  async function current(userId, id) {
    const [row] = await rowsLike(userId, { id });
    if (row) return show(userId, row.toJSON());
    return (await wasDeleted(userId, id)) ? { id, deleted: true } : undefined;
  }

  const requireParent = (userId, id) => ownRecords(type.parent.collection).find(userId, id);
  const parentOf = (userId, record) => type.parent && requireParent(userId, record[type.parent.field]);

  function refuseConflict(existing, siblings, parent) {
    const found = type.conflict?.(existing, siblings, parent);
    if (found) throw conflict(found.code, found.message);
  }

  async function requireRoom(userId, size) {
    const held = await model.sum('file_size', { where: { user_id: userId } });
    if (held + size > MAX_FILE_MEGABYTES * 2 ** 20)
      throw new ApiError(413, 'too_many_files', `An account holds at most ${MAX_FILE_MEGABYTES} MB of these files.`);
  }

  async function withDefaults(userId, values) {
    const parent = await parentOf(userId, values);
    const ownerId = parent?.user_id ?? userId;
    const alike = type.siblings?.map((field) => [field, values[field] ?? null]);
    const siblings = alike && (await rowsLike(userId, Object.fromEntries(alike)));
    refuseConflict(undefined, siblings, parent);
    if (type.file) await requireRoom(ownerId, values.file_size);
    const sql = `SELECT FROM ${model.tableName} WHERE user_id = $1 OFFSET ${MAX_RECORDS - 1} LIMIT 1`;
    if ((await prepared(sql, [ownerId])).length)
      throw new ApiError(413, 'too_many_records', `An account holds at most ${MAX_RECORDS} of these.`);
    const authors = isShared && { added_by: userId, changed_by: userId };
    return { ...values, ...type.defaults?.(values, siblings), ...authors, user_id: ownerId };
  }

  /** The new row, or none where the id is taken or was deleted. */
  async function insert(values) {
    const stored = await store({
      ...Object.fromEntries(Object.keys(type.schema().fields).map((name) => [name, null])),
      ...values,
    });
    const given = quoted(stored);
    const [row] = await prepared(
      `INSERT INTO ${model.tableName} (${given}) SELECT ${given} FROM json_populate_record(NULL::${model.tableName}, $1)
       ON CONFLICT (id) DO NOTHING RETURNING ${columnsOf(model)}`,
      [JSON.stringify(stored)],
    );
    return row;
  }

  return {
    find,
    current,

    async readFile(userId, id) {
      const record = await find(userId, id);
      return { record, content: await loadFile(model, id) };
    },

    /**
     * Where it was made before, the answer is that record, whatever would now stand in the way of a new one.
     * `file` is what `cleanFile` gave.
     */
    create: (userId, values, file) =>
      writing(userId, async () => {
        try {
          const row = await insert(await withDefaults(userId, { ...values, ...file?.facts }));
          if (!row) throw notFound();
          await note(userId, 'create', row);
          if (!file) return await show(userId, row);
          await saveFile(model, row.id, file.content);
          return await current(userId, row.id);
        } catch (error) {
          const earlier = error instanceof ApiError && (await current(userId, values.id));
          if (!earlier) throw error;
          return earlier;
        }
      }),

    /** Rules that span fields are checked on the record as it would be, since `changes` holds only some. */
    update: (userId, id, { version, ...body }) =>
      writing(userId, async () => {
        const existing = await find(userId, id);
        requireVersion(existing, version);
        const changes = type.edits?.merge(existing.toJSON(), body, Date.now()) ?? body;
        const values = validate(type.schema(), { ...existing.toJSON(), ...changes });
        refuseConflict(existing, undefined, type.conflict && (await parentOf(userId, existing)));
        const parent = await parentOf(userId, values);
        const fields = Object.keys(values).filter((field) => !isDeepStrictEqual(values[field], existing[field]));
        const marks = isShared && fields.length > 0 && { changed_by: userId, user_id: (parent ?? existing).user_id };
        const saved = (await save(existing, { ...changes, ...values, ...marks })).toJSON();
        if (marks) await note(userId, 'update', saved, fields);
        return show(userId, saved);
      }),

    remove: (userId, id, version) =>
      writing(userId, async () => {
        if (await wasDeleted(userId, id)) return;
        const row = await find(userId, id);
        requireVersion(row, version);
        refuseConflict(row, undefined, type.conflict && (await parentOf(userId, row)));
        if (type.ownerDeletes && row.user_id !== userId) throw conflict(OWNER_ONLY.code, OWNER_ONLY.message);
        await note(userId, 'delete', row.toJSON());
        await row.destroy();
      }),

    runCommand: (userId, { kind, among, effect }, params, body) =>
      writing(userId, async () => {
        await requireParent(userId, params.id);
        const changed = effect(await rowsLike(userId, among(params)), body);
        if (!changed.length) return;
        await note(userId, kind, among(params));
        const fields = quoted(changed[0]);
        await query(
          `UPDATE ${model.tableName} SET (${fields}) = (SELECT ${fields} FROM json_populate_record(${model.tableName}, change))
           FROM json_array_elements($1) change WHERE id = (change ->> 'id')::uuid`,
          [JSON.stringify(changed)],
        );
      }),
  };
}
