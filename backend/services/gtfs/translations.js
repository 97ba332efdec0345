const ARABIC = /[\u0621-\u064a]/;
const FIELDS = ['stop_name', 'route_short_name', 'route_long_name', 'trip_headsign', 'stop_headsign'];

/**
 * `translate(field, id, text)`, which gives `{en, ar}`. It reads translations by record or by value, and the older
 * layout that has only `trans_id`, `lang` and `translation`.
 */
export async function readTranslations(archive) {
  const known = new Map();
  await archive.eachRow('translations.txt', ['translation'], (row) => {
    const language = (row.raw('language') || row.raw('lang')).toLowerCase().split(/[-_]/)[0];
    const field = row.raw('field_name');
    if (!['en', 'ar'].includes(language) || (field && !FIELDS.includes(field))) return;
    const id = [row.raw('record_id'), row.raw('record_sub_id')].filter(Boolean).join(' ');
    const subject = id ? `id ${id}` : `text ${row.name('field_value', '') || row.name('trans_id', '')}`;
    known.set(`${language} ${field} ${subject}`, row.name('translation', ''));
  });

  return (field, id, text) => {
    if (!known.size || !text) return { en: text };
    const inLanguage = (language) =>
      known.get(`${language} ${field} id ${id}`) ||
      known.get(`${language} ${field} text ${text}`) ||
      known.get(`${language}  text ${text}`);
    const en = inLanguage('en');
    return { en: en || text, ar: inLanguage('ar') || (en && ARABIC.test(text) ? text : undefined) };
  };
}
