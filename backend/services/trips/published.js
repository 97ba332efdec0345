// A trip for those who hold one of its links: the read-only page, and the calendar.
import { inLanguage } from '#rules/common/text.js';
import { planAsCalendar } from '#rules/plan/asCalendar.js';
import { noticeAsPage, planAsPage } from '#rules/plan/asPage.js';
import { withoutReferences } from '#rules/plan/entries.js';
import { Place } from '#backend/models/content.model.js';
import { User } from '#backend/models/user.model.js';
import { notFound } from '#backend/utils/errors.js';
import { COLLECTIONS } from '../sync/collections.js';
import { findLink } from './members.js';

const WORDS = {
  en: {
    trip: 'Trip to Qatar',
    untitled: 'Stop',
    lands: 'Landing',
    flight: 'Flight',
    stayAt: 'Stay at',
    checkIn: 'Check in at',
    checkOut: 'Check out of',
    empty: 'Nothing is planned yet.',
    footer: 'Times are local: Qatar is UTC+3. Made with Visitor Companion.',
    ended: 'This link has ended',
    askAgain: 'Ask the person who sent it for a new one.',
  },
  ar: {
    trip: 'رحلة إلى قطر',
    untitled: 'محطة',
    lands: 'الهبوط',
    flight: 'رحلة جوية',
    stayAt: 'الإقامة في',
    checkIn: 'تسجيل الوصول في',
    checkOut: 'مغادرة',
    empty: 'لا شيء في الخطة بعد.',
    footer: 'الأوقات بالتوقيت المحلي، وتوقيت قطر يسبق غرينتش بثلاث ساعات. أُعدّت بتطبيق رفيق الزائر.',
    ended: 'انتهى هذا الرابط',
    askAgain: 'اطلب رابطًا جديدًا ممن أرسله إليك.',
  },
};
const LOCALES = { en: 'en-GB', ar: 'ar-QA-u-nu-latn' };

function wordsFor(trip, language) {
  const words = WORDS[language];
  const locale = LOCALES[language];
  const dates = (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
  const fullDay = dates('full');
  const inUnit = (unit, count) => count > 0 && count.toLocaleString(locale, { style: 'unit', unit });
  const named = (key) => (stay) => `${words[key]} ${inLanguage(stay, 'name', language)}`;
  function flight({ number, from_airport: from, to_airport: to }, lands) {
    const parts = [number, from && to && `${from} → ${to}`].filter(Boolean).join(' · ');
    return [words[lands ? 'lands' : 'flight'], parts].filter(Boolean).join(': ');
  }
  return {
    ...words,
    language,
    heading: `${trip.name ?? words.trip}: ${dates('long').formatRange(new Date(trip.start_date), new Date(trip.end_date))}`,
    day: (day) => fullDay.format(new Date(day)),
    stay: (minutes) =>
      [inUnit('hour', Math.floor(minutes / 60)), inUnit('minute', minutes % 60)].filter(Boolean).join(' '),
    flight,
    stayAt: named('stayAt'),
    checkIn: named('checkIn'),
    checkOut: named('checkOut'),
  };
}

/** The arguments of `planAsPage` and `planAsCalendar`, or nothing for a link that has ended. */
async function planBehind(kind, code, language) {
  const link = await findLink(kind, code);
  if (!link) return undefined;
  const rowsOf = (collection, where) => COLLECTIONS[collection].model.findAll({ where, raw: true });
  const [[trip], items, flights, stays, maker] = await Promise.all([
    rowsOf('trips', { id: link.trip_id }),
    ...['plan-items', 'flights', 'stays'].map((collection) => rowsOf(collection, { trip_id: link.trip_id })),
    User.findByPk(link.user_id),
  ]);
  if (!trip || !maker) return undefined;
  const places = await Place.findAll({ where: { id: items.flatMap((item) => item.place_id ?? []) }, raw: true });
  const plan = withoutReferences({ trip, items, flights, stays });
  return [plan, new Map(places.map((place) => [place.id, place])), wordsFor(plan.trip, language ?? maker.language)];
}

/** `{found, html}`, in `language` or else that of the link's maker. */
export async function publishedPage(code, language) {
  const plan = await planBehind('page', code, language);
  if (plan) return { found: true, html: planAsPage(...plan) };
  const { ended, askAgain } = WORDS[language ?? 'en'];
  return { found: false, html: noticeAsPage({ language: language ?? 'en', heading: ended, text: askAgain }) };
}

export async function publishedCalendar(code, language) {
  const plan = await planBehind('calendar', code, language);
  if (!plan) throw notFound('calendar');
  return planAsCalendar(...plan, new Date());
}
