/** A refusal that the API explains: `{error: {code, message, fields}}`. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const notFound = (what = 'record') => new ApiError(404, 'not_found', `There is no such ${what}.`);
export const unavailable = () => new ApiError(503, 'unavailable', 'The database does not answer. Try again shortly.');
export const editorsOnly = () => new ApiError(403, 'editors_only', 'This is for editors only.');
export const conflict = (code, message) => new ApiError(409, code, message);

export function invalid(fields) {
  const causes = Object.entries(fields).map(([field, code]) => `${field}: ${code}`);
  return new ApiError(422, 'invalid', `Some fields are wrong (${causes.slice(0, 20).join(', ')}).`, fields);
}

/** Something that the operator can put right. The command line prints its message without a stack. */
export class OperatorError extends Error {}
