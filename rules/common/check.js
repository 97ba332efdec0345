import { ValidationError } from 'yup';

const MOST_ERRORS = 100;

/** The API names a companion's answer `companions.1.surname`, where yup has brackets. */
const keyOf = (path) => path.replace(/^companions\[(\d+)]/, 'companions.$1');

/**
 * Tidies and validates `input`, dropping fields that the schema does not name.
 * Returns `{value}`, or `{fields}` with the first error code of each wrong field, up to a hundred.
 */
export function check(schema, input, context) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, context }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner.slice(0, MOST_ERRORS)) fields[keyOf(path || 'body')] ??= message;
    return { fields };
  }
}
