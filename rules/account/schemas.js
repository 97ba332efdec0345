import { LANGUAGES, NATIONALITIES } from '../common/countries.js';
import { choice, email, line, record, rule, verbatim } from '../common/fields.js';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

const language = () => choice(LANGUAGES).nonNullable();
const password = () => verbatim(200).required();

export const codeRequestSchema = record({ email: email().required(), language: language() });

export const codeSignInSchema = codeRequestSchema.shape({
  code: rule(line(40, { compact: true }).required(), 'bad_code', (code) => /^\d{6}$/.test(code)),
});

export const passwordSignInSchema = record({ email: email().required(), password: password() });
export const newPasswordSchema = record({ password: password().min(8, 'password_too_short') });

export const profileSchema = record({
  display_name: line(100),
  nationality: choice(NATIONALITIES, 'upper'),
  language: language(),
});
