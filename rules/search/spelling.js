// The ways in which two people write one word.
import { foldedWords } from '../common/text.js';

const FILLERS = new Set('the al el and of at in near nearest nearby me doha ا ال و في دوحه الدوحه'.split(' '));
// "Ar Rayyan" and "Az Zubarah" spell the article as it is said.
const SPOKEN_ARTICLE = /^[ae](sh|[dnrstz])$/;
// "And", "for" and "in" are written as part of the next word, with its article.
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)+(?=..)/;
const SAME_WORD = new Map(Object.entries({ saint: 'st', masjid: 'mosque', مسجد: 'جامع' }));

/** Each is applied in turn, so that plurals, British and American spellings and transliterations meet. */
const LATIN = [
  [/^[ae]l(?=.{4})|^(abd)[aeu]l/, '$1'],
  [/(...)s$/, '$1'],
  [/ph|[dgt]h|ch|c[eiy]?|q|iz|[ßøłıđæœ]/g, (letters) => SOUNDS[letters] ?? `s${letters[1]}`],
  [/(...)(?:e(r)|e)$|([aeiou])h$/, '$1$2$3'],
  [/a?[eiy]+/g, 'i'],
  [/(?:aw(?![ai])|[ou])+/g, 'u'],
  [/([a-z])\1+/g, '$1'],
];
// prettier-ignore
const SOUNDS = {
  ph: 'f', dh: 'd', gh: 'g', th: 't', ch: 'sh', c: 'k', q: 'k', iz: 'is', ß: 's', ø: 'o', ł: 'l', ı: 'i', đ: 'd', æ: 'e', œ: 'e',
  غ: 'ج', گ: 'ج', چ: 'ج', ڤ: 'ف', پ: 'ب', ظ: 'ض', ء: '',
};
const ARABIC = [
  [ARABIC_ARTICLE, ''],
  [/[غگچڤپظء]/g, (letter) => SOUNDS[letter]],
  [/(...)(?:ات|[اه])$/, '$1'],
];

/** A text's words, without case, accents, apostrophes or Arabic letter variants. */
export function wordsOf(text) {
  // Most words need nothing more, and normalising is slow on Hermes.
  if (/^(?:[a-z\d]+|[ابت-غف-وي]+)$/i.test(text)) return [text.toLowerCase()];
  const plain = text.replace(/[´`‘ʼʻʿʾ′]/g, '').normalize('NFKC');
  return foldedWords(plain.replace(/&/g, ' and ').replace(/[“”«»·•‐‑]/g, ' '));
}

/** Whether the word at `at` says nothing about what is meant. */
export const isFiller = (word, at, words) =>
  FILLERS.has(word) || (SPOKEN_ARTICLE.test(word) && Boolean(words[at + 1]?.startsWith(word.slice(1))));

export const isArabic = (word) => word >= '\u0600';
export const withoutArticle = (word) => word.replace(ARABIC_ARTICLE, '');

/** What a word's spellings have in common: "souk" and "suq", "centre" and "center", "صيدلية" and "الصيدليات". */
export const soundOf = (word) =>
  (isArabic(word) ? ARABIC : LATIN).reduce((sound, [from, to]) => sound.replace(from, to), SAME_WORD.get(word) ?? word);

/** Transliterations disagree most on vowels: "Msheireb" and "Mushayrib". */
export const consonantsOf = (sound) => sound.replace(/[aiuاوي]/g, '');

/** Whether `word` starts with `typed`, give or take one wrong, missing, extra or swapped letter. */
export function startsWithSlip(word, typed) {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at += 1;
  const rest = typed.slice(at + 1);
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (word[at] === rest[0] && word.startsWith(typed[at] + rest.slice(1), at + 1))
  );
}
