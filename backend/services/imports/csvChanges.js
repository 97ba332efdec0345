import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { impliedChanges } from '#rules/content/implied.js';
import { CONTENT_SCHEMAS, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { fieldChecker, sectionOf } from './columns.js';
import { IDENTITY, matchRows } from './csvMatch.js';
import { cellText, readRows } from './csvRows.js';

/** What a place's cells mean for its other fields. `values` are the cells that differ from what was exported. */
function implied({ cells, read }, values, base) {
  const section = sectionOf(read.subcategory?.value);
  const newHours = cells.hours && (read.hours.allDay || !isDeepStrictEqual(read.hours.value, base.hours));
  const setsFlag = 'hours' in values && (newHours || !('open_24_7' in cells));
  return {
    ...(section && !cells.section && { section }),
    ...(setsFlag && { open_24_7: Boolean(read.hours.allDay) }),
  };
}

const requiredFields = (collection) =>
  Object.entries(CONTENT_SCHEMAS[collection].fields)
    .filter(([, field]) => !field.spec.optional)
    .map(([name]) => name);

/** The columns that a new record cannot do without. With no `data_gb`, every offer would pass for unlimited. */
const neededColumns = (collection) =>
  [...requiredFields(collection), ...(collection === 'sim-offers' ? ['data_gb'] : [])].filter(
    (name) => name !== 'section',
  );

function recordMaker({ collection, columns, blank, photos, problems, notes }) {
  const checkFields = fieldChecker(collection);
  const required = requiredFields(collection);

  return (source) => {
    const { row, cells, read, held } = source;
    const faults = {};
    const values = {};
    for (const [name, text] of Object.entries(cells)) {
      // A cell that still says what was exported leaves its field exactly as it is.
      if (held && (name === 'id' || (text && text === cellText(columns[name].print(held[name], held))))) continue;
      if (read[name].error) faults[name] = read[name].error;
      else values[name] = read[name].value;
    }
    const base = held ?? { ...blank, id: null };
    const differing = () => Object.keys(values).filter((name) => !isDeepStrictEqual(values[name], base[name]));
    if (values.open_24_7 && read.hours?.value) {
      // Hours that the place already has are those of a file that ended its 24/7, and is being imported again.
      if (isDeepStrictEqual(read.hours.value, base.hours)) {
        delete values.open_24_7;
        notes.add('hours_kept');
      } else faults.hours = 'hours_and_all_day';
    }
    if (collection === 'places') Object.assign(values, implied(source, values, base));
    Object.assign(values, impliedChanges(collection, { ...base, ...values }, differing()));
    const changed = differing();
    const names = held ? changed : [...new Set([...required, ...changed])];
    const { value, fields = {} } = names.length ? checkFields({ ...base, ...values }, names) : {};

    // One cause gives one error: a position is faulted once, and a section that was only implied not at all.
    const unread = 'lat' in faults || 'lng' in faults ? ['lat', 'lng'] : [];
    for (const [path, code] of Object.entries(fields)) {
      const [name] = path.split(/[[.]/);
      if (!unread.includes(name)) faults[name] ??= code;
    }
    if (faults.lat && faults.lat === faults.lng && !unread.length && faults.lat !== 'required') delete faults.lng;
    if (faults.subcategory && !cells.section) delete faults.section;
    if (value?.photos?.some((path) => !photos.has(path))) faults.photos = 'bad_photo';
    for (const [column, code] of Object.entries(faults)) problems.add(code, { row, column, value: cells[column] });
    if (Object.keys(faults).length) return undefined;
    return { row, held, record: { ...base, ...value, id: base.id ?? value.id ?? randomUUID() } };
  };
}

function requireUnique(field, entries, held, problems) {
  const owners = new Map(held.map((record) => [record[field], record.id]));
  for (const { row, record } of entries) {
    if (!owners.has(record[field])) owners.set(record[field], record.id);
    else if (owners.get(record[field]) !== record.id)
      problems.add('already_used', { row, column: field, value: record[field] });
  }
}

/** `{entries}`, each `{row, held, record}`: what a row's record is now, if it exists, and what it would be. */
export async function csvChanges(text, context) {
  const { collection, held, problems, notes } = context;
  const { header, rows } = await readRows(text, context);
  const [naming] = IDENTITY[collection].exact;
  if (!header.names.includes('id') && !header.names.includes(naming))
    problems.fail('missing_column', { row: header.row, column: naming, value: header.names.join() });
  matchRows(collection, rows, header.names, held);

  const makeRecord = recordMaker(context);
  const needed = neededColumns(collection);
  const entries = [];
  for (const source of rows) {
    const where = { row: source.row, column: naming, value: source.cells[naming] };
    const lacking = !source.held && !source.repeats && needed.find((name) => !(name in source.cells));
    if (source.doubtful) problems.add('several_matches', where);
    else if (lacking)
      problems.add(header.names.includes(lacking) ? 'row_cut_short' : 'new_needs_column', {
        ...where,
        column: lacking,
      });
    else if (!source.repeats || !(source.cells.id || source.read[naming]?.value)) entries.push(makeRecord(source));
    else if (isDeepStrictEqual(source.cells, source.repeats.cells)) notes.add('repeated_rows');
    else problems.add('repeated_row', where);
  }
  if (UNIQUE_FIELDS[collection]) requireUnique(UNIQUE_FIELDS[collection], entries.filter(Boolean), held, problems);
  problems.stopIfAny();
  return { entries };
}
