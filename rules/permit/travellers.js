// An application's travellers: the applicant, whose fields are the application's own, and then its `companions`.
// A `path` names one answer or document: `surname` is the applicant's, `companions.1.surname` the second companion's.
import { answersOf, PERSON_FIELDS, STEP_FIELDS } from './answers.js';

export const MOST_COMPANIONS = 10;
export const PERSON_DOCUMENTS = ['passport_page', 'portrait'];
export const SHARED_DOCUMENTS = ['booking', 'ticket'];
export const DOCUMENT_KINDS = [...PERSON_DOCUMENTS, ...SHARED_DOCUMENTS];

const OUTCOME_FIELDS = ['permit_number', 'permit_pdf_path', 'permit_pdf_sha256', 'reason_rejected'];
const SHARED = [...STEP_FIELDS.travel, ...SHARED_DOCUMENTS];

/** Each traveller's answers, with the dates and address that all share, and their outcome. The applicant has the application's `id`. */
export const travellersOf = (application) =>
  [application, ...(application.companions ?? [])].map((person) => ({
    id: person.id,
    ...answersOf(person, [...PERSON_FIELDS, ...OUTCOME_FIELDS]),
    ...answersOf(application, STEP_FIELDS.travel),
  }));

/** 'approved', 'rejected', or nothing yet. */
export const outcomeOf = (traveller) =>
  traveller.permit_number ? 'approved' : traveller.reason_rejected ? 'rejected' : undefined;

export const travellersWith = (application, outcome) =>
  travellersOf(application).filter((traveller) => outcomeOf(traveller) === outcome);

/** The path of a field of the traveller at `index`, where the applicant is 0. */
export const pathOf = (index, field) =>
  index === 0 || SHARED.includes(field) ? field : `companions.${index - 1}.${field}`;

/** `{index, field, shared}` */
export function splitPath(path) {
  const [, companion, field = path] = /^companions\.(\d+)\.(\w+)$/.exec(path) ?? [];
  return { index: companion ? Number(companion) + 1 : 0, field, shared: SHARED.includes(field) };
}

/** Every answer and document that the application has a place for. */
export const pathsOf = (application) => [
  ...travellersOf(application).flatMap((_, index) =>
    [...PERSON_FIELDS, ...PERSON_DOCUMENTS].map((field) => pathOf(index, field)),
  ),
  ...SHARED,
];

/** The application with `values` set on the traveller at `index`. */
export const withValues = (application, index, values) =>
  index === 0
    ? { ...application, ...values }
    : {
        ...application,
        companions: application.companions.map((one, at) => (at === index - 1 ? { ...one, ...values } : one)),
      };

/** The application with a traveller's outcome. Once all have one, it is approved if anyone has a permit. */
export function withOutcome(application, travellerId, outcome) {
  const index = travellersOf(application).findIndex(({ id }) => id === travellerId);
  const decided = withValues(application, index, outcome);
  if (travellersWith(decided, undefined).length) return decided;
  return { ...decided, state: travellersWith(decided, 'approved').length ? 'approved' : 'rejected' };
}

/** `{kind, traveller_id}` of the document at `path`. */
export function slotOf(application, path) {
  const { index, field, shared } = splitPath(path);
  return { kind: field, traveller_id: shared ? null : travellersOf(application)[index].id };
}

/** The newest of `documents` in each of the application's places for one, by path. One that is unsent is the newest. */
export function documentsByPath(application, documents) {
  const made = ({ created_at: at }) => (at ? new Date(at).getTime() : Number.MAX_SAFE_INTEGER);
  const own = documents.filter((one) => one.application_id === application.id).sort((a, b) => made(a) - made(b));
  const ids = travellersOf(application).map(({ id }) => id);
  const placed = own.filter((one) => SHARED.includes(one.kind) || ids.includes(one.traveller_id));
  return Object.fromEntries(placed.map((one) => [pathOf(ids.indexOf(one.traveller_id), one.kind), one]));
}

/** Those of `documents` that went to the editors, with the submission or a correction. */
export const handedIn = (application, documents) =>
  documents.filter(({ id }) => application.document_ids?.includes(id));
