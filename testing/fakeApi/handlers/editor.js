import { qatarDate } from '#rules/common/dates.js';
import { id } from '#rules/common/fields.js';
import { withRingingPhones } from '#rules/common/phone.js';
import { PHOTO_PATH } from '#rules/content/fields.js';
import { inListOrder, listEntry, listPage, listQuerySchema } from '#rules/content/listing.js';
import { blankRecord, CONTENT_SCHEMAS, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { WAITING_STATES } from '#rules/permit/queue.js';
import { drop, newId, put, Refusal, requireVersion, rowOf, rowsOf, valid } from '../state.js';

function list(state, section, query) {
  const entries = inListOrder(rowsOf(state, section).map((row) => listEntry(section, row)));
  return listPage(section, entries, valid(listQuerySchema(section), query), qatarDate(new Date()));
}

function find(state, section, recordId) {
  const row = rowOf(state, section, recordId);
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}

function store(state, section, row) {
  const field = UNIQUE_FIELDS[section];
  if (field && rowsOf(state, section).some((other) => other.id !== row.id && other[field] === row[field]))
    throw new Refusal(422, 'invalid', { [field]: 'already_used' });
  if (section !== 'updates') return put(state, section, row);
  const at = new Date(row.published_at);
  return put(state, section, { ...row, published_at: at.toISOString(), released: at <= new Date() });
}

const sectionHandlers = ([section, schema]) => ({
  [`editor GET /editor/${section}`]: ({ state, query }) => list(state, section, query),
  [`editor GET /editor/${section}/:id`]: ({ state, params }) => find(state, section, params.id),
  [`editor POST /editor/${section}`]({ state, body }) {
    const values = valid(schema.shape({ id: id() }), body);
    const row = { ...valid(schema, { ...blankRecord(section, new Date()), ...values }), id: values.id ?? newId() };
    return rowOf(state, section, row.id) ?? store(state, section, row);
  },
  [`editor PUT /editor/${section}/:id`]({ state, params, body }) {
    const changes = valid(schema.partial(), body);
    const row = find(state, section, params.id);
    requireVersion(row, body.version);
    return store(state, section, { ...row, ...valid(schema, { ...row, ...changes }) });
  },
  [`editor DELETE /editor/${section}/:id`]({ state, params, query }) {
    const row = rowOf(state, section, params.id);
    if (!row) return;
    if (section === 'emergency') throw new Refusal(409, 'service_needed');
    requireVersion(row, Number(query.version));
    drop(state, section, row.id);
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
    .map(sectionHandlers),
);
