// How an application is stored: all that names a person in one sealed value, and keyed hashes to find it by.
import { foldedWords, searchWords } from '#rules/common/text.js';
import { answersOf, fullName, PERSON_FIELDS } from '#rules/permit/answers.js';
import { travellersOf } from '#rules/permit/travellers.js';

/** The dates of the journey stay readable, since the queue is ordered and records are erased by them. */
export const SEALED_FIELDS = [...PERSON_FIELDS, 'stay_address', 'companions', 'permit_number', 'reason_rejected'];

const LONGEST_PREFIX = 24;

export const placeOf = {
  answers: (id) => `permit_applications/${id}`,
  fileKey: (id) => `permit_applications/${id}/file_key`,
  event: (id) => `permit_events/${id}`,
  pdf: (applicationId, travellerId) => `permit_pdfs/${applicationId}/${travellerId}`,
};

const shortHash = (vault, purpose, text) => String(vault.hash(purpose, text).readBigInt64BE());
const lettersOf = (word) => [...word.replaceAll('ς', 'σ').replaceAll('ı', 'i')].slice(0, LONGEST_PREFIX);

export const passportHash = (vault, number) => shortHash(vault, 'passport', foldedWords(number).join(''));
export const passportHashes = (vault, application) =>
  travellersOf(application).flatMap(({ passport_number: number }) => (number ? [passportHash(vault, number)] : []));
export const permitNumberHash = (vault, number) => vault.hash('permit', number.toUpperCase().replace(/[ ./-]/g, ''));

// A reference is stored in clear, so its hashes have a purpose of their own. They would otherwise give away the others.
const PURPOSES = ['word', 'reference'];

/** An application has one of these if any of its words begins with `typed`. */
export const hashesOfTyped = (vault, typed) =>
  PURPOSES.map((purpose) => shortHash(vault, purpose, lettersOf(typed).join('')));

function prefixHashes(vault, purpose, words) {
  const prefixes = words.map(lettersOf).flatMap((letters) => letters.map((_, at) => letters.slice(0, at + 1).join('')));
  return [...new Set(prefixes)].map((prefix) => shortHash(vault, purpose, prefix));
}

const whole = (text) => foldedWords(text ?? '').join('');

/** Each word of the name, also without the Arabic article; the name run together; and each number whole. */
const wordsOf = (traveller) => [
  ...foldedWords(fullName(traveller)),
  ...searchWords(fullName(traveller)),
  ...[fullName(traveller), traveller.passport_number, traveller.permit_number].map(whole),
];

/** The columns that stand for an application's sealed fields. Only one that was submitted can be found. */
function sealAnswers(vault, application) {
  const { id, reference, submitted_at: submitted } = application;
  const travellers = submitted ? travellersOf(application) : [];
  const words = [
    ...prefixHashes(vault, 'word', travellers.flatMap(wordsOf)),
    ...prefixHashes(vault, 'reference', [...foldedWords(reference ?? ''), whole(reference)]),
  ];
  return {
    answers: vault.sealJson(answersOf(application, SEALED_FIELDS), placeOf.answers(id)),
    // Sorted, or their order would show which hash is a prefix of which.
    search_words: submitted ? words.sort() : null,
    passport_hashes: submitted ? passportHashes(vault, application) : null,
  };
}

export const openAnswers = (vault, { id, answers }) => vault.openJson(answers, placeOf.answers(id));

const asBytea = (bytes) => `\\x${bytes.toString('hex')}`;

/** An application as a row for `json_populate_record`. */
export function storedRow(vault, application) {
  const { answers, ...hashes } = sealAnswers(vault, application);
  const readable = Object.entries(application).filter(([field]) => !SEALED_FIELDS.includes(field));
  return { ...Object.fromEntries(readable), ...hashes, answers: asBytea(answers) };
}

export const newRow = (vault, application) => ({
  ...storedRow(vault, application),
  file_key: asBytea(vault.newKey(placeOf.fileKey(application.id))),
});
