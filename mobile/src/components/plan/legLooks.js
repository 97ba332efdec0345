import { roadKm } from '@visitor-companion/rules/plan/legs.js';
import { t } from '#i18n';
import { formatKm, formatMinutes, localised } from '#i18n/format';

export const LEG_ICONS = { walk: 'walk', transit: 'subway-variant', drive: 'car-outline' };

/** 2.4 km · about 10 min by car */
export function formatLeg(leg, travel) {
  if (leg.from.no_road || leg.to.no_road) return t('days.legs.noRoad');
  return t(`days.legs.${leg.mode}`, { km: formatKm(roadKm(leg, travel)), time: formatMinutes(leg.minutes) });
}

/** A `lengthOfLeg`, or a sum of them. */
export const formatLength = (length, travel) => (travel.streets ? formatMinutes(length) : formatKm(length));

/** The parameters of the Route and Ride screens. With no `from`, they start where the visitor is. */
export const legEnds = ({ from, to }) => ({
  lat: to.lat,
  lng: to.lng,
  name: localised(to, 'name'),
  ...(from && { fromLat: from.lat, fromLng: from.lng, fromName: localised(from, 'name') }),
});
