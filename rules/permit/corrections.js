// An editor's question and a visitor's correction are events that leave the state as it is.
import { ANSWER_FIELDS } from './answers.js';
import { applicationFaults, applicationSchema } from './schemas.js';
import { nextStates } from './states.js';
import { documentsByPath, handedIn, outcomeOf, pathsOf, splitPath, travellersOf, withValues } from './travellers.js';

/** What happened: a state, 'replaced', 'question', 'correction', or one traveller 'granted' or 'refused'. */
export const eventKind = ({ kind, from_state: from, to_state: to }) => kind ?? (from === to ? 'replaced' : to);

const isUndecided = ({ state }) => nextStates(state, 'editor').length > 0;

/** The paths that can be asked about and corrected. A decision fixes the answers that it was made on. */
export function openPaths(application) {
  if (!isUndecided(application)) return [];
  const outcomes = travellersOf(application).map(outcomeOf);
  return pathsOf(application).filter((path) => {
    const { index, shared } = splitPath(path);
    return shared ? !outcomes.includes('approved') : !outcomes[index];
  });
}

/** The questions that wait for an answer, each with the `fields` that can still be corrected. */
export function openQuestions(application) {
  const { events = [] } = application;
  const open = openPaths(application);
  return events
    .filter(({ id, kind }) => kind === 'question' && !events.some((event) => event.question_id === id))
    .map((question) => ({ ...question, fields: question.fields.filter((path) => open.includes(path)) }))
    .filter(({ fields }) => fields.length > 0);
}

/** The queue's mark: 'corrected' until an editor next acts, and otherwise 'asked' while a question waits. */
export function attentionOf(application) {
  if (application.events[application.events.length - 1]?.kind === 'correction') return 'corrected';
  return openQuestions(application).length ? 'asked' : null;
}

/** The value at `path`: an answer, or the id of a document that was handed in. */
export function valueAt(application, path, documents) {
  const { index, field } = splitPath(path);
  if (ANSWER_FIELDS.includes(field)) return travellersOf(application)[index][field];
  return documentsByPath(application, handedIn(application, documents))[path]?.id ?? null;
}

/**
 * Tries a correction on an application that has its `events`. Gives `{faults}` by path, or the application as
 * `corrected` and the `changes` that differ, each `{field, from, to}`. A fault that time alone has made, such as an
 * arrival that has passed, does not stand in the way of correcting something else.
 */
export function tryCorrection(application, { question_id: questionId, changes = [], note }, { documents, today }) {
  const allowed = questionId
    ? openQuestions(application).find(({ id }) => id === questionId)?.fields
    : openPaths(application);
  if (!allowed) return { faults: { question_id: 'question_closed' } };
  const faults = {};
  const made = new Map();
  let corrected = application;
  for (const { field: path, value = null } of changes) {
    const { index, field } = splitPath(path);
    if (!allowed.includes(path)) {
      faults[path] = 'cannot_be_corrected';
      continue;
    }
    const isAnswer = ANSWER_FIELDS.includes(field);
    const to = isAnswer ? applicationSchema.fields[field].cast(value, { assert: false }) : value;
    if (isAnswer) corrected = withValues(corrected, index, { [field]: to });
    else if (documentsByPath(application, documents)[path]?.id !== to) faults[path] = 'not_attached';
    else corrected = { ...corrected, document_ids: [...new Set([...(corrected.document_ids ?? []), to])] };
    made.set(path, { field: path, from: valueAt(application, path, documents), to });
  }
  const differing = [...made.values()].filter(({ from, to }) => from !== to);
  const before = applicationFaults(application, today);
  for (const [path, code] of Object.entries(applicationFaults(corrected, today)))
    if (code !== before[path] || differing.some(({ field }) => field === path)) faults[path] ??= code;
  if (!differing.length && !note && !Object.keys(faults).length) faults.note = 'nothing_corrected';
  return Object.keys(faults).length ? { faults } : { corrected, changes: differing };
}
