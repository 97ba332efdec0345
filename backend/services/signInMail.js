import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_MINUTES } from '#rules/account/schemas.js';
import { logFailure } from '../utils/logger.js';
import { sendMail } from './mail.service.js';

const RETRY_SECONDS = [2, 5, 10, 20, 30, 60, 60, 120, 120];
const LONGEST_WAIT_MS = 2000;

const WORDING = {
  en: (code) => ({
    subject: `${code} is your Visitor Companion code`,
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
  }),
  ar: (code) => ({
    subject: `${code} هو رمز دخولك إلى رفيق الزائر`,
    text: `رمز الدخول هو ${code}.\n\nيصلح لمرة واحدة خلال ${CODE_MINUTES} دقائق. إذا لم تطلبه فتجاهل هذه الرسالة.`,
  }),
};

async function deliver(mail) {
  for (const seconds of [0, ...RETRY_SECONDS]) {
    if (seconds) await sleep(seconds * 1000, null, { ref: false });
    try {
      return await sendMail(mail);
    } catch (error) {
      logFailure('Sending a sign-in code', error);
    }
  }
}

/** A code is never stored in clear, so its mail is retried from memory. A slow mail server does not hold the request. */
export const mailSignInCode = (to, code, language = 'en') =>
  Promise.race([deliver({ to, ...WORDING[language](code) }), sleep(LONGEST_WAIT_MS, null, { ref: false })]);
