import { queueMail } from './messages/index.js';

const WORDING = {
  passwordSet: {
    en: () => [
      'Your Visitor Companion password was changed',
      'Your password was changed, and your other devices were signed out.',
    ],
    ar: () => ['تغيّرت كلمة مرورك في رفيق الزائر', 'تغيّرت كلمة مرورك، وسُجّل خروجك من أجهزتك الأخرى.'],
  },
  secondFactorSet: {
    en: () => [
      'An authenticator app protects your Visitor Companion account',
      'An authenticator app was set up for your account, and your other devices were signed out. Any earlier app and recovery codes have stopped working.',
    ],
    ar: () => [
      'تطبيق مصادقة يحمي حسابك في رفيق الزائر',
      'أُعدّ تطبيق مصادقة لحسابك، وسُجّل خروجك من أجهزتك الأخرى. وتوقف أي تطبيق أو رموز استرداد سابقة عن العمل.',
    ],
  },
  secondFactorReset: {
    en: () => [
      'Your Visitor Companion authenticator app was removed',
      'The operator removed your authenticator app and signed you out. Sign in, and set one up again under Profile.',
    ],
    ar: () => [
      'أُزيل تطبيق المصادقة من حسابك في رفيق الزائر',
      'أزال المشغّل تطبيق المصادقة من حسابك وسجّل خروجك. سجّل الدخول وأعدّه من جديد من صفحة حسابي.',
    ],
  },
  recoveryCodeUsed: {
    en: (left) => [
      'A Visitor Companion recovery code was used',
      `One of your recovery codes was used. Codes left: ${left}. Setting up the authenticator app again gives you new ones.`,
    ],
    ar: (left) => [
      'استُخدم رمز استرداد في رفيق الزائر',
      `استُخدم أحد رموز الاسترداد الخاصة بك. الرموز المتبقية: ${left}. إعداد تطبيق المصادقة من جديد يمنحك رموزًا جديدة.`,
    ],
  },
};

const IF_NOT_YOU = {
  en: 'If you did not expect this, sign in with an emailed code and set a new password, which signs everyone else out. If you cannot, tell the operator.',
  ar: 'إذا لم تكن تتوقع ذلك فسجّل الدخول برمز البريد وعيّن كلمة مرور جديدة، فيُسجَّل خروج الجميع سواك. وإن لم تستطع فأبلغ المشغّل.',
};

export function mailAboutSecurity({ id, email, language }, event, detail) {
  const [subject, text] = WORDING[event][language](detail);
  return queueMail({ userId: id, to: email, subject, text: `${text}\n\n${IF_NOT_YOU[language]}` });
}
