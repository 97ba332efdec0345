import { parseHours, printHours } from '@visitor-companion/rules/content/hoursText.js';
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

/** A week that never closes is the flag, unless special hours interrupt it. */
function settle(place) {
  const neverCloses = parseHours(printHours(place))?.open_24_7 && !place.special_hours?.length;
  return neverCloses ? { ...place, open_24_7: true, hours: null } : place;
}

export const places = {
  settle,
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
      ['emergency_care'],
      ['description', 'description_ar'],
      ['active', 'well_known'],
    ],
    position: [['lat', 'lng'], ['approximate']],
    hours: [['open_24_7'], ['hours'], ['special_hours']],
    contact: [['phone'], ['url', 'booking_url']],
    photos: [['photos']],
  },
  inputs: {
    subcategory: ({ section }) => section && { values: SUBCATEGORIES[section] },
    emergency_care: ({ subcategory }) => ({ hidden: subcategory !== 'hospital' }),
    hours: ({ open_24_7 }) => ({ hidden: open_24_7 }),
    special_hours: ({ open_24_7 }) => ({ hidden: open_24_7 }),
  },
};
