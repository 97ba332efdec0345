import { isDate } from '@visitor-companion/rules/common/dates.js';
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { i18n } from '#i18n';
import { formatDate, localised } from '#i18n/format';

export const plainValue = (value) => (isDate(value) ? formatDate(value) : value);
/** In Arabic, a Latin word would otherwise pull the digits of the next part to its side. */
const isolated = (text) => (i18n.language === 'ar' ? `\u2068${text}\u2069` : text);

/** What tells a person which record it is. */
export function namingWords(collection, record) {
  const words = RECORD_TYPES[collection].namedBy.map((field) => plainValue(localised(record, field)));
  return words.filter(Boolean).map(isolated).join(' · ');
}
