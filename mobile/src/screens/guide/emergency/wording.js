// A position in words, for reading aloud and for sending.
import { qatarDate, qatarMinutes, toTime } from '@visitor-companion/rules/common/dates.js';
import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { inLanguage } from '@visitor-companion/rules/common/text.js';
import { plusCodeOf, spokenMetres } from '@visitor-companion/rules/emergency/position.js';
import { plateOf } from '@visitor-companion/rules/plan/bookings.js';
import { t } from '#i18n';
import { inBothLanguages } from '#i18n/bothLanguages';
import { formatAge } from '#i18n/format';

const distanceIn = (lng, metres) =>
  metres < 1000 ? t('map.metres', { lng, metres }) : t('format.km', { lng, km: metres / 1000 });

export function accuracyWords({ accuracy }, lng) {
  if (!accuracy) return t('where.accuracyUnknown', { lng });
  return t('where.accuracy', {
    lng,
    distance: distanceIn(lng, accuracy < 10 ? Math.ceil(accuracy) : spokenMetres(accuracy)),
  });
}

/** `{en, ar}`: About 300 m north of Souq Waqif. */
function landmarkWords({ place, metres, direction }) {
  function sentence(lng) {
    const name = inLanguage(place, 'name', lng);
    if (!direction) return t('where.near', { lng, name });
    return t('where.from', {
      lng,
      name,
      distance: distanceIn(lng, metres),
      direction: t(`where.winds.${direction}`, { lng }),
    });
  }
  return { en: sentence('en'), ar: sentence('ar') };
}

/** `{en, ar}`: Al Corniche Street, Al Jasra. */
function roadWords(road) {
  const line = (lng) =>
    ['street', 'district']
      .map((part) => inLanguage(road, part, lng))
      .filter(Boolean)
      .join(t('kin.and', { lng }));
  return { en: line('en'), ar: line('ar') };
}

/** What names the spot, each as `{en, ar}`, the most exact first: a typed plate, the street, a landmark. */
export const placeWords = ({ plates: { here }, road, landmark }) =>
  [
    here && { en: plateOf(here, 'en'), ar: plateOf(here, 'ar') },
    road && roadWords(road),
    landmark && landmarkWords(landmark),
  ].filter((words) => words?.en);

/** In English and Arabic, whatever the app's language. It carries the fix's time, since it may be read later. */
export function positionText(whereabouts) {
  const { fix, stale, stay } = whereabouts;
  const lines = [];
  if (fix) {
    const at = new Date(fix.at);
    const time = `${qatarDate(at)} ${toTime(qatarMinutes(at))}`;
    const accuracy = accuracyWords(fix, 'en');
    lines.push(
      t('where.message', { lng: 'en', coordinates: coordinatesOf(fix), code: plusCodeOf(fix), accuracy, time }),
    );
  }
  if (stale) lines.push(...['en', 'ar'].map((lng) => t('where.old', { lng, age: formatAge(fix.at, new Date(), lng) })));
  lines.push(...placeWords(whereabouts).flatMap(Object.values));
  if (stay) lines.push(`${t('where.stay', { lng: 'en' })}: ${stay}`);
  return lines.join('\n');
}

/** With no fix it ends on an open line, for the visitor to type where they are. */
export function deafLineText(kind, whereabouts) {
  const { en, ar } = inBothLanguages('deaf.iAmAt');
  return [
    ...Object.values(inBothLanguages(`deaf.needs.${kind}`)),
    positionText(whereabouts),
    !whereabouts.fix && `${ar} / ${en}: `,
  ]
    .filter(Boolean)
    .join('\n');
}

/** For people at home, who know neither the streets nor plus codes, so it has a link to a map. */
export function familyText(whereabouts) {
  const { fix } = whereabouts;
  const link = fix && `https://www.google.com/maps/search/?api=1&query=${coordinatesOf(fix).replace(' ', '')}`;
  return [t(fix ? 'kin.hereText' : 'kin.unknownText'), positionText(whereabouts), link].filter(Boolean).join('\n');
}
