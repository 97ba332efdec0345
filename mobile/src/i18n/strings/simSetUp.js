export default {
  sim: {
    setUp: {
      title: ['eSIM or card?', 'شريحة إلكترونية أم عادية؟'],
      hint: ['Check your phone, then follow the steps', 'افحص هاتفك ثم اتبع الخطوات'],
      kind: ['Kind', 'النوع'],
      stepsFor: ['Show the steps for', 'اعرض الخطوات لـ'],
      before: ['Before you fly', 'قبل السفر'],
      landing: ['On landing', 'عند الوصول'],
      network: ['Network settings', 'إعدادات الشبكة'],
      networkHint: [
        'If pages do not open, restart the phone, then check the access point name (APN) in its mobile network settings. For an operator not listed here, ask in the shop.',
        'إن لم تُفتح الصفحات فأعد تشغيل الهاتف، ثم راجع اسم نقطة الوصول (APN) في إعدادات شبكة الجوال. وللمشغّل غير المدرج هنا، اسأل في المتجر.',
      ],
      apn: ['{{operator}} APN', 'نقطة وصول {{operator}}'],
      moreSettings: ['More settings', 'إعدادات أخرى'],
    },
    check: {
      title: ['Check your phone', 'افحص هاتفك'],
      eid: {
        question: ['Dial {{code}}. Does it show an EID?', 'اطلب {{code}}. هل يظهر رقم EID؟'],
        hint: [
          'Or look for Add eSIM in your mobile network settings.',
          'أو ابحث عن إضافة شريحة إلكترونية في إعدادات شبكة الجوال.',
        ],
        yes: ['It shows an EID', 'يظهر رقم EID'],
        no: ['No EID', 'لا يظهر'],
      },
      locked: {
        question: ['Is it locked to your home network?', 'هل هو مقفل على شبكة بلدك؟'],
        hint: [
          'iPhone: Settings, General, About, Carrier Lock says No SIM restrictions when unlocked. Android: search Settings for SIM lock.',
          'آيفون: الإعدادات، عام، حول، قفل شركة الاتصالات: تظهر «لا توجد قيود على الشريحة» إن كان مفتوحًا. أندرويد: ابحث في الإعدادات عن قفل الشريحة.',
        ],
        yes: ['Locked', 'مقفل'],
        no: ['Unlocked', 'غير مقفل'],
      },
      verdicts: {
        either: [
          'Your phone takes an eSIM, so you can set it up before you fly. A card also works if it has a tray.',
          'يدعم هاتفك الشريحة الإلكترونية، فيمكنك تجهيزها قبل السفر. وتصلح العادية إن كان فيه درج لها.',
        ],
        card: ['Your phone needs a SIM card.', 'يحتاج هاتفك إلى شريحة عادية.'],
        locked: [
          "A locked phone takes no other network's SIM or eSIM. Have it unlocked, use roaming, or join a companion's hotspot.",
          'الهاتف المقفل لا يقبل شريحة شبكة أخرى، عادية أو إلكترونية. اطلب فتحه، أو استخدم التجوال أو نقطة اتصال رفيقك.',
        ],
      },
    },
    codes: {
      title: ['My eSIM codes', 'رموز شرائحي الإلكترونية'],
      hint: ['Keep an activation code, to show offline', 'احفظ رمز التفعيل ليظهر دون اتصال'],
      private: [
        'Codes stay on this device and never reach our server. Anyone who has a code can install its eSIM.',
        'تبقى الرموز على هذا الجهاز ولا تصل إلى خادمنا. من يملك الرمز يستطيع تثبيت شريحته.',
      ],
      add: ['Add a code', 'أضف رمزًا'],
      name: ['Whose is it? (optional)', 'لمن هو؟ (اختياري)'],
      paste: ['Paste the code', 'الصق الرمز'],
      pasteHint: [
        "It starts with {{start}}. The seller's whole message will do.",
        'يبدأ بـ {{start}}. يمكنك لصق رسالة البائع كلها.',
      ],
      keep: ['Keep this code', 'احفظ هذا الرمز'],
      fromPicture: ['Read a picture of its QR', 'اقرأ صورة رمز QR'],
      kept: ['Kept on this device', 'حُفظ على هذا الجهاز'],
      picture: ['QR code of {{name}}', 'رمز QR لـ {{name}}'],
      howTo: [
        'Another phone can scan this. On this one, choose Add eSIM in Settings, then enter the details by hand. Installing needs Wi-Fi or data.',
        'يمكن لهاتف آخر مسحه. وعلى هذا الهاتف اختر إضافة شريحة إلكترونية من الإعدادات ثم أدخل البيانات يدويًا. يحتاج التثبيت إلى اتصال بالإنترنت.',
      ],
      address: ['SM-DP+ address', 'عنوان \u2066SM-DP+\u2069'],
      matchingId: ['Activation code', 'رمز التفعيل'],
      copy: ['Copy: {{label}}', 'نسخ: {{label}}'],
      copyAll: ['Copy the whole code', 'انسخ الرمز كاملًا'],
      deleteTitle: ['Delete the code of {{name}}?', 'حذف رمز {{name}}؟'],
      deleteBody: [
        'The app keeps no other copy. An installed eSIM is not affected.',
        'لا يحتفظ التطبيق بنسخة أخرى. ولا تتأثر الشريحة المثبّتة.',
      ],
    },
  },
  errors: {
    no_activation_code: [
      'This holds no activation code. Copy all of it, from LPA onwards.',
      'لا يوجد هنا رمز تفعيل. انسخه كاملًا بدءًا من LPA.',
    ],
    no_code_in_picture: [
      "No eSIM's QR code was found in that picture. Crop it closer, or paste the code.",
      'لم يُعثر في الصورة على رمز QR لشريحة إلكترونية. قصّ الصورة حوله، أو الصق الرمز.',
    ],
    several_activation_codes: [
      'This holds more than one code. Add them one at a time.',
      'يوجد هنا أكثر من رمز. أضفها واحدًا واحدًا.',
    ],
    too_many_activation_codes: [
      'There is no room for another code. Delete one first.',
      'لا مكان لرمز آخر. احذف رمزًا أولًا.',
    ],
  },
};
