import { ValidationError } from 'yup';

/**
 * Tidies and validates `input`, dropping fields that the schema does not name.
 * Returns `{value}`, or `{fields}` with the first error code of each wrong field.
 */
export function check(schema, input, context) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, context }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path || 'body'] ??= message;
    return { fields };
  }
}
