import { qatarDate } from '#rules/common/dates.js';
import { id } from '#rules/common/fields.js';
import { withRingingPhones } from '#rules/common/phone.js';
import { PHOTO_PATH } from '#rules/content/fields.js';
import { impliedChanges } from '#rules/content/implied.js';
import { inListOrder, listEntry, listPage, listQuerySchema } from '#rules/content/listing.js';
import { blankRecord, CONTENT_SCHEMAS, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { WAITING_STATES } from '#rules/permit/queue.js';
import { drop, newId, put, Refusal, requireVersion, rowOf, rowsOf, valid } from '../state.js';

function list(state, collection, query) {
  const entries = inListOrder(rowsOf(state, collection).map((row) => listEntry(collection, row)));
  return listPage(collection, entries, valid(listQuerySchema(collection), query), qatarDate(new Date()));
}

function find(state, collection, recordId) {
  const row = rowOf(state, collection, recordId);
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}

function store(state, collection, row) {
  const field = UNIQUE_FIELDS[collection];
  if (field && rowsOf(state, collection).some((other) => other.id !== row.id && other[field] === row[field]))
    throw new Refusal(422, 'invalid', { [field]: 'already_used' });
  if (collection !== 'updates') return put(state, collection, { ...row, ...impliedChanges(collection, row) });
  const at = new Date(row.published_at);
  return put(state, collection, {
    ...row,
    published_at: at.toISOString(),
    released: at <= new Date() && !row.withdrawn,
  });
}

const collectionHandlers = ([collection, schema]) => ({
  [`editor GET /editor/${collection}`]: ({ state, query }) => list(state, collection, query),
  [`editor GET /editor/${collection}/:id`]: ({ state, params }) => find(state, collection, params.id),
  [`editor POST /editor/${collection}`]({ state, body }) {
    const values = valid(schema.shape({ id: id() }), body);
    const row = { ...valid(schema, { ...blankRecord(collection, new Date()), ...values }), id: values.id ?? newId() };
    return rowOf(state, collection, row.id) ?? store(state, collection, row);
  },
  [`editor PUT /editor/${collection}/:id`]({ state, params, body }) {
    const changes = valid(schema.partial(), body);
    const row = find(state, collection, params.id);
    requireVersion(row, body.version);
    return store(state, collection, { ...row, ...valid(schema, { ...row, ...changes }) });
  },
  [`editor DELETE /editor/${collection}/:id`]({ state, params, query }) {
    const row = rowOf(state, collection, params.id);
    if (!row) return;
    if (collection === 'emergency') throw new Refusal(409, 'service_needed');
    requireVersion(row, Number(query.version));
    drop(state, collection, row.id);
  },
});

export default Object.assign(
  {
    'editor GET /editor/overview': ({ state }) => ({
      permits_waiting: rowsOf(state, 'permits').filter((permit) => WAITING_STATES.includes(permit.state)).length,
      stale_sim_offers: list(state, 'sim-offers', { filter: 'stale' }).total,
      places_without_hours: list(state, 'places', { filter: 'no_hours' }).total,
    }),
    'editor POST /editor/photos'({ form }) {
      if (!form?.photo) throw new Refusal(422, 'invalid', { photo: 'required' });
      const photoId = newId();
      return { id: photoId, path: PHOTO_PATH + photoId };
    },
  },
  ...Object.entries(CONTENT_SCHEMAS)
    .map(([name, schema]) => [name, withRingingPhones(schema)])
    .map(collectionHandlers),
);
