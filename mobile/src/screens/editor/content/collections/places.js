import { printHours } from '@visitor-companion/rules/content/hoursText.js';
import { CARE_AT, impliedChanges } from '@visitor-companion/rules/content/implied.js';
import { SUBCATEGORIES } from '@visitor-companion/rules/places/sections.js';
import { StatusChip } from '#components/StatusChip';
import { t } from '#i18n';
import { leftToRight, localised } from '#i18n/format';
import { activeColumn } from './columns';

const hoursOf = (place) =>
  printHours(place) ? (
    leftToRight(printHours(place))
  ) : (
    <StatusChip tone="warning">{t('editor.filters.no_hours')}</StatusChip>
  );

export const places = {
  settle: (place) => ({ ...place, ...impliedChanges('places', place) }),
  nameOf: (place) => localised(place, 'name'),
  copies: true,
  columns: [
    { field: 'subcategory', value: (place) => t(`subcategories.${place.subcategory}`) },
    { field: 'hours', value: hoursOf, flex: 2 },
    activeColumn,
  ],
  groups: {
    about: [
      ['name_en', 'name_ar'],
      ['section', 'subcategory'],
      ['emergency_care', 'urgent_care'],
      ['description', 'description_ar'],
      ['active', 'well_known'],
    ],
    position: [
      ['lat', 'lng'],
      ['approximate', 'no_road'],
      ['address', 'address_ar'],
    ],
    visit: [['fame', 'visit_minutes'], ['outdoor']],
    hours: [['open_24_7'], ['hours'], ['special_hours']],
    contact: [['phone'], ['url', 'booking_url']],
    photos: [['photos']],
  },
  inputs: {
    subcategory: ({ section }) => section && { values: SUBCATEGORIES[section] },
    emergency_care: ({ subcategory }) => ({ hidden: !CARE_AT.emergency_care.includes(subcategory) }),
    urgent_care: ({ subcategory }) => ({ hidden: !CARE_AT.urgent_care.includes(subcategory) }),
    hours: ({ open_24_7 }) => ({ hidden: open_24_7 }),
  },
};
