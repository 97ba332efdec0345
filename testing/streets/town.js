// A made-up town where Doha is, so that the starter places lie on its streets. It is a grid with a street every
// hundredth of a degree, about a kilometre, from 25.20 to 25.40 north and from 51.42 to 51.62 east. A bay cuts in from
// the east between 25.29 and 25.32, as far as 51.52.
import { draftPack } from '#backend/services/streets/build.js';
import { loadStreets } from '#rules/streets/load.js';
import { createExtract } from './extract.js';

export const TOWN = {
  /** Across the bay from each other: 3.3 km in a straight line, and 7.4 km by road. */
  southShore: { lat: 25.29, lng: 51.54 },
  northShore: { lat: 25.32, lng: 51.54 },
  /** On Street 8, in Old Town. */
  centre: { lat: 25.28, lng: 51.525 },
  /** Street 5 runs only eastwards. */
  oneWayStart: { lat: 25.25, lng: 51.452 },
  oneWayEnd: { lat: 25.25, lng: 51.458 },
  /** The ends of the motorway, which cuts across the grid. */
  motorwayStart: { lat: 25.2, lng: 51.42 },
  motorwayEnd: { lat: 25.4, lng: 51.5 },
  /** Far from any road. */
  desert: { lat: 24.63, lng: 51.3 },
};

const SIZE = 20;
const at = (row, column) => [25.2 + row / 100, 51.42 + column / 100];
const upTo = (last, first = 0) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const named = (english, arabic) => ({ 'name:en': english, 'name:ar': arabic });

export function townExtract() {
  const made = createExtract();
  const { way, node } = made;
  for (const line of upTo(SIZE)) {
    const highway = line % 4 ? 'tertiary' : 'primary';
    const oneway = line === 5 ? 'yes' : 'no';
    const columns = upTo(line === 10 || line === 11 ? 10 : SIZE);
    way(
      { highway, oneway, ...named(`Street ${line}`, `شارع ${line}`) },
      columns.map((column) => at(line, column)),
    );
    for (const rows of line > 10 ? [upTo(9), upTo(SIZE, 12)] : [upTo(SIZE)])
      way(
        { highway, ...named(`Avenue ${line}`, `جادة ${line}`) },
        rows.map((row) => at(row, line)),
      );
  }
  const ends = [at(0, 0), at(SIZE, 8)];
  for (const points of [ends, [...ends].reverse()])
    way({ highway: 'motorway', ...named('Cross Motorway', 'الطريق السريع') }, points);
  way({ railway: 'subway', ...named('Town Line', 'خط المدينة') }, [at(1, 9.5), at(19, 9.5)]);
  way({ leisure: 'park' }, [at(6.1, 8.1), at(6.1, 8.9), at(6.9, 8.9), at(6.9, 8.1), at(6.1, 8.1)]);
  way({ natural: 'water' }, [at(3.1, 3.1), at(3.1, 3.9), at(3.9, 3.9), at(3.1, 3.1)]);
  const shore = [at(0, 20.5), at(9.3, 20.5), at(9.3, 10.5), at(11.7, 10.5), at(11.7, 20.5), at(SIZE, 20.5)];
  way({ natural: 'coastline' }, [at(-1, 20), ...shore, at(21, 20)]);
  node({ place: 'city', ...named('Test Town', 'مدينة الاختبار') }, at(10.5, 5.5));
  node({ place: 'suburb', ...named('Old Town', 'البلدة القديمة') }, at(8.5, 10.5));
  node({ place: 'suburb', ...named('North Shore', 'الشاطئ الشمالي') }, at(12.5, 11.5));
  return made;
}

export const packOf = ({ extract }) => draftPack(extract).finish();

let pack;
export const townPack = () => (pack ??= packOf(townExtract()));
export const townStreets = () => loadStreets(townPack());
