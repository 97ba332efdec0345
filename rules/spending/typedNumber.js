import { tidy } from '../common/text.js';

const UNREADABLE = { error: 'bad_number' };
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** In threes, or in India's twos before the last three, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([., '])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d\d)+,\d{3}$/;

/** The position of the decimal mark, or the length where there is none. A mark that repeats only groups. */
function decimalMarkAt(text) {
  if (text.includes('٫')) return text.indexOf('٫');
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return last >= 0 && text.indexOf(text[last]) === last ? last : text.length;
}

/**
 * Reads a number as people type it: `12,50`, `1,250.50`, `1.250,50`, `1 250`, `٣٫٦٤`. Returns one of
 *
 *   {value}            exact decimal text with every digit kept, or null for a blank
 *   {error, choices}   'ambiguous_number' and both readings, for `1,250`: the caller must ask
 *   {error}            'bad_number'
 *
 * `decimals` is how many the quantity can have. With fewer than three, `1.250` is as doubtful as `1,250`.
 */
export function readTypedNumber(typed, { decimals = Infinity } = {}) {
  const signed = tidy(String(typed ?? ''))
    .replace(/،/g, ',')
    .replace(/[٬’]/g, "'");
  if (!signed) return { value: null };
  const sign = /^[-−]/.test(signed) ? '-' : '';
  const text = signed.replace(/^[-−+]/, '');

  if (THOUSANDS_OR_FRACTION.test(text) && (text.includes(',') || decimals < 3)) {
    const choices = [text.replace(/\D/, ''), text.replace(',', '.').replace(/\.?0+$/, '')];
    return { error: 'ambiguous_number', choices: choices.map((choice) => sign + choice) };
  }

  const mark = decimalMarkAt(text);
  const [whole, fraction] = [text.slice(0, mark), text.slice(mark + 1)];
  if (!(whole || fraction) || /\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return UNREADABLE;
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { value: sign + digits + (fraction && `.${fraction}`) };
}
