import { searchWords } from '../common/text.js';

const ARTICLES = ['al', 'el', 'the'];
// `searchWords` keeps the article of a word still being typed, and of one that itself starts with those letters.
const ARABIC_ARTICLE = /^(ال)+/;
// "for the", "and the" and "in the" are written as part of the next word.
const JOINED_ARTICLE = /^(لل|وال|بال)(?=..)/;

/** The starts of words that a query asks for. Articles count only when nothing else was typed. */
export function queryParts(query) {
  const words = searchWords(query)
    .map((word) => word.replace(ARABIC_ARTICLE, ''))
    // An alef alone is the article half typed.
    .filter((word) => word && word !== 'ا');
  const telling = words.filter((word) => !ARTICLES.includes(word));
  return telling.length ? telling : words;
}

function spellings(text) {
  const words = searchWords(text).map((word) => word.replace(ARABIC_ARTICLE, '') || word);
  return words.concat(
    words.filter((word) => JOINED_ARTICLE.test(word)).map((word) => word.replace(JOINED_ARTICLE, '')),
  );
}

/** Whether each of `parts` starts a word of `text`. */
export function hasParts(text, parts) {
  const words = spellings(text);
  return parts.every((part) => words.some((word) => word.startsWith(part)));
}

/**
 * A search of `places` by the words of their names and of `kinds[subcategory]`: from `queryParts`, it gives the places
 * in which every part starts a word. Normalising is the slow step, so each distinct word is normalised once.
 */
export function indexWords(places, kinds) {
  const holders = new Map();
  function note(text, index) {
    const held = holders.get(text);
    if (held) held.push(index);
    else holders.set(text, [index]);
  }
  places.forEach(({ name_en, name_ar, subcategory }, index) => {
    for (const word of `${name_en} ${name_ar ?? ''}`.split(' ')) note(word, index);
    note(kinds[subcategory] ?? '', index);
  });

  const byInitial = new Map();
  holders.forEach((indexes, text) => {
    for (const word of spellings(text)) {
      if (!byInitial.has(word[0])) byInitial.set(word[0], []);
      byInitial.get(word[0]).push({ word, indexes });
    }
  });

  function entriesFor(part) {
    const entries = (byInitial.get(part[0]) ?? []).filter(({ word }) => word.startsWith(part));
    // "Alwakra" for "Al Wakra".
    return entries.length || !/^al.../.test(part) ? entries : entriesFor(part.slice(2));
  }

  return (parts) => {
    const partsMet = new Uint16Array(places.length);
    const found = [];
    parts.forEach((part, before) => {
      const last = before === parts.length - 1;
      for (const { indexes } of entriesFor(part)) {
        for (let at = 0; at < indexes.length; at += 1) {
          const index = indexes[at];
          if (partsMet[index] !== before) continue;
          partsMet[index] += 1;
          if (last) found.push(places[index]);
        }
      }
    });
    return found;
  };
}
