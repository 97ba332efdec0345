import { check } from '#rules/common/check.js';
import { conflict, invalid } from './errors.js';

/** The tidied input, or a 422 that names each wrong field. */
export function validate(schema, input, context) {
  const { value, fields } = check(schema, input, context);
  if (fields) throw invalid(fields);
  return value;
}

/** A write that names a version applies only to that version. */
export function requireVersion(row, version) {
  if (version && version !== row.version) throw conflict('stale_version', 'This record has changed since it was read.');
}
