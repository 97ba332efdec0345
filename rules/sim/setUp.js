// What a phone can take, and the settings that it may need.

/** The standard code that shows a phone's identifiers. */
export const IDENTIFIERS_CODE = '*#06#';

export const PHONE_CHECK_SOURCE = { source: 'help.gigs.com', checked_on: '2026-04-03' };

/** Only those that a source confirms. */
export const ACCESS_POINTS = [
  {
    operator: 'Vodafone',
    apn: 'web.vodafone.com.qa',
    source: 'GNOME mobile-broadband-provider-info',
    checked_on: '2023-04-16',
  },
];

/** From answers of 'yes', 'no' or none: 'locked', 'either', 'card', or null until enough is known. */
export function whatPhoneTakes({ eid, locked }) {
  if (locked === 'yes') return 'locked';
  if (locked !== 'no' || !eid) return null;
  return eid === 'yes' ? 'either' : 'card';
}
