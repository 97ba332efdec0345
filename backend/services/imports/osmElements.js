import { isInQatar } from '#rules/common/geo.js';
import { readPhone } from '#rules/common/phone.js';
import { parseHours } from '#rules/content/hoursText.js';
import { IMPORT_ROWS } from '#rules/content/imports.js';
import { overLimit } from '#backend/utils/fileProblems.js';
import { fieldChecker, sectionOf } from './columns.js';
import { isPrivateHome } from './osmHomes.js';
import { PLAIN_NAMES, subcategoryOf } from './osmKinds.js';

const UNKNOWN_HOURS = { open_24_7: false, hours: null };
const CHECKED = ['name_en', 'name_ar', 'description', 'description_ar', 'phone', 'url', 'hours'];

function elementsIn(text, problems) {
  let extract;
  try {
    extract = JSON.parse(text);
  } catch {
    problems.fail('bad_json');
  }
  const { elements, remark } = extract;
  if (!Array.isArray(elements)) problems.fail('not_overpass');
  if (typeof remark === 'string' && /error/i.test(remark)) problems.fail('incomplete_extract', { value: remark });
  if (elements.length === 0) problems.fail('no_rows');
  return elements;
}

const tagsOf = (element) =>
  Object.fromEntries(
    Object.entries(element?.tags ?? {})
      .filter(([, value]) => typeof value === 'string' && value.trim())
      .map(([key, value]) => [key, value.trim()]),
  );

function positionOf({ lat, lon, center, bounds }) {
  const middle = (...ends) => (ends.every(Number.isFinite) ? Number(((ends[0] + ends[1]) / 2).toFixed(7)) : undefined);
  const point = {
    lat: lat ?? center?.lat ?? middle(bounds?.minlat, bounds?.maxlat),
    lng: lon ?? center?.lon ?? middle(bounds?.minlon, bounds?.maxlon),
  };
  return Object.values(point).every(Number.isFinite) && isInQatar(point) ? point : undefined;
}

/** `name` is in either script, or in both. */
function namesOf(tags, subcategory) {
  const isArabic = (name) => /\p{Script=Arabic}/u.test(name) && !/[a-z]/i.test(name);
  const local = tags.name;
  const name_ar = tags['name:ar'] ?? (local && isArabic(local) ? local : null);
  const name_en = tags['name:en'] ?? local ?? name_ar ?? tags['brand:en'] ?? tags.brand;
  if (name_en || !PLAIN_NAMES[subcategory]) return { name_en: name_en ?? null, name_ar };
  const [english, arabic] = PLAIN_NAMES[subcategory];
  const withOperator = (plain) => (tags.operator ? `${tags.operator} ${plain}` : plain);
  return { name_en: withOperator(english), name_ar: withOperator(arabic) };
}

const firstOf = (...values) => values.find(Boolean)?.split(';')[0].trim() || null;

/** The first number of `4400 0001 / 4400 0002` that rings, or else the text, for the schema to refuse. */
const firstPhone = (text) =>
  text
    ?.split(/[;,/،]/)
    .map((part) => readPhone(part, 'QA'))
    .find(Boolean) ??
  text ??
  null;

const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const AMONG_DAYS = new RegExp(`(?<=${DAY}) ?, ?PH\\b|\\bPH ?, ?(?=${DAY})`, 'g');
const OWN_RULE = new RegExp(`(^|[;,]) ?PH\\b.*?(?=;|, ?${DAY}|$)`, 'g');

/** The ordinary week of `Mo-Fr 09:00-17:00; PH off`. A place holds no public holidays, which move from year to year. */
const withoutHolidays = (text) =>
  text
    .replace(AMONG_DAYS, '')
    .replace(OWN_RULE, '')
    .replace(/^[;, ]+/, '');

const withScheme = (url) => url?.replace(/^(?=[\w-]+\.\w)/, 'https://') ?? null;

/** The places of an Overpass answer, each `{element, said}`: `node/1`, and the fields that OpenStreetMap gives. */
export function readElements(text, { problems, notes }) {
  const checkFields = fieldChecker('places');
  const places = new Map();

  function usable(said) {
    const { value, fields } = checkFields(
      said,
      CHECKED.filter((name) => name === 'name_en' || said[name]),
    );
    if (value) return { ...said, ...value };
    if (fields.name_en) return void notes.add('unnamed');
    for (const name of Object.keys(fields)) notes.add(name === 'hours' ? 'unknown_hours' : 'dropped_values');
    return usable({ ...said, ...Object.fromEntries(Object.keys(fields).map((name) => [name, null])) });
  }

  function placeOf(element, tags) {
    const subcategory = subcategoryOf(tags);
    if (!subcategory || ['private', 'no'].includes(tags.access) || tags.disused === 'yes')
      return void notes.add('other_kind');
    if (isPrivateHome(tags)) return void notes.add('private_home');
    const position = positionOf(element);
    if (!position) return void notes.add('no_position');
    const { opening_hours: mapped = '' } = tags;
    const week = withoutHolidays(mapped);
    const hours = parseHours(week);
    const said = usable({
      section: sectionOf(subcategory),
      subcategory,
      ...namesOf(tags, subcategory),
      description: tags['description:en'] ?? tags.description ?? null,
      description_ar: tags['description:ar'] ?? null,
      ...position,
      phone: firstPhone(tags.phone ?? tags['contact:phone']),
      url: withScheme(firstOf(tags.website, tags['contact:website'])),
      ...(hours ?? UNKNOWN_HOURS),
    });
    if (said && !hours) notes.add('unknown_hours');
    else if (said && week !== mapped) notes.add('holiday_hours');
    return said;
  }

  for (const element of elementsIn(text, problems)) {
    const tags = tagsOf(element);
    // The bare corners of buildings, which `>;` adds to an answer.
    if (Object.keys(tags).length === 0) continue;
    if (!['node', 'way', 'relation'].includes(element.type) || !Number.isSafeInteger(element.id))
      problems.fail('not_overpass');
    const name = `${element.type}/${element.id}`;
    const said = !places.has(name) && placeOf(element, tags);
    if (said) places.set(name, { element: name, said });
    if (places.size > IMPORT_ROWS) throw overLimit(`${IMPORT_ROWS} places`);
  }
  if (places.size === 0 && notes.list().length === 0) problems.fail('no_rows');
  return [...places.values()];
}
