export default {
  profile: {
    title: ['Profile & privacy', 'حسابي والخصوصية'],
    guest: ['Guest', 'ضيف'],
    guestHint: [
      'Sign in to apply for a permit, plan a trip and track spending.',
      'سجّل الدخول لتطلب التصريح وتخطط لرحلتك وتتابع مصروفاتك.',
    ],
    yourAccount: ['Your account', 'حسابك'],
    details: ['Name and nationality', 'الاسم والجنسية'],
    name: ['Name', 'الاسم'],
    nameHint: [
      'Only for greeting you. A permit uses the name in its application.',
      'للتحية فقط. يُستخدم في التصريح الاسم المكتوب في طلبه.',
    ],
    nationality: ['Nationality', 'الجنسية'],
    nationalityHint: ['Puts your embassy first in the guide.', 'تُظهر سفارتك أولًا في الدليل.'],
    noNationality: ['Add yours to find your embassy', 'أضف جنسيتك لتجد سفارتك'],
    notGiven: ['Not given', 'غير محددة'],
    saved: ['Profile saved', 'حُفظت بياناتك'],
    passwordSet: ['Change your password', 'غيّر كلمة المرور'],
    noPassword: ['None yet: you sign in with a code', 'لا توجد بعد: تدخل برمز'],
    passwordWhy: [
      'With a password you can sign in without waiting for an email. Saving one signs your other devices out.',
      'بكلمة المرور تدخل دون انتظار رسالة بريد. حفظها يسجّل خروجك من أجهزتك الأخرى.',
    ],
    newPassword: ['New password', 'كلمة المرور الجديدة'],
    showPassword: ['Show password', 'إظهار كلمة المرور'],
    passwordSaved: ['Password saved', 'حُفظت كلمة المرور'],
    thisDevice: ['On this device', 'على هذا الجهاز'],
    language: ['Language', 'اللغة'],
    thisLanguage: ['English', 'العربية'],
    location: ['Location', 'الموقع'],
    notifications: ['Notifications', 'الإشعارات'],
    permission: {
      granted: ['Allowed', 'مسموح'],
      unasked: ['Off', 'متوقف'],
      denied: ['Not allowed', 'غير مسموح'],
    },
    allow: ['Allow', 'السماح'],
    change: ['Change', 'تغيير'],
    inBrowser: ["Change it in your browser's site settings.", 'غيّر ذلك من إعدادات الموقع الإلكتروني في متصفحك.'],
    privacy: ['Privacy', 'الخصوصية'],
    yourData: ['Your data', 'بياناتك'],
    yourDataHint: [
      'Take a copy of everything we hold about you, or have it deleted.',
      'خذ نسخة من كل ما نحتفظ به عنك، أو اطلب حذفه.',
    ],
    download: ['Download my data', 'تنزيل بياناتي'],
    console: ['Editor console', 'لوحة المحرر'],
    signOut: ['Sign out', 'تسجيل الخروج'],
    cardTitle: ['Sign out and remove your medical card?', 'هل تريد الخروج وحذف بطاقتك الطبية؟'],
    cardBody: [
      'Your medical card, and those of your companions, are kept only on this device. Signing out removes them for good.',
      'بطاقتك الطبية وبطاقات مرافقيك محفوظة على هذا الجهاز فقط. تسجيل الخروج يحذفها نهائيًا.',
    ],
    unsentTitle: ['Sign out and lose unsent changes?', 'هل تريد الخروج وفقدان التغييرات غير المرسلة؟'],
    unsentBody: [
      'Some changes have not reached the server. Signing out removes them from this device for good.',
      'بعض التغييرات لم تصل إلى الخادم. تسجيل الخروج يحذفها من هذا الجهاز نهائيًا.',
    ],
  },
  deletion: {
    title: ['Delete your data', 'حذف بياناتك'],
    heading: ['Deleting your Visitor Companion account', 'حذف حسابك في رفيق الزائر'],
    what: [
      'Your account, permit applications and their PDFs, trips and expenses are deleted for good. A trip that you share stays with your companions, without your name or tickets. Save any permit that you still need.',
      'يُحذف حسابك وطلبات التصريح وملفاتها ورحلاتك ومصروفاتك نهائيًا. تبقى الرحلة المشتركة عند مرافقيك دون اسمك وتذاكرك. احفظ أي تصريح ما زلت تحتاج إليه.',
    ],
    grace: ['You have {{days}} to change your mind.', 'لديك {{days}} للتراجع.'],
    kept: [
      'Only a scrambled form of your account number stays, so that your devices clear themselves. Details already passed to the authorities with an application are outside this app.',
      'لا يبقى سوى صيغة معمّاة من رقم حسابك لتمسح أجهزتك بياناتها تلقائيًا. أما ما أُحيل إلى الجهات الرسمية مع طلب تصريح فهو خارج هذا التطبيق.',
    ],
    signInFirst: [
      'Sign in with the email of your account, so that we know it is you. You do not need the phone app.',
      'سجّل الدخول ببريد حسابك لنتأكد أنك صاحبه. لا تحتاج إلى تطبيق الهاتف.',
    ],
    request: ['Request data deletion', 'طلب حذف البيانات'],
    question: ['Delete all your data?', 'هل تريد حذف كل بياناتك؟'],
    confirm: ['Delete my data', 'احذف بياناتي'],
    received: ['Your deletion request was received', 'استلمنا طلب الحذف'],
    pending: ['Due to be deleted', 'بانتظار الحذف'],
    requestedOn: ['Deletion requested on {{time}}', 'طُلب الحذف في {{time}}'],
    dueAfter: [
      'Your data will be deleted after {{due}}, Qatar time. We also confirm this by email.',
      'ستُحذف بياناتك بعد {{due}} بتوقيت قطر. وسنؤكد ذلك بالبريد أيضًا.',
    ],
    imminent: ['Your data will be deleted within a day.', 'ستُحذف بياناتك خلال يوم.'],
    keep: ['Keep my account', 'الإبقاء على حسابي'],
    cancelled: ['Deletion cancelled. Your account stays.', 'أُلغي الحذف، وحسابك باقٍ.'],
  },
  privacy: {
    title: ['What we collect and why', 'ما نجمعه ولماذا'],
    manage: ['Download or delete your data', 'تنزيل بياناتك أو حذفها'],
    topics: {
      account: {
        title: ['Your email and profile', 'بريدك وبيانات حسابك'],
        text: [
          'Your email signs you in and brings permit news, in your language. Name and nationality are optional. We keep the kind of each device that signs in, so that you can spot a stranger. A guest gives none of these.',
          'بريدك لتسجيل الدخول ولتصلك أخبار التصريح بلغتك. الاسم والجنسية اختياريان. ونحتفظ بنوع كل جهاز يسجّل الدخول لتتعرف على أي غريب. ولا يقدّم الضيف شيئًا من ذلك.',
        ],
      },
      permit: {
        title: ['Permit applications', 'طلبات التصريح'],
        text: [
          'Your name, birth date, passport details, travel dates and address. Editors see them only once you submit, to pass them to the authorities and record the decision. They are stored encrypted, and erased some months after your departure. We tell you two weeks before.',
          'اسمك وتاريخ ميلادك وبيانات جوازك ومواعيد سفرك وعنوانك. لا يراها المحررون إلا بعد تقديم الطلب، ليحيلوها إلى الجهات الرسمية ويسجّلوا القرار. تُحفظ مشفّرة وتُمحى بعد مغادرتك بأشهر، ونبلغك قبل ذلك بأسبوعين.',
        ],
      },
      plans: {
        title: ['Trips and spending', 'الرحلات والمصروفات'],
        text: [
          'Kept on the server so that they reach your other devices. Editors cannot see them.',
          'تُحفظ على الخادم لتصل إلى أجهزتك الأخرى. لا يستطيع المحررون رؤيتها.',
        ],
      },
      position: {
        title: ['Your location stays on this device', 'موقعك يبقى على هذا الجهاز'],
        text: [
          'It sorts places by distance and plans routes, and is never sent to our server. Others get it only when you share it, or open a ride app from here.',
          'يُستخدم لترتيب الأماكن حسب البعد وتخطيط المسارات، ولا يُرسل إلى خادمنا أبدًا. ولا يصل إلى غيرك إلا حين تشاركه أو تفتح تطبيق سيارات أجرة من هنا.',
        ],
      },
      medical: {
        title: ['So does your medical card', 'وكذلك بطاقتك الطبية'],
        text: [
          'It is for showing to whoever helps you, and is never sent to our server.',
          'هي لتعرضها على من يساعدك، ولا تُرسل إلى خادمنا أبدًا.',
        ],
      },
      device: {
        title: ['A device identifier', 'معرّف الجهاز'],
        text: [
          'If you allow notifications, we keep a token for this device to send them through Expo, Apple or Google. They hold no passport details.',
          'إذا سمحت بالإشعارات نحتفظ برمز لهذا الجهاز لنرسلها عبر Expo أو Apple أو Google. ولا تحمل أي بيانات من جوازك.',
        ],
      },
      others: {
        title: ['No tracking', 'لا تتبّع'],
        text: [
          'There are no adverts or analytics. Your data is encrypted in transit. Where a Google map is shown, Google learns which area you look at.',
          'لا إعلانات ولا أدوات تحليل. بياناتك مشفّرة أثناء نقلها. وحين تُعرض خريطة Google تعرف Google المنطقة التي تنظر إليها.',
        ],
      },
    },
  },
  credits: {
    title: ['Credits', 'المصادر'],
    intro: [
      'The guide and its offline map are built on open data from these projects. The first places remain under the Open Database License.',
      'يقوم الدليل وخريطته التي تعمل دون اتصال على بيانات مفتوحة من هذه المشاريع. وتبقى الأماكن الأولى خاضعة لرخصة قاعدة البيانات المفتوحة.',
    ],
    others: [
      "Train times are estimated from Qatar Rail's station sheets. Emergency departments are from Hamad Medical Corporation's list, and SIM prices from the operators' tariffs.",
      'مواعيد القطارات تقديرية من جداول محطات الريل. وأقسام الطوارئ من قائمة مؤسسة حمد الطبية، وأسعار الشرائح من تعرفة المشغّلين.',
    ],
    models: [
      'The Arabic of the app and most Arabic place names are model-translated, and the sorting of places into sections is model-labelled.',
      'ترجم نموذج ذكاء اصطناعي نصوص التطبيق العربية ومعظم أسماء الأماكن، وصنّف الأماكن في أقسامها.',
    ],
  },
  errors: {
    too_late_to_cancel: ['The time for cancelling has passed.', 'انتهت مهلة التراجع.'],
  },
};
