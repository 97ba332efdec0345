export default {
  passport: {
    photograph: ['Photograph the passport', 'صوّر جواز السفر'],
    choose: ['Choose a picture', 'اختر صورة'],
    type: ['Type its two lines', 'اكتب سطريه'],
    privacy: [
      'Show the whole photo page. Our server reads it, and keeps it only if you attach it.',
      'أظهر صفحة الصورة كاملة. يقرؤها خادمنا، ولا يحتفظ بها إلا إذا أرفقتها.',
    ],
    title: ['Fill from passport', 'املأ من جواز السفر'],
    reading: ['Reading the passport…', 'جارٍ قراءة الجواز…'],
    retake: ['Take it again', 'أعد التصوير'],
    tryAgain: ['Send it again', 'أعد الإرسال'],
    orType: ['You can also close this and type the details.', 'يمكنك أيضًا إغلاق هذه النافذة وكتابة البيانات.'],
    advice: {
      no_passport_found: [
        'No passport page was found. Lay it flat and show the whole photo page, with the two lines at its foot. Identity cards and visas are not read.',
        'لم نجد صفحة جواز. ضعه مستويًا وأظهر صفحة الصورة كاملة مع السطرين في أسفلها. لا تُقرأ بطاقات الهوية والتأشيرات.',
      ],
      lines_cut_off: [
        'The two lines run off the edge. Step back until the whole page shows.',
        'السطران يتجاوزان حافة الصورة. ابتعد حتى تظهر الصفحة كاملة.',
      ],
      lines_too_small: [
        'The two lines are too small to read. Move closer, until the page fills the picture.',
        'السطران أصغر من أن يُقرآ. اقترب حتى تملأ الصفحة الصورة.',
      ],
      lines_too_dark: [
        'The picture is too dark. Move to a window or a lamp.',
        'الصورة معتمة. اقترب من نافذة أو مصباح.',
      ],
      lines_unclear: [
        'The two lines could not be read with certainty. Hold still, turn off the flash, and keep fingers and glare off them.',
        'تعذّرت قراءة السطرين بيقين. ثبّت يدك، وأطفئ الفلاش، وأبعد الأصابع والانعكاس عنهما.',
      ],
      connection_needed: ['Reading a picture needs a connection.', 'قراءة الصورة تحتاج إلى اتصال.'],
      reader_busy: [
        'Many passports are being read just now. Try again shortly.',
        'تُقرأ جوازات كثيرة الآن. حاول بعد قليل.',
      ],
    },
    confirm: [
      'Check the name and nationality against the passport. The number and dates have passed its check digits.',
      'طابق الاسم والجنسية مع الجواز. أما الرقم والتاريخان فقد اجتازت أرقام التحقق.',
    ],
    asRead: ['{{field}}, from the passport', '{{field}} من الجواز'],
    linesPicture: ['The two lines, from your picture', 'السطران من صورتك'],
    fill: ['Fill in', 'املأ'],
    fillAndAttach: ['Fill in and attach', 'املأ وأرفق'],
    label: ['Passport lines', 'سطرا الجواز'],
    how: [
      'Paste or type the two lines at the foot of the photo page, or use your keyboard’s text scan. They are read on this device.',
      'الصق أو اكتب السطرين في أسفل صفحة الصورة، أو استخدم مسح النص في لوحة المفاتيح. يُقرآن على هذا الجهاز.',
    ],
    slips: ['A character is wrong or missing in: {{fields}}.', 'يوجد حرف خاطئ أو ناقص في: {{fields}}.'],
    filled: ['Filled from the passport.', 'مُلئت البيانات من الجواز.'],
    unconfirmed: [
      'Check the name and nationality: the lines cannot confirm them.',
      'تحقق من الاسم والجنسية، فالسطران لا يؤكدانهما.',
    ],
    nameCut: [
      'The name fills the whole line and may be cut short. Complete it from the photo page.',
      'يملأ الاسم السطر كله وقد يكون ناقصًا. أكمله من صفحة الصورة.',
    ],
    unread: ['Enter this yourself: {{fields}}.', 'أدخل هذا بنفسك: {{fields}}.'],
  },
};
