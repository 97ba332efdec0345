import { coordinatesOf, isInQatar } from '../common/geo.js';

const PLACEHOLDER = /\{(\w+)\}/g;
// A template is opened on visitors' phones, so it may name an app or a site and nothing that runs, reads or dials.
const UNSAFE_SCHEME = /^(\w*script|data|blob|file|filesystem|content|intent|about|view-source|jar|tel|telprompt|sms)$/i;
// iOS escapes a link that holds one of these all over again, so that a name's `%20` reaches the provider as `%2520`.
const NOT_IN_A_URL = /[^\w.~:/?#@!$&'()*+,;=%-]+/g;
const PICKUP_MAX_AGE_MS = 5 * 60_000;

export function isAppLink(template) {
  const [, scheme] = /^([a-z][a-z\d+.-]*):\/\/\S*$/i.exec(template) ?? [];
  return Boolean(scheme) && !UNSAFE_SCHEME.test(scheme);
}

/** One end of a ride, `{lat, lng, name}`, or null unless both coordinates are real. */
export const rideEnd = (lat, lng, name) =>
  Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat, lng, name }
    : null;

/** What to call an end. Uber ignores a drop-off that has no name. */
export const endName = (end) => end.name || coordinatesOf(end);

/** A rough or old position would send the driver to the wrong spot, so the provider's app is left to find its own. */
export const isGoodPickup = (fix, at) =>
  Boolean(fix) && !fix.approximate && isInQatar(fix) && at.getTime() - fix.at <= PICKUP_MAX_AGE_MS;

const valuesOf = (role, end) =>
  end ? { [`${role}_lat`]: end.lat, [`${role}_lng`]: end.lng, [`${role}_name`]: endName(end) } : {};

/** A provider's deep link for a ride, without the parameters that have no value; null when it has none to open. */
export function rideLink({ deep_link_template: template }, { pickup, dropoff }) {
  if (!isAppLink(template)) return null;

  const values = new Map(Object.entries({ ...valuesOf('pickup', pickup), ...valuesOf('dropoff', dropoff) }));
  const canFill = (text) => (text.match(PLACEHOLDER) ?? []).every((slot) => values.has(slot.slice(1, -1)));
  const fill = (text) =>
    text
      .replace(PLACEHOLDER, (_, name) => encodeURIComponent(values.get(name)))
      .replace(NOT_IN_A_URL, (run) => encodeURI(run));

  const [address, ...rest] = template.split('?');
  if (!canFill(address)) return address.slice(0, address.lastIndexOf('/', address.indexOf('{')) + 1);
  const query = rest.join('?').split('&').filter(canFill).map(fill).join('&');
  return query ? `${fill(address)}?${query}` : fill(address);
}

export const takesDropoff = ({ deep_link_template: template }) => Boolean(template?.includes('{dropoff_'));

/** `system` is 'ios', 'android' or anything else. */
export const storeLink = (provider, system) => provider[`store_url_${system}`] || provider.store_url;

export const inOrder = (providers) => [...providers].sort((a, b) => (a.order ?? 0) - (b.order ?? 0));
