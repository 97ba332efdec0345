import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_MINUTES } from '#rules/account/schemas.js';
import { ApiError } from '../utils/errors.js';
import { grouped } from '../utils/longCode.js';
import { logFailure } from '../utils/logger.js';
import { isRefusal, sendMail } from './mail.service.js';

const RETRY_SECONDS = [2, 5, 10, 20, 30, 60, 60, 120, 120];
// Less than the app waits for an answer.
const LONGEST_WAIT_MS = 10_000;

const WORDING = {
  en: (code, longCode) => ({
    subject: `${code} is your Visitor Companion code`,
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n\nIf the app asks for the long code, enter ${longCode}`,
  }),
  ar: (code, longCode) => ({
    subject: `${code} هو رمز دخولك إلى رفيق الزائر`,
    text: `رمز الدخول هو ${code}.\n\nيصلح لمرة واحدة خلال ${CODE_MINUTES} دقائق. إذا لم تطلبه فتجاهل هذه الرسالة.\n\nإذا طلب التطبيق الرمز الطويل فأدخل:\n${longCode}`,
  }),
};

/** Resolves to 'sent', 'refused', or 'failed' where another try may work. */
const attempt = (mail) =>
  sendMail(mail).then(
    () => 'sent',
    (error) => {
      logFailure('Sending a sign-in code', error);
      return isRefusal(error) ? 'refused' : 'failed';
    },
  );

async function retry(mail, outcome, isCurrent) {
  for (const seconds of RETRY_SECONDS) {
    if ((await outcome) !== 'failed') return;
    await sleep(seconds * 1000, null, { ref: false });
    if (!(await isCurrent())) return;
    outcome = attempt(mail);
  }
}

/**
 * A code is never stored in clear, so its mail is retried from memory, for as long as `isCurrent()` says that the
 * code works. The request waits for the first try alone.
 */
export async function mailSignInCode({ email, code, longCode, language = 'en' }, isCurrent) {
  const mail = { to: email, ...WORDING[language](code, grouped(longCode)) };
  const first = attempt(mail);
  retry(mail, first, isCurrent).catch((error) => logFailure('Sending a sign-in code', error));
  if ((await Promise.race([first, sleep(LONGEST_WAIT_MS, null, { ref: false })])) === 'refused')
    throw new ApiError(502, 'code_not_sent', 'We could not send it: the mail server refused the mail.');
}
