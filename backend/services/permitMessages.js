// Mail and push pass through other companies' servers and show on lock screens. They name the reference alone: no
// answer from the application, and not a rejection's reason, which may quote one. The Arabic is model-translated.
import { settings } from '../config/settings.js';
import { inTransaction } from '../database/queries.js';
import { PermitApplication } from '../models/permit.model.js';
import { User } from '../models/user.model.js';
import { queueMail, queuePush } from './messages/index.js';

/** For each change, `[title, body]` in each language. */
const NEWS = {
  submitted: {
    en: ['Permit application received', 'We will tell you each time its status changes.'],
    ar: ['استلمنا طلب التصريح', 'سنبلغك كلما تغيّرت حالته.'],
  },
  under_review: {
    en: ['Your permit application is under review', 'There is nothing to do for now. We will tell you the decision.'],
    ar: ['طلب التصريح قيد المراجعة', 'لا يلزمك شيء الآن. سنبلغك بالقرار.'],
  },
  approved: {
    en: ['Your permit is approved', 'Open the app before you travel, so that a copy is kept on your phone.'],
    ar: ['تمت الموافقة على تصريحك', 'افتح التطبيق قبل سفرك لتُحفظ نسخة على هاتفك.'],
  },
  partly_approved: {
    en: [
      'Your application is approved for some travellers',
      'Open the app to see who has a permit. The others can apply again.',
    ],
    ar: ['تمت الموافقة على طلبك لبعض المسافرين', 'افتح التطبيق لمعرفة من صدر له تصريح. يمكن للآخرين التقديم من جديد.'],
  },
  question: {
    en: [
      'A question about your permit application',
      'Open the app to read it and answer. Your application stays open.',
    ],
    ar: ['سؤال عن طلب التصريح', 'افتح التطبيق لقراءته والإجابة عنه. يبقى طلبك مفتوحًا.'],
  },
  rejected: {
    en: ['Your permit application was rejected', 'Open the app to read the reason. You can apply again.'],
    ar: ['رُفض طلب التصريح', 'افتح التطبيق لقراءة السبب. يمكنك التقديم من جديد.'],
  },
  withdrawn: {
    en: ['You withdrew your permit application', 'You can apply again at any time.'],
    ar: ['سحبت طلب التصريح', 'يمكنك التقديم من جديد في أي وقت.'],
  },
  replaced: {
    en: ['Your permit document was replaced', 'Open the app to get the new copy, and discard any earlier one.'],
    ar: ['استُبدلت وثيقة تصريحك', 'افتح التطبيق للحصول على النسخة الجديدة، وتخلّص من أي نسخة سابقة.'],
  },
};

const BRING_PDFS = ['approved', 'partly_approved', 'replaced'];

const WAITING = {
  en: (count) => [`Permit applications waiting: ${count}`, 'Open the editor console to take them under review.'],
  ar: (count) => [`طلبات تصاريح بانتظار المراجعة: ${count}`, 'افتح لوحة المحرر لبدء مراجعتها.'],
};

const CORRECTED = {
  en: (reference) => [`An applicant sent a correction (${reference})`, 'Open the application to see what they wrote.'],
  ar: (reference) => [`أرسل مقدّم طلب تصحيحًا (${reference})`, 'افتح الطلب لقراءة ما كتبه.'],
};

function mail(user, [subject, body], path) {
  const text = [body, settings.publicUrl && `${settings.publicUrl}${path}`, settings.operatorName];
  return queueMail({ userId: user.id, to: user.email, subject, text: text.filter(Boolean).join('\n\n') });
}

/** `change` is a key of `NEWS`. */
export async function tellApplicant({ user_id: userId, reference }, change) {
  const user = await User.findByPk(userId);
  const [title, body] = NEWS[change][user.language];
  await mail(user, [`${title} (${reference})`, body], '/permit');
  const wording = Object.entries(NEWS[change]).map(([language, [title, body]]) => [language, { title, body }]);
  await queuePush({ userId, wording: Object.fromEntries(wording), data: { screen: 'Permit' } });
  // Only a push with no words wakes a closed app, which then fetches the PDFs.
  if (BRING_PDFS.includes(change)) await queuePush({ userId, wording: {} });
}

const ERASURE = {
  submitted: {
    en: (day) => [
      'Your passport details will be erased',
      `On ${day} we will erase this application's answers, documents and permits. Its reference and outcome stay. To keep a copy, choose Download my data in Profile before then.`,
    ],
    ar: (day) => [
      'ستُمحى بيانات جواز سفرك',
      `في ${day} سنمحو إجابات هذا الطلب ومستنداته وتصاريحه، ويبقى رقمه المرجعي ونتيجته. للاحتفاظ بنسخة، نزّل بياناتك من الملف الشخصي قبل ذلك.`,
    ],
  },
  unsent: {
    en: (day) => [
      'Your unsent permit application will be erased',
      `On ${day} we will erase it, with its documents. A draft is kept if you change it before then.`,
    ],
    ar: (day) => ['سيُمحى طلب التصريح الذي لم ترسله', `في ${day} سنمحوه مع مستنداته. تبقى المسودة إذا عدّلتها قبل ذلك.`],
  },
};

export async function tellOfErasure({ user_id: userId, reference, erase_on: date }) {
  const user = await User.findByPk(userId);
  const day = new Date(date).toLocaleDateString(user.language === 'ar' ? 'ar-u-nu-latn' : 'en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const [title, body] = ERASURE[reference ? 'submitted' : 'unsent'][user.language](day);
  await mail(user, [reference ? `${title} (${reference})` : title, body], '/permit');
}

async function mailEditors(words, subject) {
  for (const editor of await User.findAll({ where: { role: 'editor' } }))
    await mail(editor, words[editor.language](subject), '/editor');
}

export const tellEditorsOfCorrection = ({ reference }) => mailEditors(CORRECTED, reference);

/** Mails every editor, if any application has yet to be taken under review. */
export const remindEditors = () =>
  inTransaction(async () => {
    const count = await PermitApplication.count({ where: { state: 'submitted' } });
    if (count) await mailEditors(WAITING, count);
  });
