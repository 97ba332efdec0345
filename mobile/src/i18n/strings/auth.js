export default {
  auth: {
    tagline: [
      'Your permit, plan and help in Qatar, with or without a signal',
      'تصريحك وخطتك ومساعدتك في قطر، باتصال أو دونه',
    ],
    signIn: ['Sign in', 'تسجيل الدخول'],
    needed: ['Sign in to continue', 'سجّل الدخول للمتابعة'],
    expired: [
      'Your sign-in has ended. Sign in again; nothing on this device is lost.',
      'انتهت جلستك. سجّل الدخول من جديد، ولن يضيع شيء مما على هذا الجهاز.',
    ],
    email: ['Email', 'البريد الإلكتروني'],
    emailHint: ['New here? Your first code creates your account.', 'أول مرة؟ أول رمز يُنشئ حسابك.'],
    password: ['Password', 'كلمة المرور'],
    code: ['Six-digit code', 'الرمز المكوّن من ستة أرقام'],
    sendCode: ['Email me a code', 'أرسل لي رمزًا'],
    codeSent: [
      'We sent a code to {{email}}. It works for {{minutes}} minutes.',
      'أرسلنا رمزًا إلى {{email}}. يصلح لمدة {{minutes}} دقائق.',
    ],
    resend: ['Send a new code', 'أرسل رمزًا جديدًا'],
    resent: ['A new code is on its way', 'رمز جديد في الطريق'],
    otherEmail: ['Use another email', 'استخدم بريدًا آخر'],
    usePassword: ['Use a password', 'استخدم كلمة مرور'],
    useCode: ['No password, or forgot it? Use a code', 'لا كلمة مرور أو نسيتها؟ استخدم رمزًا'],
    visit: {
      title: ['Your visit (optional)', 'زيارتك (اختياري)'],
      nationality: ['Nationality', 'الجنسية'],
      start_date: ['Arriving', 'الوصول'],
      end_date: ['Leaving', 'المغادرة'],
      backwards: ['This is before you arrive.', 'هذا التاريخ قبل وصولك.'],
    },
    longCode: ['Long code', 'الرمز الطويل'],
    longCodeWhy: [
      'There have been too many tries for {{email}}. Enter the long code at the end of our newest email.',
      'جرت محاولات كثيرة للبريد {{email}}. أدخل الرمز الطويل الوارد في آخر أحدث رسالة منا.',
    ],
    factorWhy: [
      'One more step: enter the code that your authenticator app shows.',
      'خطوة أخيرة: أدخل الرمز الذي يعرضه تطبيق المصادقة.',
    ],
    factorCode: ['Authenticator code', 'رمز تطبيق المصادقة'],
    recoveryCode: ['Recovery code', 'رمز الاسترداد'],
    useRecovery: ['Use a recovery code', 'استخدم رمز استرداد'],
    useFactor: ['Use the authenticator app', 'استخدم تطبيق المصادقة'],
    startAgain: ['Start again', 'ابدأ من جديد'],
    guest: ['Continue as guest', 'المتابعة كضيف'],
  },
  errors: {
    bad_code: ['Enter the whole code from the email.', 'أدخل الرمز الوارد في الرسالة كاملًا.'],
    wrong_code: [
      'That code is wrong or has expired. Check it, or send a new one.',
      'الرمز خاطئ أو منتهي الصلاحية. تحقق منه أو أرسل رمزًا جديدًا.',
    ],
    wrong_password: ['That email and password do not match.', 'البريد وكلمة المرور غير متطابقين.'],
    use_a_code: [
      'Too many wrong passwords have been tried. Use an emailed code instead.',
      'جُرّبت كلمات مرور خاطئة كثيرة. استخدم رمز البريد بدلًا منها.',
    ],
    too_many_codes: [
      'Too many codes have been sent. Try again in ten minutes.',
      'أُرسلت رموز كثيرة. حاول مجددًا بعد عشر دقائق.',
    ],
    long_code_needed: [
      'Too many wrong codes have been tried. Enter the long code at the end of the email.',
      'جُرّبت رموز خاطئة كثيرة. أدخل الرمز الطويل الوارد في آخر الرسالة.',
    ],
    second_factor_needed: ['Enter the code from your authenticator app.', 'أدخل الرمز من تطبيق المصادقة.'],
    bad_second_factor: ['Enter the whole code.', 'أدخل الرمز كاملًا.'],
    wrong_second_factor: [
      'That code is wrong, or was used before. Try the next one.',
      'الرمز خاطئ أو استُخدم من قبل. جرّب الرمز التالي.',
    ],
    recovery_code_needed: [
      'Too many wrong codes have been tried today. Use a recovery code.',
      'جُرّبت رموز خاطئة كثيرة اليوم. استخدم رمز استرداد.',
    ],
    password_too_short: ['Use at least 8 characters.', 'استخدم 8 أحرف على الأقل.'],
  },
};
