// Whose permit a PDF is, from its text. A wrong match gives one person another's permit, so whatever could be read
// in two ways is left to the editor.
import { foldedWords, tidy } from '#rules/common/text.js';
import { WAITING_STATES } from '#rules/permit/queue.js';
import { outcomeOf, travellersOf } from '#rules/permit/travellers.js';

// With no digit, a passport "number" could be a word that is on every permit.
const PASSPORT_NUMBER = /^(?=.*\d)[A-Z\d]{6,9}$/;
const MACHINE_LINE = /\b([A-Z\d][A-Z\d<]{8})\d[A-Z<]{3}\d{7}[MFX<]/g;
const LATIN_LABEL = /\b(?:E-?)?(?:PERMIT|VISA) ?(?:NUMBER\b|NO\b|#)/;
const ARABIC_LABEL = /رقم (?:التصريح|الت[أا]شيرة|السمة|تصريح الدخول|ت[أا]شيرة الدخول|سمة الدخول)/;
const DATE = /^(\d{1,2}[/.-](\d{1,2}|[A-Z]{3})[/.-]\d{2,4}|\d{4}[/.-]\d\d?[/.-]\d\d?)$/;
const REFUSAL =
  /\b(?:STATUS|DECISION|BEEN|WAS|APPLICATION(?: IS)?)\W{1,3}(?:REJECTED|REFUSED|DENIED|DECLINED|CANCELL?ED)\b|مرفوض|تم رفض/;

const ARABIC_RUN = /[\u0621-\u064a\ufb50-\ufefc]+(?: [\u0621-\u064a\ufb50-\ufefc]+)*/g;

/** Arabic that a PDF holds as its letters' joined shapes comes out as it is drawn, from left to right. */
const inReadingOrder = (run) => (/[\ufb50-\ufefc]/.test(run) ? [...run].reverse().join('') : run);

const linesOf = (text) =>
  text
    .replace(ARABIC_RUN, inReadingOrder)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015]/g, '-')
    .split('\n')
    .map((line) => tidy(line, { letters: 'upper' }))
    .filter(Boolean);

/** All that could be a passport number: a word, two with a space or a hyphen between, or a machine-readable line's. */
export function passportCandidates(text) {
  const whole = linesOf(text).join('\n');
  const words = [...whole.matchAll(/([A-Z\d]+)(?=[ -]([A-Z\d]+)|)/g)].flatMap(([, word, next = '']) => [
    word,
    word + next,
  ]);
  const machineRead = [...whole.matchAll(MACHINE_LINE)].map(([, number]) => number.replaceAll('<', ''));
  return [...new Set([...words, ...machineRead].filter((word) => PASSPORT_NUMBER.test(word)))];
}

const latinWords = (line = '') => line.match(/[A-Z\d]+(?:[/.-][A-Z\d]+)*/g) ?? [];

/** The words that follow a label, or stand under one that is alone on its line. Arabic may be stored in either order. */
function labelled(line, below) {
  const [before, after] = line.split(LATIN_LABEL);
  if (after === undefined && !ARABIC_LABEL.test(line)) return [];
  const words = latinWords(after ?? line);
  if (words.length) return after === undefined && words.length > 1 ? [] : words;
  const alone = latinWords(before).every((word) => word === 'ENTRY') && !line.replace(ARABIC_LABEL, '').includes('رقم');
  return alone && latinWords(below).length === 1 ? latinWords(below) : [];
}

/** The permit's number, where the text labels exactly one. A number printed in groups could end anywhere. */
export function permitNumberIn(text, passportNumber) {
  const lines = linesOf(text);
  const numbers = lines
    .map((line, at) => labelled(line, lines[at + 1]))
    .filter(([word = '', next = '']) => /^(?=.*\d).{4,60}$/.test(word) && !/^\d+$/.test(next))
    .map(([word]) => word)
    .filter((word) => word !== passportNumber && !DATE.test(word));
  return new Set(numbers).size === 1 ? numbers[0] : null;
}

function doubtOf(text, traveller) {
  const whole = linesOf(text).join(' ');
  if (REFUSAL.test(whole)) return 'reads_as_refusal';
  // Run together, since a passport spells Al-Ali and O'Brien in several ways.
  const [page, surname] = [whole, traveller.surname].map((words) => foldedWords(words).join(''));
  return page.includes(surname) ? null : 'name_not_found';
}

/** `{traveller, application, permit_number, doubt}` for the one traveller in `applications` that it can be for, or `{left}`. */
export function matchText(text, applications, editor) {
  if (!text.trim()) return { left: 'no_text' };
  const candidates = new Set(passportCandidates(text));
  const named = applications.flatMap((application) =>
    travellersOf(application)
      .filter((traveller) => candidates.has(traveller.passport_number))
      .map((traveller) => ({ application, traveller })),
  );
  const waiting = named.filter(({ application }) => WAITING_STATES.includes(application.state));
  const leave = (left, found) => ({
    left,
    references: [...new Set(found.map(({ application }) => application.reference))].sort(),
  });
  if (!named.length) return { left: 'no_traveller' };
  if (!waiting.length) return leave('not_waiting', named);
  if (waiting.length > 1) return leave('several_travellers', waiting);
  const [{ application, traveller }] = waiting;
  if (outcomeOf(traveller)) return leave('not_waiting', waiting);
  if (application.user_id === editor.id) return leave('your_own', waiting);
  const { id, reference, state, version, attention = null } = application;
  const { given_names, surname, date_of_birth, passport_number } = traveller;
  return {
    application: { id, reference, state, version, attention },
    traveller: { id: traveller.id, given_names, surname, date_of_birth, passport_number },
    permit_number: permitNumberIn(text, passport_number),
    doubt: doubtOf(text, traveller),
  };
}
