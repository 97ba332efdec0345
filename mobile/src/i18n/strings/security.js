export default {
  proof: {
    password: ['Current password', 'كلمة المرور الحالية'],
    justSignedIn: ['Just signed in with a code? Leave this empty.', 'دخلت للتو برمز؟ اترك هذا الحقل فارغًا.'],
    forgot: ['Forgot it? Email me a code', 'نسيتها؟ أرسل لي رمزًا'],
  },
  devices: {
    title: ['Signed-in devices', 'الأجهزة المسجَّل دخولها'],
    why: [
      'Sign out any device that you have lost or do not know, then change your password.',
      'سجّل الخروج من أي جهاز فقدته أو لا تعرفه، ثم غيّر كلمة المرور.',
    ],
    unnamed: ['Unnamed device', 'جهاز بلا اسم'],
    current: ['This device', 'هذا الجهاز'],
    since: ['Signed in on {{time}}', 'سُجّل الدخول في {{time}}'],
    used: ['Last used around {{date}}', 'آخر استخدام نحو {{date}}'],
    end: ['Sign out {{name}}', 'تسجيل الخروج من {{name}}'],
    question: ['Sign out {{name}}?', 'هل تريد تسجيل الخروج من {{name}}؟'],
    ended: ['That device is signed out', 'سُجّل الخروج من ذلك الجهاز'],
  },
  factor: {
    title: ['Authenticator app', 'تطبيق المصادقة'],
    state: {
      on: ['On', 'مفعّل'],
      off: ['Off', 'غير مفعّل'],
      needed: ['Needed for the editor console', 'مطلوب للوحة المحرر'],
    },
    why: [
      'Editors can read passports, so signing in also takes a code from an authenticator app on your phone. Turning it on signs your other devices out.',
      'يطّلع المحررون على جوازات السفر، لذا يتطلب الدخول أيضًا رمزًا من تطبيق مصادقة على هاتفك. تفعيله يسجّل خروجك من أجهزتك الأخرى.',
    ],
    setUp: ['Set it up', 'ابدأ الإعداد'],
    isOn: ['Your authenticator app is on.', 'تطبيق المصادقة مفعّل.'],
    replaceWhy: [
      'For a new phone or new recovery codes, set it up again. The present ones work until you finish.',
      'لهاتف جديد أو لرموز استرداد جديدة أعد الإعداد. تبقى الرموز الحالية صالحة حتى تنتهي.',
    ],
    replace: ['Set it up again', 'أعد الإعداد'],
    scan: [
      'Scan this with your authenticator app, then enter the code that it shows.',
      'امسح هذا الرمز بتطبيق المصادقة، ثم أدخل الرمز الذي يعرضه.',
    ],
    qr: ['QR code for your authenticator app', 'رمز QR لتطبيق المصادقة'],
    key: ['Or give the app this key', 'أو أدخل هذا المفتاح في التطبيق'],
    turnOn: ['Turn on', 'تفعيل'],
    codes: ['Recovery codes', 'رموز الاسترداد'],
    codesWhy: [
      'If you lose your phone, each of these signs you in once. Keep them away from it. They are shown only now.',
      'إذا فقدت هاتفك فكل رمز من هذه يُدخلك مرة واحدة. احفظها بعيدًا عنه. لن تُعرض مرة أخرى.',
    ],
    kept: ['I have saved them', 'حفظتها'],
  },
  errors: {
    proof_needed: ['Enter this, so that we know it is you.', 'أدخل هذا لنتأكد أنك صاحب الحساب.'],
    code_needed: [
      'So that we know it is you, enter the code that we have emailed.',
      'لنتأكد أنك صاحب الحساب، أدخل الرمز الذي أرسلناه إلى بريدك.',
    ],
    wrong_current_password: ['That is not your current password.', 'هذه ليست كلمة مرورك الحالية.'],
    password_too_common: [
      'That password is too easy to guess. Try a few unrelated words.',
      'يسهل تخمين كلمة المرور هذه. جرّب بضع كلمات لا رابط بينها.',
    ],
    enrolment_needed: ['Editors need an authenticator app', 'يحتاج المحررون إلى تطبيق مصادقة'],
    no_secret_offered: ['Go back, and start the setup again.', 'ارجع وابدأ الإعداد من جديد.'],
    waited_too_long: [
      'This has waited for over a year. Send it only if you still want it.',
      'انتظر هذا التغيير أكثر من سنة. أرسله فقط إن كنت ما زلت تريده.',
    ],
  },
};
