import { CENTRAL_DOHA, distanceKm, isInQatar } from '../common/geo.js';
import { compareText, inLanguage } from '../common/text.js';
import { openState } from '../places/hours.js';
import { EMERGENCY_CARE } from '../places/sections.js';
import { SERVICE_KINDS } from './numbers.js';
import { isListed } from './position.js';

const DEPARTMENTS = 3;
const PHARMACIES = 2;

/** The nearest few, and always the nearest that takes adults and the nearest that takes children. */
function forAllAges(departments) {
  const taking = (age) => departments.find(({ place }) => ['all', age].includes(place.emergency_care));
  const shown = new Set([...departments.slice(0, DEPARTMENTS), taking('adults'), taking('children')]);
  return departments.filter((entry) => shown.has(entry));
}

/** The nearest that never shut, or with none of those the nearest; and always the nearest that is known to be open. */
function pharmaciesToTry(pharmacies, at) {
  const allNight = pharmacies.filter(({ place }) => place.open_24_7);
  const open = pharmacies.find(({ place }) => openState(place, at) === 'open');
  return [...new Set([...(allNight.length ? allNight : pharmacies).slice(0, PHARMACIES), open])].filter(Boolean);
}

/**
 * `{measured, departments, pharmacies, stations}`, each list of `{place, km}`, nearest first and however far. A station
 * also has its service's `kind`. With no fix in Qatar, `measured` is false: the places are those nearest central Doha,
 * in order of name in `language`, and have no `km`.
 */
export function nearestHelp({ places, services, fix, at, language }) {
  const measured = Boolean(fix) && isInQatar(fix);
  const from = measured ? fix : CENTRAL_DOHA;
  const health = places.filter((place) => place?.section === 'health' && isListed(place));

  const nearest = (fits) =>
    health
      .filter(fits)
      .map((place) => ({ place, km: distanceKm(from, place) }))
      .sort((a, b) => a.km - b.km);

  function station(kind) {
    const named = new Set(services.find((service) => service?.kind === kind)?.station_place_ids);
    const [first] = nearest((place) => place.subcategory === `${kind}_station` || named.has(place.id));
    return first ? [{ ...first, kind }] : [];
  }

  const nameOf = ({ place }) => inLanguage(place, 'name', language).toLowerCase();
  const shown = (entries) =>
    measured
      ? entries.sort((a, b) => a.km - b.km)
      : entries.map(({ km: _, ...entry }) => entry).sort((a, b) => compareText(nameOf(a), nameOf(b)));

  const isDepartment = (place) =>
    place.subcategory === 'hospital' &&
    EMERGENCY_CARE.includes(place.emergency_care) &&
    openState(place, at) !== 'closed';

  return {
    measured,
    departments: shown(forAllAges(nearest(isDepartment))),
    pharmacies: shown(
      pharmaciesToTry(
        nearest((place) => place.subcategory === 'pharmacy'),
        at,
      ),
    ),
    stations: shown(SERVICE_KINDS.flatMap(station)),
  };
}
