import { isWebAddress } from '../common/fields.js';

const onWeb = (url) => (isWebAddress(url) ? url : null);

/** `{booking, website}`, each an http or https address or null. A place to stay is booked on its website if need be. */
export function placeLinks(place) {
  const website = onWeb(place.url);
  return { website, booking: onWeb(place.booking_url) ?? (place.section === 'stay' ? website : null) };
}

/** The site that an address really leads to, whatever is written before an `@`. */
export const hostOf = (url) => /^[a-z]+:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]*)/i.exec(url)?.[1] ?? '';
