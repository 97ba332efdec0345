const INVISIBLE = /[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Tidies typed input before validation: Western digits, no direction marks, single spaces.
 * `compact` removes every space, and `letters` is 'upper' or 'lower'.
 */
export function tidy(input, { compact = false, letters } = {}) {
  const text = input
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, compact ? '' : ' ')
    .trim();
  if (letters === 'upper') return text.toUpperCase();
  return letters === 'lower' ? text.toLowerCase() : text;
}

const LETTER_VARIANTS = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا' };

/** A text's words, with no case, accents or Arabic letter variants. */
export function foldedWords(text) {
  return tidy(text, { letters: 'lower' })
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u0670'’]/g, '')
    .replace(/[ةىیکٱ]/g, (letter) => LETTER_VARIANTS[letter])
    .split(/[\s!-/:-@[-`{-~،؛؟–—]+/)
    .filter(Boolean);
}

/** The same with no Arabic article: what names are sorted by, and what the permit queue's index holds. */
export const searchWords = (text) => foldedWords(text).map((word) => word.replace(/^ال(?=..)/, ''));

/** A record's `field` in `language`, or else in the language it has: `name_ar`, `name_en` or plain `name`. */
export function inLanguage(record, field, language) {
  return record[`${field}_${language}`] || record[`${field}_en`] || record[field] || record[`${field}_ar`] || '';
}

export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
