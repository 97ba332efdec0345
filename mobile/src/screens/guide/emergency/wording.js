// A position in words, for reading aloud and for sending.
import { qatarDate, qatarMinutes, toTime } from '@visitor-companion/rules/common/dates.js';
import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { inLanguage } from '@visitor-companion/rules/common/text.js';
import { plusCodeOf, spokenMetres } from '@visitor-companion/rules/emergency/position.js';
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
export function landmarkWords({ place, metres, direction }) {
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

/** In English and Arabic, whatever the app's language. It carries the fix's time, since it may be read later. */
export function positionText({ fix, stale, landmark, stay }) {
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
  if (landmark) lines.push(...Object.values(landmarkWords(landmark)));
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
