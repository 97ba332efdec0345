import { Op } from 'sequelize';
import { qatarDate } from '#rules/common/dates.js';
import { impliedChanges } from '#rules/content/implied.js';
import { blankRecord, CONTENT_SCHEMAS, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { inScope } from '#backend/database/queries.js';
import { conflict, invalid, notFound } from '#backend/utils/errors.js';
import { requireVersion, validate } from '#backend/utils/validate.js';
import { movePage } from '../imports/staging.js';
import { addressChanges, needsAddress } from '../streets/addresses.js';
import { currentStreets } from '../streets/stored.js';
import { COLLECTIONS } from '../sync/collections.js';
import { releaseDueUpdates } from '../updates.service.js';
import { requirePhotos } from './photos.js';

export async function findContent(collection, id) {
  const row = await COLLECTIONS[collection].model.findByPk(id);
  if (!row) throw notFound();
  return row;
}

async function requireUnique(collection, values, id = null) {
  const field = UNIQUE_FIELDS[collection];
  if (!field || !values[field]) return;
  const others = await COLLECTIONS[collection].model.count({ where: { [field]: values[field], id: { [Op.ne]: id } } });
  if (others > 0) throw invalid({ [field]: 'already_used' });
}

async function fillAddress(place, before) {
  const streets = needsAddress(place, before) && (await currentStreets());
  if (streets) place.set(addressChanges(place, before, streets));
}

/** Writes checked values into `row`, which may be new. */
async function store(collection, row, values) {
  if (values.checked_on > qatarDate(new Date())) throw invalid({ checked_on: 'in_future' });
  await requireUnique(collection, values, row.id);
  if (values.photos) await requirePhotos(values.photos);
  const before = row.isNewRecord ? undefined : { ...row.get() };
  row.set(values);
  if (collection === 'places') await fillAddress(row, before);
  await row.set(impliedChanges(collection, row.get(), Object.keys(values))).save();
  if (collection === 'updates') await releaseDueUpdates();
  return row.reload();
}

/** With the client's `id`, sending it again changes nothing. */
export const createContent = (collection, { id, ...values }) =>
  inScope(collection, async () => {
    const { model } = COLLECTIONS[collection];
    validate(CONTENT_SCHEMAS[collection], { ...blankRecord(collection, new Date()), ...values });
    return (id && (await model.findByPk(id))) || store(collection, model.build(id ? { id } : {}), values);
  });

/** Rules that span fields are checked on the record as it would be, since `changes` holds only some. */
export const updateContent = (collection, id, { version, ...changes }) =>
  inScope(collection, async () => {
    await movePage(collection, id);
    const row = await findContent(collection, id);
    requireVersion(row, version);
    validate(CONTENT_SCHEMAS[collection], { ...JSON.parse(JSON.stringify(row)), ...changes });
    return store(collection, row, changes);
  });

export const removeContent = (collection, id, version) =>
  inScope(collection, async () => {
    await movePage(collection, id);
    const row = await COLLECTIONS[collection].model.findByPk(id);
    if (!row) return;
    if (collection === 'emergency')
      throw conflict('service_needed', 'Ambulance, police and fire each need a number. Change it instead.');
    requireVersion(row, version);
    await row.destroy();
  });
