// In a table of strings each entry is `[English, Arabic]`. An entry that takes a `count` holds its plural forms:
// `[{one, other}, {zero, one, two, few, many, other}]`. The Arabic is model-translated.
function inOneLanguage(table, index) {
  const strings = {};
  for (const [key, entry] of Object.entries(table)) {
    if (!Array.isArray(entry)) strings[key] = inOneLanguage(entry, index);
    else if (typeof entry[index] === 'string') strings[key] = entry[index];
    else for (const [form, text] of Object.entries(entry[index])) strings[`${key}_${form}`] = text;
  }
  return strings;
}

export const toResources = (table) => ({ en: inOneLanguage(table, 0), ar: inOneLanguage(table, 1) });

/** The six Arabic forms of a counted noun, each placed at the `…` of `phrase`. */
export function arabicPlural(one, two, few, many, other, phrase = '…') {
  const counted = (noun) => `{{count}} ${noun}`;
  const forms = { zero: counted(other), one, two, few: counted(few), many: counted(many), other: counted(other) };
  return Object.fromEntries(Object.entries(forms).map(([form, text]) => [form, phrase.replace('…', text)]));
}
