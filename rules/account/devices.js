import { LANGUAGES } from '../common/countries.js';
import { choice, flag, line, record, rule } from '../common/fields.js';

export const pushTokenSchema = record({
  token: rule(line(200).required(), 'bad_push_token', (token) => /^Expo(nent)?PushToken\[[\w-]+\]$/.test(token)),
  language: choice(LANGUAGES),
  /** Android may not show a push for a channel that the app has not made. */
  urgent_channel: flag(),
});
