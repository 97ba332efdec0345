import { groupBy } from '#rules/common/groups.js';
import { ApiError } from './errors.js';

const MOST_LISTED = 100;
const CAUSES_IN_MESSAGE = 5;

/** A file that cannot be imported. It crosses from the worker as `refusal`: `{errors}` or `{limit}`. */
export class FileRefused extends Error {
  constructor(refusal) {
    super('The file was refused.');
    this.refusal = refusal;
  }
}

export const overLimit = (limit) => new FileRefused({ limit });

export const inEnglish = (words) => Object.fromEntries(Object.entries(words).map(([code, [en]]) => [code, en]));

/** Gathers errors as `{file, row, column, value, code, message}`, where `row` counts as a spreadsheet does. */
export function gatherProblems(messages) {
  const errors = [];
  const refusal = () => new FileRefused({ errors });

  function add(code, { value, ...where } = {}) {
    errors.push({ ...where, ...(value && { value: value.slice(0, 80) }), code, message: messages[code] ?? code });
    if (errors.length === MOST_LISTED) throw refusal();
  }

  return {
    add,
    /** Adds an error after which nothing more can be read. */
    fail(code, where) {
      add(code, where);
      throw refusal();
    },
    stopIfAny() {
      if (errors.length) throw refusal();
    },
  };
}

export function describeProblem({ file, row, column, value, message }) {
  const where = [file, row && `row ${row}`, column, value && JSON.stringify(value)].filter(Boolean).join(', ');
  return where ? `${where}: ${message}` : message;
}

/** The 422 for a refused file. Its message names the first causes, and its details hold them all. */
export function nothingImported(code, found) {
  const byRow = (a, b) => (a.row ?? 0) - (b.row ?? 0);
  const errors = [...groupBy(found, ({ file }) => file).values()].flatMap((ofFile) => ofFile.sort(byRow));
  const causes = errors.slice(0, CAUSES_IN_MESSAGE).map(describeProblem);
  const error = new ApiError(422, code, `Nothing was imported. ${causes.join(' ')}`, { file: code });
  return Object.assign(error, { details: { errors } });
}
