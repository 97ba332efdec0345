// A traveller's medical card: what it holds, and how it passes to another phone as the text of QR codes.
import { check } from '../common/check.js';
import { choice, flag, line, list, phone, record, text } from '../common/fields.js';

export const MEDICAL_FACTS = ['allergies', 'medicines', 'conditions'];
export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];
export const CARD_FIELDS = ['name', ...MEDICAL_FACTS, 'blood_group', 'insurer', 'policy_number', 'insurer_phone'];
export const MOST_CONTACTS = 5;

/** `received` marks a card that came from a companion's phone. */
export const medicalCardSchema = record({
  id: line(64).required(),
  name: line(100),
  allergies: text(1000),
  medicines: text(1000),
  conditions: text(1000),
  blood_group: choice(BLOOD_GROUPS, 'upper'),
  insurer: line(100),
  policy_number: line(100),
  insurer_phone: phone(),
  contacts: list(record({ name: line(100), phone: phone() }).required(), MOST_CONTACTS).required(),
  received: flag(),
});

export const isBlankContact = (contact) => !contact.name && !contact.phone;
export const isBlankCard = (card) => !CARD_FIELDS.some((field) => card[field]) && card.contacts.every(isBlankContact);

/** FNV-1a, which tells a misread text from the one that was sent. */
function checksum(words) {
  let sum = 0x811c9dc5;
  for (let at = 0; at < words.length; at += 1) sum = Math.imul(sum ^ words.charCodeAt(at), 0x01000193);
  return (sum >>> 0).toString(36);
}

/** Release 1.0.0 stored one card, with one contact and no id. The id that it gets is the same at every reading. */
function upgraded({ contact_name: name, contact_phone: number, ...facts }) {
  const contacts = name || number ? [{ name, phone: number }] : [];
  return { ...facts, contacts, id: checksum(JSON.stringify([facts, contacts])) };
}

/** The cards in a stored value, without any that is damaged. */
export const cardsIn = (stored) =>
  (Array.isArray(stored) ? stored : [upgraded(stored ?? {})])
    .map((card) => check(medicalCardSchema, card).value)
    .filter((card) => card && !isBlankCard(card));

/** Everyone with a number, once each. A companion's people are theirs to text, unless this phone has none of its own. */
export function peopleToText(cards) {
  const peopleOf = (some) => some.flatMap((card) => card.contacts).filter((contact) => contact.phone);
  const own = peopleOf(cards.filter((card) => !card.received));
  const people = own.length ? own : peopleOf(cards);
  return people.filter((person, at) => people.findIndex((other) => other.phone === person.phone) === at);
}

/** More than this makes a code too fine for one phone to read from another's screen. */
const LETTERS_A_CODE = 350;
const CODE = /^VCMC1:([a-z\d]{1,7}):([1-9]\d?)\/([1-9]\d?):([^]*);$/;

/** The texts of a card's QR codes: usually one. They are no web address, so a camera app sends them nowhere. */
export function codesOf(card) {
  const contacts = card.contacts.map((contact) => [contact.name, contact.phone]);
  const whole = JSON.stringify([card.id, contacts, ...CARD_FIELDS.map((field) => card[field])]);
  const letters = Array.from(whole);
  const count = Math.ceil(letters.length / LETTERS_A_CODE);
  const piece = (at) => letters.slice(at * LETTERS_A_CODE, (at + 1) * LETTERS_A_CODE).join('');
  return Array.from({ length: count }, (_, at) => `VCMC1:${checksum(whole)}:${at + 1}/${count}:${piece(at)};`);
}

function cardFrom(whole) {
  try {
    const [id, people, ...values] = JSON.parse(whole);
    const contacts = people.map(([name, number]) => ({ name, phone: number }));
    const facts = Object.fromEntries(CARD_FIELDS.map((field, at) => [field, values[at]]));
    return cardsIn([{ ...facts, id, contacts, received: true }])[0];
  } catch {
    return undefined;
  }
}

/**
 * What the scanned `texts`, in any order, come to for the card that the last of them belongs to: `{card}`; or
 * `{missing, count}`, with the numbers of the codes still to scan; or `{error}`.
 */
export function readCardCodes(texts) {
  const codes = texts.map((scanned) => CODE.exec(scanned));
  const last = codes[codes.length - 1];
  if (!last) return { error: 'not_a_medical_card' };
  const pieces = Array.from(
    { length: Number(last[3]) },
    (_, at) => codes.filter((code) => code?.[1] === last[1] && Number(code[2]) === at + 1).pop()?.[4],
  );
  const missing = pieces.flatMap((piece, at) => (piece === undefined ? [at + 1] : []));
  if (missing.length) return { missing, count: pieces.length };
  const whole = pieces.join('');
  const card = checksum(whole) === last[1] && cardFrom(whole);
  return card ? { card } : { error: 'medical_card_misread' };
}
