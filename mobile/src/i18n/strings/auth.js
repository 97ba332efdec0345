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
    guest: ['Continue as guest', 'المتابعة كضيف'],
  },
  errors: {
    bad_code: ['Enter the six digits from the email.', 'أدخل الأرقام الستة الواردة في الرسالة.'],
    wrong_code: [
      'That code is wrong or has expired. Check it, or send a new one.',
      'الرمز خاطئ أو منتهي الصلاحية. تحقق منه أو أرسل رمزًا جديدًا.',
    ],
    wrong_password: ['That email and password do not match.', 'البريد وكلمة المرور غير متطابقين.'],
    password_too_short: ['Use at least 8 characters.', 'استخدم 8 أحرف على الأقل.'],
  },
};
