import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { namingWords, plainValue } from '#components/recordWords';
import { t } from '#i18n';
import strings from '#i18n/strings/unsent';
import { knownRecord } from '#services/account';
import { commandOf } from '#services/account/changes';

const nameOf = (collection, id) => namingWords(collection, knownRecord(collection, id));

/** Which record a change is to. A command on a parent's children names the parent. */
export const recordWords = (change) =>
  nameOf(commandOf(change)?.among ? RECORD_TYPES[change.collection].parent.collection : change.collection, change.id);

function valueWords(collection, field, value) {
  const { parent } = RECORD_TYPES[collection];
  if (value === null) return t('unsent.cleared');
  if (field === parent?.field) return nameOf(parent.collection, value) || t('unsent.gone');
  return field === 'category' ? t(`spending.categories.${value}`) : plainValue(value);
}

/** A line for each field that an edit sets. Those with no label, such as an item's position, mean nothing to a person. */
export const editWords = ({ kind, collection, body }) =>
  Object.keys(strings.unsent.fields)
    .filter((field) => kind === 'update' && field in body)
    .map((field) => `${t(`unsent.fields.${field}`)}: ${valueWords(collection, field, body[field])}`);
