// The matcher behind every search box.
import { kept } from '../common/groups.js';
import { consonantsOf, isArabic, isFiller, soundOf, startsWithSlip, withoutArticle, wordsOf } from './spelling.js';

/**
 * How well an item matches, best first: the text is one of its names; is one in another spelling; starts one; has
 * words that are all found; or has them only once a slip is forgiven.
 */
export const RANK = { exact: 0, respelt: 1, start: 2, words: 3, guess: 4 };

const LONGEST_QUERY = 200;
const LONG_WORD = 5;
// One or two letters would start what describes nearly everything.
const SHORTEST_ABOUT = 3;

function file(map, key, value) {
  const held = map.get(key);
  if (held) held.push(value);
  else map.set(key, [value]);
}

/** Each distinct piece of text is worked through once, and holds the indexes of the items that have it. */
function buildIndex(items, namesOf, aboutOf) {
  const byInitial = new Map();
  const bySpelling = new Map();
  const pieces = (isAbout) =>
    kept((text) => {
      const piece = { holders: [], plain: '', sound: '' };
      wordsOf(text).forEach((word, at, words) => {
        const filler = isFiller(word, at, words);
        const entry = { word, sound: soundOf(word), filler, holders: piece.holders, about: isAbout && piece };
        // Arabic joins "and" to the next word, with or without an article.
        const bare = word[0] === 'و' && word.length > 3 && word[1] !== 'ا' ? word.slice(1) : withoutArticle(word);
        piece.plain += word;
        if (!filler) piece.sound += entry.sound;
        file(byInitial, word[0], entry);
        if (bare !== word) file(byInitial, bare[0], { ...entry, word: bare });
        file(bySpelling, entry.sound, entry);
      });
      return piece;
    });
  const [namePiece, aboutPiece] = [pieces(false), pieces(true)];

  // An item's names with no spaces, between bars: as written in `plains`, and by sound in `sounds`.
  const [plains, sounds] = [[], []];
  items.forEach((item, index) => {
    let plain = '|';
    let sound = '|';
    namesOf(item).forEach((name) => {
      if (!name) return;
      name.split(' ').forEach((text) => {
        const piece = namePiece(text);
        piece.holders.push(index);
        plain += piece.plain;
        sound += piece.sound;
      });
      plain += '|';
      sound += '|';
    });
    plains.push(plain);
    sounds.push(sound);
    aboutOf(item).forEach((text) => text && aboutPiece(text).holders.push(index));
  });
  return { byInitial, bySpelling, plains, sounds };
}

/** Lists of the indexes of the items that have `typed`: as the start of a word, in another spelling, or as words joined. */
function holdersOf({ byInitial, bySpelling, plains, sounds }, typed) {
  const sound = soundOf(typed);
  const starting = (start) =>
    (byInitial.get(start[0]) ?? []).filter(
      ({ word, about }) => word.startsWith(start) && (!about || start.length >= SHORTEST_ABOUT),
    );
  const respelt = (bySpelling.get(sound) ?? []).filter(({ filler }) => !filler);
  const entries = [...new Set([typed, withoutArticle(typed)])].flatMap(starting).concat(respelt);
  const lists = entries.map(({ holders }) => holders);
  for (let cut = 1; cut < typed.length; cut += 1) {
    const head = soundOf(typed.slice(0, cut));
    if (!bySpelling.has(head)) continue;
    const joined = head + soundOf(typed.slice(cut));
    const goesOn = (index) =>
      plains[index].includes(typed) || (joined.length > LONG_WORD && sounds[index].includes(joined));
    for (const { holders, about } of bySpelling.get(head))
      if (!about || about.plain.includes(typed)) lists.push(about ? holders : holders.filter(goesOn));
  }
  return lists;
}

/** As `holdersOf`, for a long word with one slip or with other vowels. Numbers are never guessed at. */
function guessedHolders({ byInitial }, typed) {
  if (typed.length < LONG_WORD || /\d/.test(typed)) return [];
  const sound = soundOf(typed);
  const consonants = consonantsOf(sound);
  const soundsClose = (other) =>
    (sound.length >= LONG_WORD && other.length <= sound.length + 1 && startsWithSlip(other, sound)) ||
    (consonants.length > 2 && consonantsOf(other) === consonants);
  // One slip leaves the word's first two letters or its last two as they are, which is quicker to test.
  const [head, tail] = [typed.slice(0, 2), typed.slice(-2)];
  const lists = [];
  const compare = ({ word, sound: other, holders }) => {
    const isSlip = (word.startsWith(head) || word.includes(tail)) && startsWithSlip(word, typed);
    if (isSlip || (other[0] === sound[0] && soundsClose(other))) lists.push(holders);
  };
  byInitial.forEach((entries, initial) => isArabic(initial) === isArabic(typed) && entries.forEach(compare));
  return lists;
}

/** The indexes, in order, that every part has in one of its lists. */
function inEvery(parts, size) {
  const partsMet = new Uint8Array(size);
  parts.forEach((lists, before) =>
    lists.forEach((holders) => {
      for (let at = 0; at < holders.length; at += 1) if (partsMet[holders[at]] === before) partsMet[holders[at]] += 1;
    }),
  );
  const found = [];
  for (let at = partsMet.indexOf(parts.length); at >= 0; at = partsMet.indexOf(parts.length, at + 1)) found.push(at);
  return found;
}

/**
 * A search of `items`. `names(item)` lists what an item is called, and `about(item)` any other texts that find it.
 * The search takes typed text and gives a list of items for each `RANK`, in the order of `items`; `.flat()` is best
 * first. Text with no words matches all. The index is built at the first search, so keep the matcher.
 */
export function createMatcher(items, names, about = () => []) {
  let index;
  return (text) => {
    const ranked = Object.keys(RANK).map(() => []);
    const words = wordsOf(text.slice(0, LONGEST_QUERY));
    if (!words.length) return Object.assign(ranked, { [RANK.words]: items });
    index ??= buildIndex(items, names, about);

    const whole = words.join('');
    const hasTelling = !words.every(isFiller);
    const telling = words.map((_, at) => at).filter((at) => !hasTelling || !isFiller(words[at], at, words));
    // A word may have been typed in halves, or letter by letter.
    const formsAt = (at) =>
      new Set([words[at], (words[at - 1] ?? '') + words[at], words[at] + (words[at + 1] ?? ''), whole]);
    const lookUp = kept((form) => holdersOf(index, form));
    const parts = telling.map((at) => [...formsAt(at)].flatMap(lookUp));
    const found = inEvery(parts, items.length);
    if (!found.length) {
      const guesses = parts.map((lists, part) => lists.concat(guessedHolders(index, words[telling[part]])));
      return Object.assign(ranked, { [RANK.guess]: inEvery(guesses, items.length).map((at) => items[at]) });
    }

    const [plain, sound] = [`|${whole}`, `|${telling.map((at) => soundOf(words[at])).join('')}`];
    function rankOf(at) {
      if (!index.plains[at].includes(plain) && !index.sounds[at].includes(sound)) return RANK.words;
      if (index.plains[at].includes(`${plain}|`)) return RANK.exact;
      return index.sounds[at].includes(`${sound}|`) ? RANK.respelt : RANK.start;
    }
    found.forEach((at) => ranked[rankOf(at)].push(items[at]));
    return ranked;
  };
}
