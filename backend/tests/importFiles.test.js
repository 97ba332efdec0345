import fs from 'node:fs';
import fc from 'fast-check';
import { IMPORT_ROWS, IMPORT_TABLES } from '#rules/content/imports.js';
import { blankRecord, CONTENT_SCHEMAS } from '#rules/content/schemas.js';
import { openState } from '#rules/places/hours.js';
import { STARTER } from '#rules/starter/index.js';
import { columnsOf } from '../services/imports/columns.js';
import { PROBLEMS } from '../services/imports/messages.js';
import { OSM_KINDS } from '../services/imports/osmKinds.js';
import { recordChanges } from '../services/imports/recordChanges.js';
import { FileRefused } from '../utils/fileProblems.js';

const at = new Date('2027-01-11T09:00:00Z');
const changesOf = (section, file, more) =>
  recordChanges({ collection: section, bytes: Buffer.from(file), held: [], at, ...more });
const withoutIds = ({ records }) => records.map(({ id: _, ...record }) => JSON.stringify(record)).sort();
const errorsOf = (...args) => changesOf(...args).catch(({ refusal }) => refusal.errors);
const starter = (section) => STARTER[section]().map((item) => ({ ...blankRecord(section, at), ...item, version: 1 }));

describe('CSV', () => {
  const HEADER = 'name_en,name_ar,subcategory,lat,lng,phone,hours,checked_on';
  const CLEAN = `${HEADER}\nOwl,البومة,fast_food,25.285,51.5,+97440000000,Sa-Th 09:00-22:00; Fr off,2026-10-22\n`;

  test.each(
    Object.entries({
      'a byte-order mark': `\ufeff${CLEAN}`,
      'a title and empty rows': `Our places,,,\r\n,,,\r\n${CLEAN.replaceAll('\n', '\r\n,,,\r\n\r\n')}`,
      'another case and other headings': CLEAN.replace(
        HEADER,
        'Name,NAME AR,Type,Latitude,Longitude,Phone,Hours,checkedOn',
      ),
      'semicolons and decimal commas': `${HEADER.replaceAll(',', ';')}\nOwl;البومة;Fast food;25,285;51,5;97440000000;"Sa-Th 09:00-22:00; Fr off";22.10.2026`,
      tabs: CLEAN.replaceAll(',', '\t'),
      'UTF-16, as Excel saves Unicode text': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      'spaces around quoted cells': CLEAN.replace('Owl,البومة', '"Owl" , "البومة" '),
      'a phone as it is printed': CLEAN.replace('+97440000000', '+974 (0) 4000 0000'),
      exponents: CLEAN.replace('25.285', '2.5285E+01'),
      'a repeated row': CLEAN + CLEAN.split('\n')[1],
      'an American date': CLEAN.replace('2026-10-22', '10/22/2026 0:00'),
      'a spelt date': CLEAN.replace('2026-10-22', '22-Oct-26'),
    }),
  )('with %s gives the records of a clean file', async (_, file) => {
    const clean = await changesOf('places', CLEAN);
    expect(clean.records).toMatchObject([{ section: 'eat', name_ar: 'البومة', lat: 25.285, checked_on: '2026-10-22' }]);
    expect(withoutIds(await changesOf('places', file))).toEqual(withoutIds(clean));
  });

  test.each([
    ['not_utf8', undefined, Buffer.from('name_en\nCafé', 'latin1')],
    ['not_utf8', undefined, Buffer.from('name_en\nCafe', 'utf16le')],
    ['lost_letters', 'name_ar', CLEAN.replace('البومة', '??????')],
    ['unclear_date', 'checked_on', CLEAN.replace('2026-10-22', '03/04/2026')],
    ['bad_phone', 'phone', CLEAN.replace('+97440000000', '9.744E+10')],
    ['bad_phone', 'phone', CLEAN.replace('+97440000000', '4400 0001-3')],
    ['in_future', 'checked_on', CLEAN.replace('2026-10-22', '2027-01-12')],
    ['hours_and_all_day', 'hours', 'name,type,lat,lng,open_24_7,hours\nOwl,cafe,25.3,51.5,yes,09:00-17:00'],
    ['bad_hours', 'hours', CLEAN.replace('Fr off', 'PH off')],
    ['not_a_choice', 'subcategory', CLEAN.replace('fast_food', 'diner')],
    ['outside_qatar', 'lat', CLEAN.replace('25.285', '48.1')],
    ['bad_number', 'lat', CLEAN.replace('25.285', 'north')],
    ['extra_cells', undefined, CLEAN.replace('Owl', 'Owl, The')],
    ['bad_csv', undefined, CLEAN.replace('Owl', '"Owl')],
    ['repeated_row', 'name_en', CLEAN + CLEAN.split('\n')[1].replace('Fr off', 'Th off')],
    ['bad_photo', 'photos', `name,type,lat,lng,photos\nOwl,cafe,25.3,51.5,/api/photos/${STARTER.places()[0].id}`],
    ['no_header', undefined, 'Owl,cafe'],
    ['no_rows', undefined, HEADER],
    ['not_csv', undefined, '<?xml version="1.0"?><osm/>'],
    ['bad_json', undefined, '{"elements": ['],
    ['incomplete_extract', undefined, '{"elements": [], "remark": "runtime error: Query timed out"}'],
  ])('is refused as %s', async (code, column, file) => {
    expect((await errorsOf('places', file)).map((error) => [error.code, error.column])).toEqual([[code, column]]);
  });

  test('a new offer needs its data, a price that could be thousands is a question, and a country has one embassy', async () => {
    const offers = 'operator;kind;data_gb;validity_days;price_qar\nTestel;eSIM;5;7;1,250';
    expect(await errorsOf('sim-offers', offers.replace('data_gb', 'gigs'))).toMatchObject([
      { code: 'new_needs_column', column: 'data_gb' },
    ]);
    expect(await errorsOf('sim-offers', offers)).toMatchObject([{ row: 2, code: 'unclear_number' }]);
    const held = starter('embassies');
    expect(await errorsOf('embassies', `id,country\n${held[0].id},${held[1].country}`, { held })).toMatchObject([
      { code: 'already_used' },
    ]);
  });

  test('without ids, branches stay apart, a nudged place is the same, and a doubtful row is refused', async () => {
    const file = (...lats) => ['name,type,lat,lng', ...lats.map((lat) => `ATM,atm,${lat},51.5`)].join('\n');
    const { records: held } = await changesOf('places', file(25.3, 25.3001));
    expect((await changesOf('places', file(25.3002, 25.3, 25.4), { held })).report).toMatchObject({
      added: 1,
      changed: 1,
      unchanged: 1,
    });
    expect(await errorsOf('places', 'name,phone\nATM,123', { held })).toMatchObject([{ code: 'several_matches' }]);
  });

  test('a blank cell clears its field, and a missing column leaves it alone', async () => {
    const { records: held } = await changesOf('places', CLEAN);
    const { records } = await changesOf('places', 'name,phone,hours\nowl,,24/7', { held });
    expect(records).toEqual([{ ...held[0], name_en: 'owl', phone: null, hours: null, open_24_7: true, version: 2 }]);
  });

  test('unlimited data is written out, never an empty cell or a row cut short', async () => {
    const offers = (end) => `operator,kind,validity_days,price_qar,data_gb\nTestel,sim,7,50${end}`;
    expect(await errorsOf('sim-offers', offers(','))).toMatchObject([{ code: 'data_needed', column: 'data_gb' }]);
    expect(await errorsOf('sim-offers', offers(''))).toMatchObject([{ code: 'row_cut_short', column: 'data_gb' }]);
    expect((await changesOf('sim-offers', offers(',Unlimited'))).records).toMatchObject([{ data_gb: null }]);
  });

  test('hours end 24/7, and a hospital that becomes a pharmacy has no emergency care', async () => {
    const file = (cells) => `name,lat,lng,id,type,emergency_care,open_24_7,hours\nOwl,25.3,51.5,${cells}`;
    const { records: held } = await changesOf('places', file(',hospital,all,yes,'));
    const { records } = await changesOf('places', file(`${held[0].id},pharmacy,all,yes,Mo 09:00-17:00`), { held });
    expect(records).toMatchObject([{ open_24_7: false, hours: { mon: ['09:00', '17:00'] }, emergency_care: null }]);

    const again = await changesOf('places', file(`${held[0].id},pharmacy,all,yes,Mo 09:00-17:00`), { held: records });
    expect(again.report).toMatchObject({ changed: 0, unchanged: 1, warnings: [{ code: 'hours_kept' }] });
  });

  test('special hours interrupt a 24/7 place, and their file imports twice', async () => {
    const file = 'name,type,lat,lng,open_24_7,special_hours\nOwl,cafe,25.3,51.5,yes,2027-02-08..2027-03-08 18:00-02:00';
    const { records } = await changesOf('places', file);
    const noonOn = (date) => openState(records[0], new Date(`${date}T09:00:00Z`));
    expect(['2027-02-07', '2027-02-10', '2027-03-10'].map(noonOn)).toEqual(['open', 'closed', 'open']);
    expect((await changesOf('places', file, { held: records })).report).toMatchObject({ changed: 0, unchanged: 1 });
  });

  test('a stray quotation mark that swallows rows is remarked on, and a description of two lines is not', async () => {
    const file = (...cells) =>
      ['name,type,lat,lng,description', ...cells.map((cell, n) => `N${n},cafe,25.3,51.5,${cell}`)].join('\n');
    const { report } = await changesOf('places', file('"Small,\nquiet"', '"Open', 'late', 'pipes 12"'));
    expect(report).toMatchObject({ added: 2, warnings: [{ code: 'rows_in_cell', value: '3' }] });
  });

  test('too many rows are refused', async () => {
    const file = `country\n${'x\n'.repeat(IMPORT_ROWS + 1)}`;
    await expect(changesOf('embassies', file)).rejects.toMatchObject({ refusal: { limit: '200000 rows' } });
  });
});

describe('OpenStreetMap', () => {
  const extract = (...elements) => JSON.stringify({ elements });
  const node = (id, tags, { lat, lng } = { lat: 25.9, lng: 51.3 }) => ({ type: 'node', id, lat, lon: lng, tags });
  const way = (id, tags, { lat, lng }) => ({ type: 'way', id, center: { lat, lon: lng }, tags });
  const counts = ({ report }) => Object.fromEntries(report.warnings.map(({ code, count }) => [code, count]));
  const held = starter('places');
  const place = (name) => held.find(({ name_en }) => name_en === name);
  const near = (name, degrees) => ({ lat: place(name).lat + degrees, lng: place(name).lng });

  test('elements are sorted into sections, and what cannot be used is counted', async () => {
    const found = await changesOf(
      'places',
      extract(
        node(1, { amenity: 'pharmacy', name: 'صيدلية', opening_hours: '24/7', phone: '4000 0000;4000 0001' }),
        node(2, { tourism: 'hotel', stars: '5', name: 'Grand', opening_hours: 'sunrise-sunset', website: 'a.test' }),
        node(3, { amenity: 'atm', operator: 'Testbank', phone: 'ask' }),
        node(4, { amenity: 'cafe' }),
        node(5, { amenity: 'bench' }),
        node(6, { amenity: 'cafe', name: 'Abroad' }, { lat: 26.2, lng: 50.6 }),
      ),
    );
    expect(found.records.sort((a, b) => a.source.localeCompare(b.source))).toMatchObject([
      { section: 'health', name_ar: 'صيدلية', open_24_7: true, phone: '+97440000000', source: 'OpenStreetMap node/1' },
      { subcategory: 'luxury', hours: null, url: 'https://a.test' },
      { name_en: 'Testbank ATM', phone: null },
    ]);
    expect(counts(found)).toEqual({ unknown_hours: 1, dropped_values: 1, unnamed: 1, other_kind: 1, no_position: 1 });
  });

  test('private homes are left out, whatever they are tagged as', async () => {
    const homes = [
      { tourism: 'guest_house', name: 'Salem', phone: '40000000' },
      { tourism: 'attraction', amenity: 'pharmacy', name: 'My House' },
      { tourism: 'hotel', name: 'Salem room' },
      { tourism: 'artwork', name: 'بيت سالم' },
      { historic: 'castle', name: 'Salem family' },
    ];
    const open = [
      { tourism: 'guest_house', name: 'Dunes', website: 'dunes.test' },
      { tourism: 'hostel', name: 'Dunes Hostel' },
      { amenity: 'restaurant', name: 'Home Cooking' },
      { historic: 'castle', name: 'Old Fort' },
      { amenity: 'place_of_worship', religion: 'muslim', name: 'Small Mosque' },
    ];
    const found = await changesOf(
      'places',
      extract(...[...homes, ...open].map((tags, index) => node(index + 1, tags))),
    );
    expect(found.report.preview.added.map(({ name }) => name)).toEqual(open.map(({ name }) => name));
    expect(counts(found)).toEqual({ private_home: homes.length });
  });

  test('starter places are not doubled: gaps are filled, and a deleted one stays deleted', async () => {
    const file = extract(
      way(485014418, { amenity: 'police', name: 'Another name', phone: '40000000' }, near('Capital Police Station', 0)),
      way(
        1,
        { tourism: 'hotel', name: 'Sheraton Grand Doha Resort', phone: '40000000' },
        near('Sheraton Grand Doha', 0.002),
      ),
      way(2, { historic: 'fort', name: 'Barzan Towers' }, near('Barzan Towers', 0.01)),
      node(3, { historic: 'fort', name: 'Barzan Towers' }, near('Barzan Towers', 0.011)),
      node(4, { amenity: 'pharmacy', name: 'Boots' }, near('Boots, Villaggio Mall', 0.001)),
      node(5, { amenity: 'pharmacy', name: 'Other Pharmacy' }, near('Boots, Villaggio Mall', 0)),
    );
    const left = held.filter((record) => record !== place('Boots, Villaggio Mall'));
    const first = await changesOf('places', file, { held: left });
    const changes = first.report.preview.changed.map(({ name, changes }) => [
      name,
      changes.map(({ column }) => column),
    ]);
    expect(first.report.preview.added).toMatchObject([{ name: 'Other Pharmacy' }]);
    expect(Object.fromEntries(changes)).toEqual({
      'Capital Police Station': ['phone'],
      'Barzan Towers': ['lat', 'approximate'],
    });
    expect(counts(first)).toMatchObject({ deleted_before: 1, mapped_twice: 1 });

    const now = [...new Map([...left, ...first.records].map((record) => [record.id, record])).values()];
    expect(await changesOf('places', file, { held: now, links: first.links })).toMatchObject({
      records: [],
      links: [],
    });
  });

  test.each(['4000 0000, 4000 0001', '+974 4000 0000/4000 0001', 'ask;40000000'])('the phone of %s', async (phone) => {
    const { records } = await changesOf('places', extract(node(1, { amenity: 'atm', phone })));
    expect(records).toMatchObject([{ phone: '+97440000000' }]);
  });

  test.each([
    'Mo 09:00-17:00; PH off',
    'PH 10:00-12:00,13:00-14:00; Mo 09:00-17:00',
    'Mo,PH 09:00-17:00',
    'PH,Mo 09:00-17:00; Fr off, PH off',
  ])('the ordinary week of %s is kept', async (opening_hours) => {
    const found = await changesOf('places', extract(node(1, { amenity: 'atm', opening_hours })));
    expect(found.records[0].hours).toEqual({ mon: ['09:00', '17:00'] });
    expect(counts(found)).toEqual({ holiday_hours: 1 });
  });

  test('a name in another spelling is the same place, and its neighbour is not', async () => {
    const file = extract(
      node(1, { tourism: 'museum', name: 'Mushayrib Museum' }, near('Msheireb Museums', 0)),
      node(2, { historic: 'fort', name: 'Al Zubara Fort' }, near('Al Zubarah Fort', 0)),
      node(3, { amenity: 'fast_food', name: 'Saravana Bhavan' }, near('Saravanaa Bhavan', 0)),
      node(4, { tourism: 'museum', name: 'Company House' }, near('Msheireb Museums', 0.0002)),
      node(5, { historic: 'fort', name: 'Kalet Al Rakay' }, near('Al Rekayat Fort', 0)),
    );
    expect((await changesOf('places', file, { held })).report.preview.added).toMatchObject([{ name: 'Company House' }]);
  });

  test('a node that is redrawn as an outline is the same place', async () => {
    const tags = { amenity: 'cafe', name: 'Owl' };
    const { records, links } = await changesOf('places', extract(node(1, tags)));
    const redrawn = await changesOf('places', extract(way(7, tags, { lat: 25.9002, lng: 51.3 })), {
      held: records,
      links,
    });
    expect(redrawn.records).toMatchObject([{ id: records[0].id, lat: 25.9002 }]);
  });

  test('the query in the manual asks for exactly the kinds that are read', () => {
    const manual = fs.readFileSync(new URL('../../docs/importing.md', import.meta.url), 'utf8');
    const asked = [...manual.matchAll(/nwr\[(\w+)~"\^\((.+)\)\$"\]/g)].map(([, key, values]) => [
      key,
      values.split('|'),
    ]);
    expect(asked).toEqual(Object.entries(OSM_KINDS).map(([key, kinds]) => [key, Object.keys(kinds)]));
  });
});

describe('generated files give valid records that a second import leaves alone, or a named refusal', () => {
  const ODD = [
    '',
    ' ',
    '"',
    "'=1",
    '\0',
    'a\ud800',
    '__proto__',
    'constructor',
    '1e999',
    '-1',
    '1,250',
    '٢٥٫٣',
    '24/7',
    'yes',
    '2027-02-30',
    '1/2/3',
    'x'.repeat(5000),
    '2027-01-01..2026-01-01 off',
    '2027-01-01..2027-01-02 24/7',
    'Mo 25:00-99:00',
    '00:00-24:00',
  ];
  const odd = fc.oneof(fc.constantFrom(...ODD), fc.string({ unit: 'binary' }));
  const options = { seed: 9, numRuns: Number(process.env.FUZZ_RUNS ?? 150) };

  async function holds(section, file, held) {
    const first = await changesOf(section, file, { held }).catch((error) => error);
    if (first instanceof FileRefused)
      return first.refusal.errors.forEach(({ code }) => expect(PROBLEMS).toHaveProperty(code));
    if (first instanceof Error) throw first;
    for (const record of first.records) CONTENT_SCHEMAS[section].validateSync(record);
    expect(JSON.stringify([first.records, first.links])).not.toMatch(/(?<!\\)(\\\\)*\\u(0000|d[89a-f])/);
    const now = [...new Map([...held, ...first.records].map((record) => [record.id, record])).values()];
    expect(await changesOf(section, file, { held: now, links: first.links })).toMatchObject({ records: [], links: [] });
  }

  test.each(IMPORT_TABLES)('CSV of %s', (section) => {
    const records = starter(section).slice(0, 6);
    const columns = columnsOf(section);
    const names = Object.keys(columns);
    const row = fc
      .tuple(fc.constantFrom(...records), fc.dictionary(fc.constantFrom(...names), odd, { maxKeys: 1 }))
      .map(
        ([record, spoilt]) =>
          (name) =>
            spoilt[name] ?? columns[name].print(record[name]),
      );
    const table = fc
      .tuple(fc.subarray(names, { maxLength: 3 }), fc.array(row, { maxLength: 3 }))
      .map(([absent, rows]) =>
        [(name) => name, ...rows]
          .map((cell) =>
            names.filter((name) => !absent.includes(name)).map((name) => `"${cell(name).replaceAll('"', '""')}"`),
          )
          .join('\n'),
      );
    const file = fc.oneof(
      { weight: 6, arbitrary: table },
      fc.uint8Array(),
      fc.tuple(table, fc.nat(600), odd).map(([text, cut, end]) => text.slice(0, cut) + end),
    );
    return fc.assert(
      fc.asyncProperty(file, (bytes) => holds(section, bytes, records.slice(0, 3))),
      options,
    );
  });

  test('Overpass JSON', () => {
    const value = fc.oneof(odd, fc.jsonValue({ maxDepth: 1 }));
    const spoil = (...keys) => fc.dictionary(fc.constantFrom(...keys), value, { maxKeys: 1 });
    const element = fc
      .tuple(
        fc.record({
          type: fc.constantFrom('node', 'way'),
          id: fc.nat(4),
          lat: fc.constantFrom(25.3192, 25.3193),
          lon: fc.constant(51.5368),
        }),
        fc.record({ tourism: fc.constant('hotel'), name: fc.constantFrom('Sheraton', 'Sheraton Grand', 'Owl') }),
        spoil('name', 'name:ar', 'tourism', 'phone', 'website', 'opening_hours', 'description', 'stars'),
        spoil('lat', 'center', 'bounds', 'tags', 'id', 'other', 'another'),
      )
      .map(([base, tags, oddTags, oddParts]) => ({ ...base, tags: { ...tags, ...oddTags }, ...oddParts }));
    const file = fc
      .array(fc.oneof({ weight: 9, arbitrary: element }, value), { maxLength: 4 })
      .map((elements) => JSON.stringify({ elements }));
    return fc.assert(
      fc.asyncProperty(file, (bytes) => holds('places', bytes, starter('places').slice(0, 5))),
      options,
    );
  });
});
