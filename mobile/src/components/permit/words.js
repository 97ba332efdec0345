import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { eventKind } from '@visitor-companion/rules/permit/corrections.js';
import { splitPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { t } from '#i18n';

export const travellerName = (traveller, index) => fullName(traveller) || t('family.traveller', { number: index + 1 });

export const namesOf = (travellers) => travellers.map(travellerName).join(t('family.comma'));

/** A field's label, with whose it is where there are several `travellers`. */
export function pathLabel(travellers, path) {
  const { index, field, shared } = splitPath(path);
  const label = t(`permit.fields.${field}`);
  return shared || travellers.length < 2 ? label : `${travellerName(travellers[index], index)} · ${label}`;
}

export function eventTitle(application, event) {
  const traveller = travellersOf(application).find(({ id }) => id === event.traveller_id);
  const title = t(`permit.events.${eventKind(event)}`);
  return traveller ? `${title}: ${fullName(traveller)}` : title;
}
