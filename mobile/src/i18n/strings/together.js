export default {
  together: {
    title: ['Plan together', 'خطّطوا معًا'],
    open: ['Invite companions, or send family a link', 'ادعُ مرافقيك أو أرسل رابطًا إلى أهلك'],
    sharedWith: ['With {{names}}', 'مع {{names}}'],
    whatIsShared: [
      'Members see and edit the plan, flights, stays and tickets. Permits, spending and medical cards are never shared.',
      'يرى الأعضاء الخطة والرحلات الجوية والإقامات والتذاكر ويعدّلونها. لا تُشارَك التصاريح ولا المصروفات ولا البطاقات الطبية أبدًا.',
    ],
    name: ['Your name', 'اسمك'],
    nameHint: ['Your companions see it beside your changes.', 'يراه مرافقوك بجانب تعديلاتك.'],
    members: ['On this trip', 'في هذه الرحلة'],
    owner: ['Owner', 'صاحب الرحلة'],
    you: ['You', 'أنت'],
    someone: ['A companion', 'أحد المرافقين'],
    addedBy: ['Added by {{name}}', 'أضافها: {{name}}'],
    changedBy: ['Changed by {{name}}', 'آخر تعديل: {{name}}'],
    gone: ['“{{trip}}” is no longer shared with you.', 'لم تعد رحلة «{{trip}}» مشتركة معك.'],
    notOnTrip: ['This trip is not on your account', 'هذه الرحلة ليست في حسابك'],
    end: ['End it', 'إنهاء'],
    invite: {
      title: ['Invite companions', 'دعوة المرافقين'],
      body: ['Anyone with the link or the code can join.', 'يمكن لكل من لديه الرابط أو الرمز أن ينضم.'],
      make: ['Make an invitation', 'إنشاء دعوة'],
      code: ['Invitation code', 'رمز الدعوة'],
      send: ['Send the invitation', 'إرسال الدعوة'],
      message: [
        'Join my trip to Qatar ({{trip}}): {{link}}\nOr in Visitor Companion, open Trip plan, choose Join a trip and enter {{code}}',
        'انضم إلى رحلتي إلى قطر ({{trip}}): {{link}}\nأو افتح خطة الرحلة في «رفيق الزائر» واختر «الانضمام إلى رحلة» وأدخل {{code}}',
      ],
      end: ['End the invitation', 'إنهاء الدعوة'],
      endBody: [
        'Nobody else can join with it. Those who have joined stay until you remove them or stop sharing.',
        'لن ينضم بها أحد آخر. يبقى من انضموا حتى تزيلهم أو توقف المشاركة.',
      ],
    },
    page: {
      title: ['A page for family at home', 'صفحة للأهل'],
      body: [
        'Anyone with its link reads the current plan and its notes, with no account. It shows no booking references or tickets.',
        'يقرأ كل من لديه رابطها الخطة الحالية وملاحظاتها دون حساب. لا تعرض أرقام الحجز ولا التذاكر.',
      ],
      make: ['Make the page', 'إنشاء الصفحة'],
      send: ['Send the link', 'إرسال الرابط'],
      open: ['Open the page', 'فتح الصفحة'],
      end: ['End the page', 'إنهاء الصفحة'],
      endBody: ['Its link stops working at once.', 'يتوقف رابطها فورًا.'],
    },
    calendar: {
      title: ['In your calendar', 'في تقويمك'],
      body: [
        'An address that your calendar checks for changes by itself. Some calendars take up to a day.',
        'عنوان يجلب منه تقويمك التغييرات تلقائيًا. قد تتأخر بعض التقويمات يومًا.',
      ],
      make: ['Make an address', 'إنشاء عنوان'],
      subscribe: ['Add to my calendar', 'إضافة إلى تقويمي'],
      copy: ['Copy the address', 'نسخ العنوان'],
      end: ['End the address', 'إنهاء العنوان'],
      endBody: ['Calendars that follow it get no more changes.', 'لن تصل تغييرات أخرى إلى التقويمات التي تتابعه.'],
    },
    remove: {
      action: ['Remove', 'إزالة'],
      label: ['Remove {{name}}', 'إزالة {{name}}'],
      question: ['Remove {{name}}?', 'هل تريد إزالة {{name}}؟'],
      body: [
        'The trip leaves their devices, and the invitation ends so that they cannot use it again. If you sent them the page for family, end that too.',
        'تُحذف الرحلة من أجهزة هذا الشخص، وتنتهي الدعوة كي لا تُستخدم من جديد. إن كنت أرسلت إليه صفحة الأهل فأنهِها أيضًا.',
      ],
    },
    stop: {
      action: ['Stop sharing', 'إيقاف المشاركة'],
      question: ['Stop sharing this trip?', 'هل تريد إيقاف مشاركة هذه الرحلة؟'],
      body: [
        'The trip leaves everyone else’s devices, and all its links end. You keep the whole plan.',
        'تُحذف الرحلة من أجهزة الآخرين وتنتهي كل روابطها. تبقى الخطة كاملة عندك.',
      ],
    },
    leave: {
      action: ['Leave the trip', 'مغادرة الرحلة'],
      question: ['Leave this trip?', 'هل تريد مغادرة هذه الرحلة؟'],
      body: [
        'It leaves your devices. What you added, tickets included, stays with the others.',
        'تُحذف من أجهزتك. يبقى ما أضفته، ومنه التذاكر، عند الآخرين.',
      ],
    },
    deleteForAll: ['It is deleted for your companions too.', 'تُحذف عند مرافقيك أيضًا.'],
    join: {
      title: ['Join a trip', 'الانضمام إلى رحلة'],
      hint: ['With a companion’s code', 'برمز من أحد مرافقيك'],
      body: [
        'Join a companion’s trip to plan it together, offline too.',
        'انضم إلى رحلة مرافقك لتخطّطا لها معًا، ولو دون اتصال.',
      ],
      codeHint: ['Twelve letters and digits, from the trip’s owner.', 'اثنا عشر حرفًا ورقمًا، من صاحب الرحلة.'],
      action: ['Join the trip', 'انضمام'],
    },
    history: {
      title: ['Who changed what', 'من غيّر ماذا'],
      none: ['No changes yet.', 'لا تغييرات بعد.'],
      more: ['Earlier changes', 'تغييرات أقدم'],
      kinds: {
        create: ['{{name}} added {{what}}', 'إضافة من {{name}}: {{what}}'],
        update: ['{{name}} changed {{what}}', 'تعديل من {{name}}: {{what}}'],
        delete: ['{{name}} deleted {{what}}', 'حذف من {{name}}: {{what}}'],
        order: ['{{name}} reordered {{what}}', 'إعادة ترتيب من {{name}}: {{what}}'],
        join: ['{{name}} joined', 'انضمام {{name}}'],
        leave: ['{{name}} is no longer on the trip', 'خروج {{name}} من الرحلة'],
      },
    },
    print: {
      title: ['Print', 'طباعة'],
      hint: ['Every day on paper, or as a PDF', 'كل الأيام على ورق أو في ملف PDF'],
      footer: [
        'Times are local: Qatar is UTC+3. In an emergency, call 999.',
        'الأوقات بالتوقيت المحلي. في الطوارئ اتصل بالرقم 999.',
      ],
    },
  },
  errors: {
    bad_invite: ['The code has twelve letters and digits.', 'يتكوّن الرمز من اثني عشر حرفًا ورقمًا.'],
    invite_ended: [
      'This invitation has ended, or the code is mistyped. Ask the trip’s owner for a new one.',
      'انتهت هذه الدعوة أو أن الرمز غير صحيح. اطلب دعوة جديدة من صاحب الرحلة.',
    ],
    trip_full: ['This trip has no room for more members.', 'لا تتسع هذه الرحلة لأعضاء آخرين.'],
    owner_only: ['Only the trip’s owner can do this.', 'هذا متاح لصاحب الرحلة وحده.'],
  },
};
