import { isDate } from '@visitor-companion/rules/common/dates.js';
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { i18n, t } from '#i18n';
import { formatDate, localised } from '#i18n/format';
import { knownRecord } from '#services/account';
import { commandOf } from '#services/account/changes';

const plain = (value) => (isDate(value) ? formatDate(value) : value);

function nameOf(collection, id) {
  const record = knownRecord(collection, id);
  const words = RECORD_TYPES[collection].namedBy.map((field) => plain(localised(record, field)));
  return words.filter(Boolean).join(' · ');
}

/** Which record a change is to. A command on a parent's children names the parent. */
export const recordWords = (change) =>
  nameOf(commandOf(change)?.among ? RECORD_TYPES[change.collection].parent.collection : change.collection, change.id);

function valueWords(collection, field, value) {
  const { parent } = RECORD_TYPES[collection];
  if (value === null) return t('unsent.cleared');
  if (field === parent?.field) return nameOf(parent.collection, value) || t('unsent.gone');
  return field === 'category' ? t(`spending.categories.${value}`) : plain(value);
}

/** A line for each field that an edit sets. Those with no label, such as an item's position, mean nothing to a person. */
export const editWords = ({ kind, collection, body }) =>
  Object.entries(kind === 'update' ? body : {})
    .filter(([field]) => i18n.exists(`unsent.fields.${field}`))
    .map(([field, value]) => `${t(`unsent.fields.${field}`)}: ${valueWords(collection, field, value)}`);
