import { Op } from 'sequelize';
import { qatarDate } from '#rules/common/dates.js';
import { blankRecord, CONTENT_SCHEMAS, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { inScope } from '#backend/database/queries.js';
import { conflict, invalid, notFound } from '#backend/utils/errors.js';
import { requireVersion, validate } from '#backend/utils/validate.js';
import { movePage } from '../imports/staging.js';
import { COLLECTIONS } from '../sync/collections.js';
import { releaseDueUpdates } from '../updates.service.js';
import { requirePhotos } from './photos.js';

export async function findContent(section, id) {
  const row = await COLLECTIONS[section].model.findByPk(id);
  if (!row) throw notFound();
  return row;
}

async function requireUnique(section, values, id = null) {
  const field = UNIQUE_FIELDS[section];
  if (!field || !values[field]) return;
  const others = await COLLECTIONS[section].model.count({ where: { [field]: values[field], id: { [Op.ne]: id } } });
  if (others > 0) throw invalid({ [field]: 'already_used' });
}

/** Writes checked values into `row`, which may be new. */
async function store(section, row, values) {
  if (values.checked_on > qatarDate(new Date())) throw invalid({ checked_on: 'in_future' });
  await requireUnique(section, values, row.id);
  if (values.photos) await requirePhotos(values.photos);
  await row.set(values).save();
  if (section === 'updates') await releaseDueUpdates();
  return row.reload();
}

/** With the client's `id`, sending it again changes nothing. */
export const createContent = (section, { id, ...values }) =>
  inScope(section, async () => {
    const { model } = COLLECTIONS[section];
    validate(CONTENT_SCHEMAS[section], { ...blankRecord(section, new Date()), ...values });
    return (id && (await model.findByPk(id))) || store(section, model.build(id ? { id } : {}), values);
  });

/** Rules that span fields are checked on the record as it would be, since `changes` holds only some. */
export const updateContent = (section, id, { version, ...changes }) =>
  inScope(section, async () => {
    await movePage(section, id);
    const row = await findContent(section, id);
    requireVersion(row, version);
    validate(CONTENT_SCHEMAS[section], { ...JSON.parse(JSON.stringify(row)), ...changes });
    return store(section, row, changes);
  });

export const removeContent = (section, id, version) =>
  inScope(section, async () => {
    await movePage(section, id);
    const row = await COLLECTIONS[section].model.findByPk(id);
    if (!row) return;
    if (section === 'emergency')
      throw conflict('service_needed', 'Ambulance, police and fire each need a number. Change it instead.');
    requireVersion(row, version);
    await row.destroy();
  });
