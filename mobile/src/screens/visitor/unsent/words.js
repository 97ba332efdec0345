import { isDate } from '@visitor-companion/rules/common/dates.js';
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { i18n, t } from '#i18n';
import { formatDate, localised } from '#i18n/format';
import strings from '#i18n/strings/unsent';
import { knownRecord } from '#services/account';
import { commandOf } from '#services/account/changes';

const plain = (value) => (isDate(value) ? formatDate(value) : value);
/** In Arabic, a Latin word would otherwise pull the digits of the next part to its side. */
const isolated = (text) => (i18n.language === 'ar' ? `\u2068${text}\u2069` : text);

function nameOf(collection, id) {
  const record = knownRecord(collection, id);
  const words = RECORD_TYPES[collection].namedBy.map((field) => plain(localised(record, field)));
  return words.filter(Boolean).map(isolated).join(' · ');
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
  Object.keys(strings.unsent.fields)
    .filter((field) => kind === 'update' && field in body)
    .map((field) => `${t(`unsent.fields.${field}`)}: ${valueWords(collection, field, body[field])}`);
