// libphonenumber is large, and code that two screens share joins the first web download. So the schemas check only a
// number's shape, and whoever stores one asks here: the server, and the medical card through `import()`.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { check } from './check.js';
import { phone, rule } from './fields.js';

const SHORT_CODE = /^[1-9]\d{2,4}$/;
const shape = phone();

/**
 * The number that rings, as `+97444000001` or a short code such as `999`, or else undefined. A number with no country
 * code is one of `home`, and without a `home` it is refused.
 */
export function readPhone(text, home) {
  const { value } = check(shape, text);
  if (!value || SHORT_CODE.test(value)) return value ?? undefined;
  // Qatar has no trunk zero, so libphonenumber does not expect the one that people write out of habit.
  const number = parsePhoneNumberFromString(value.replace(/^00/, '+').replace(/^\+9740(?=\d{8}$)/, '+974'), home);
  return number?.isValid() ? number.number : undefined;
}

const inQatar = (value) => readPhone(value, 'QA');

/** `schema`, with each phone field turned into the number that rings from Qatar, or refused. */
export function withRingingPhones(schema) {
  const ringing = (field) =>
    rule(
      field.transform((value) => inQatar(value) ?? value),
      'bad_phone',
      (value) => Boolean(inQatar(value)),
    );
  const phones = Object.entries(schema.fields).filter(([, field]) => field.meta()?.format === 'phone');
  return schema.shape(Object.fromEntries(phones.map(([name, field]) => [name, ringing(field)])));
}
