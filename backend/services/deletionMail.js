import { deletionDueAt } from '#rules/account/deletion.js';
import { settings } from '../config/settings.js';
import { queueMail } from './messages/index.js';

const LOCALES = { en: 'en-GB', ar: 'ar-u-nu-latn' };

const written = (instant, language) =>
  instant.toLocaleString(LOCALES[language], { dateStyle: 'long', timeStyle: 'short', timeZone: 'Asia/Qatar' });

const REQUESTED = {
  en: ({ requested, due }) => ({
    subject: 'Your Visitor Companion data will be deleted',
    text: `We received your request to delete your data on ${requested} (Qatar time).

Your account, permit applications and their PDFs, trips and expenses will be deleted for good after ${due}. A trip that you share stays with your companions, without your name or tickets. Save any permit that you still need before then.

If you change your mind, or did not ask for this, sign in before then and choose "Keep my account" in Profile.`,
  }),
  ar: ({ requested, due }) => ({
    subject: 'ستُحذف بياناتك من رفيق الزائر',
    text: `استلمنا طلبك لحذف بياناتك في ${requested} (بتوقيت قطر).

سيُحذف حسابك وطلبات التصريح وملفاتها ورحلاتك ومصروفاتك نهائيًا بعد ${due}. تبقى الرحلة المشتركة عند مرافقيك دون اسمك وتذاكرك. احفظ أي تصريح ما زلت تحتاج إليه قبل ذلك.

إذا غيّرت رأيك أو لم تطلب ذلك، فسجّل الدخول قبل هذا الموعد واختر «الإبقاء على حسابي» من صفحة حسابي.`,
  }),
};

const CANCELLED = {
  en: {
    subject: 'Your Visitor Companion account stays',
    text: 'Your request to delete your data was cancelled. Nothing has been deleted.',
  },
  ar: { subject: 'حسابك في رفيق الزائر باقٍ', text: 'أُلغي طلب حذف بياناتك، ولم يُحذف شيء.' },
};

export function mailDeletionRequested({ id, email, language, deletion_requested_at: at }) {
  const { subject, text } = REQUESTED[language]({
    requested: written(at, language),
    due: written(deletionDueAt(at), language),
  });
  const link = settings.publicUrl ? `\n\n${settings.publicUrl}/delete-account` : '';
  return queueMail({ userId: id, to: email, subject, text: text + link });
}

export const mailDeletionCancelled = ({ id, email, language }) =>
  queueMail({ userId: id, to: email, ...CANCELLED[language] });
