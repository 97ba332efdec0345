import { LANGUAGES, NATIONALITIES } from '../common/countries.js';
import { choice, email, flag, line, record, rule, verbatim } from '../common/fields.js';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
/** Of a recovery code, and of the long code in a sign-in mail. */
export const LONG_CODE_LENGTH = 12;

const SIX_DIGITS = /^\d{6}$/;
const LONG_CODE = new RegExp(`^[A-Z0-9]{${LONG_CODE_LENGTH}}$`);

const language = () => choice(LANGUAGES).nonNullable();
const password = () => verbatim(200);
/** A random secret that the app makes once, by which the server knows a device that has signed in before. */
const device = () => verbatim(100).min(20);

const codeLike = (error, ...shapes) =>
  rule(
    line(40, { compact: true, letters: 'upper' }).transform((code) => (code?.replace ? code.replace(/-/g, '') : code)),
    error,
    (code) => shapes.some((shape) => shape.test(code)),
  );
export const longCode = (error) => codeLike(error, LONG_CODE);
const emailedCode = () => codeLike('bad_code', SIX_DIGITS, LONG_CODE);
const secondFactor = () => codeLike('bad_second_factor', SIX_DIGITS, LONG_CODE);

const signingIn = () => ({
  email: email().required(),
  second_factor: secondFactor(),
  device: device(),
  device_name: line(100),
});
/** Either of the first two shows that the session's holder is its owner. */
const proof = () => ({ current_password: password(), code: emailedCode(), device: device() });

export const codeRequestSchema = record({ email: email().required(), language: language(), device: device() });
export const codeSignInSchema = record({ ...signingIn(), code: emailedCode().required(), language: language() });
export const passwordSignInSchema = record({ ...signingIn(), password: password().required() });

export const newPasswordSchema = record({ ...proof(), password: password().required().min(8, 'password_too_short') });
export const enrolmentSchema = record({ ...proof(), second_factor: secondFactor() });
export const authenticatorCodeSchema = record({ code: codeLike('bad_second_factor', SIX_DIGITS).required() });

export const profileSchema = record({
  display_name: line(100),
  nationality: choice(NATIONALITIES, 'upper'),
  language: language(),
});

export const pushTokenSchema = record({
  token: rule(line(200).required(), 'bad_push_token', (token) => /^Expo(nent)?PushToken\[[\w-]+\]$/.test(token)),
  language: choice(LANGUAGES),
  /** Android may not show a push for a channel that the app has not made. */
  urgent_channel: flag(),
});
