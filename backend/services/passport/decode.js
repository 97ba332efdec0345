// Turns the odds of each place into text.
//
// A check digit passes one wrong reading in ten, and misses 6 for G or 8 for S altogether. So nothing is mended until
// it passes: all readings whose five check digits hold are weighed together, and one must far outweigh the others.
import { NOTHING, SYMBOLS } from './glyphs.js';
import { LAYOUTS } from './readLine.js';

/** The second line's checked fields, as `[first place, place of the check digit]`. */
const FIELDS = [
  [0, 9],
  [13, 19],
  [21, 27],
  [28, 42],
];
const COMPOSITE = 43;
const NATIONALITY = [10, 11, 12];
const WEIGHTS = [7, 3, 1];
/** The share of all readings, by probability, whose check digits must hold. Below it, they would be doing the reading. */
const LEAST_AGREEMENT = 0.03;
/** How sure each symbol of the number and the dates must be, given the check digits. */
const LEAST_CERTAINTY = 0.97;
/** Past the two letters that may open a number, what looks like a letter O is nearly always a zero. */
const rarityAt = (place) => (place >= 2 && place < 9 ? { O: 0.2 } : {});
/** In a place that allows only one of these, the other counts for it. */
const [ZERO, LETTER_O] = [SYMBOLS.indexOf('0'), SYMBOLS.indexOf('O')];
const TWINS = { [ZERO]: LETTER_O, [LETTER_O]: ZERO };

const valueOf = (symbol) => symbol % 36;
const total = (values) => values.reduce((sum, value) => sum + value, 0);
const likeliest = (choices) => choices.reduce((best, choice) => (choice.odds > best.odds ? choice : best));

/** A place's allowed symbols with odds that sum to 1. What looks like none of them may be any of them. */
function choicesAt(cell, allowed, rarity = {}) {
  const doubt = (0.2 * cell[NOTHING] + 0.002) / allowed.length;
  const twin = (symbol) => (symbol in TWINS && !allowed.includes(TWINS[symbol]) ? cell[TWINS[symbol]] : 0);
  const odds = allowed.map((symbol) => (cell[symbol] + twin(symbol) + doubt) * (rarity[SYMBOLS[symbol]] ?? 1));
  const all = total(odds);
  return allowed.map((symbol, at) => ({ symbol, odds: odds[at] / all }));
}

/** For each place, `(state, value) => state`, or -1 if a check fails. A state is 10 × the field's sum + the composite's. */
const STEPS = LAYOUTS.numbers.map((_, place) => {
  if (place === COMPOSITE) return (state, value) => (state === value ? 0 : -1);
  const field = FIELDS.find(([first, check]) => place >= first && place <= check);
  if (!field) return (state) => state;
  const [first, check] = field;
  const before = total(FIELDS.filter(([start]) => start < first).map(([start, end]) => end - start + 1));
  return (state, value) => {
    const own = Math.floor(state / 10);
    const composite = (state + value * WEIGHTS[(before + place - first) % 3]) % 10;
    if (place === check) return own === value ? composite : -1;
    return ((own + value * WEIGHTS[(place - first) % 3]) % 10) * 10 + composite;
  };
});

/** The forward-backward algorithm: `agreement`, and each place's choices given that every check digit holds. */
function givenTheChecks(places) {
  const sums = () => Array.from({ length: places.length + 1 }, () => new Float64Array(100));
  const [forward, backward] = [sums(), sums()];
  function eachMove(place, { symbol, odds }, visit) {
    for (let state = 0; state < 100; state++) {
      const next = STEPS[place](state, valueOf(symbol));
      if (next >= 0) visit(state, next, odds);
    }
  }
  forward[0][0] = backward[places.length][0] = 1;
  places.forEach((choices, at) => {
    for (const choice of choices)
      eachMove(at, choice, (state, next, odds) => (forward[at + 1][next] += forward[at][state] * odds));
  });
  const agreement = forward[places.length][0];
  const settled = [];
  for (let at = places.length - 1; at >= 0; at--) {
    settled[at] = places[at].map((choice) => {
      let through = 0;
      eachMove(at, choice, (state, next, odds) => {
        backward[at][state] += odds * backward[at + 1][next];
        through += forward[at][state] * odds * backward[at + 1][next];
      });
      return { symbol: choice.symbol, odds: through / agreement };
    });
  }
  return { agreement, settled };
}

const holds = (symbols) =>
  symbols.reduce((state, symbol, at) => (state < 0 ? state : STEPS[at](state, valueOf(symbol))), 0) === 0;

/** The second line, or undefined if it is in doubt. A nationality in doubt, which no digit checks, is left as fillers. */
export function decodeNumbers(cells) {
  const { agreement, settled } = givenTheChecks(
    cells.map((cell, at) => choicesAt(cell, LAYOUTS.numbers[at], rarityAt(at))),
  );
  const best = settled.map(likeliest);
  const needed = FIELDS.slice(0, 3).flatMap(([first, check]) => best.slice(first, check + 1));
  const certainty = Math.min(...needed.map(({ odds }) => odds));
  if (!(agreement >= LEAST_AGREEMENT && certainty >= LEAST_CERTAINTY && holds(best.map(({ symbol }) => symbol))))
    return undefined;
  const unsure = NATIONALITY.some((at) => best[at].odds < 0.6);
  return best.map(({ symbol }, at) => (unsure && NATIONALITY.includes(at) ? '<' : SYMBOLS[symbol])).join('');
}

/** The first line as it looks, if it has a name. None follows three fillers, so a speck there is no letter. */
export function decodeNames(cells) {
  const text = cells.map((cell, at) => SYMBOLS[likeliest(choicesAt(cell, LAYOUTS.names[at])).symbol]).join('');
  if (!/[A-Z]/.test(text.slice(5))) return undefined;
  return text.slice(0, 5) + text.slice(5).replace(/(?<=[A-Z])<<<.*/, (rest) => '<'.repeat(rest.length));
}
