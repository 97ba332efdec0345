import { FEED_PROBLEMS } from '@visitor-companion/rules/content/importWords.js';

export default {
  feeds: {
    title: ['Transit feeds', 'جداول النقل'],
    intro: [
      'Visitors see every feed together. Import under a new name to add one, or under an existing name to replace it.',
      'يرى الزوار كل الجداول معًا. استورد باسم جديد لإضافة جدول، أو باسم موجود لاستبداله.',
    ],
    none: ['There are no feeds, so visitors have no timetable', 'لا توجد جداول، فلا مواعيد لدى الزوار'],
    name: ['Name', 'الاسم'],
    timetable: ['Timetable', 'المواعيد'],
    estimated: ['Estimated', 'تقديرية'],
    weekOf: ['Week of {{date}}', 'أسبوع {{date}}'],
    updated: ['Updated', 'آخر تحديث'],
    counts: { stops: ['Stops', 'المحطات'], lines: ['Lines', 'الخطوط'] },
    someSuspended: ['{{lines}} ({{suspended}} suspended)', '{{lines}} (المتوقف {{suspended}})'],
    linesOf: ['Lines of “{{name}}”', 'خطوط «{{name}}»'],
    suspend: ['Suspend', 'إيقاف'],
    resume: ['Resume', 'استئناف'],
    suspended: ['Suspended', 'متوقف'],
    replace: ['Replace', 'استبدال'],
    remove: ['Remove', 'إزالة'],
    removeTitle: ['Remove the feed “{{name}}”?', 'هل تريد إزالة الجدول «{{name}}»؟'],
    removeBody: [
      'Its stops and lines leave every phone. Only an import can bring them back.',
      'ستُزال محطاته وخطوطه من كل الهواتف، ولا يعيدها إلا الاستيراد.',
    ],
    removed: ['Feed removed', 'أُزيل الجدول'],

    import: ['Import a feed', 'استيراد جدول'],
    file: ['GTFS zip', 'ملف GTFS المضغوط'],
    fileHint: ['Up to 500 MB unpacked.', 'حتى 500 ميغابايت بعد فك الضغط.'],
    nameHint: ['Such as buses or metro.', 'مثل buses أو metro.'],
    week: ['Sunday of the week to take', 'يوم الأحد من الأسبوع المطلوب'],
    weekHint: ['Leave it empty for this week.', 'اتركه فارغًا لهذا الأسبوع.'],
    preview: ['Preview', 'معاينة'],
    confirm: ['Import', 'استيراد'],
    imported: ['The feed “{{name}}” was imported', 'تم استيراد الجدول «{{name}}»'],
    progress: ['{{label}} – {{percent}}%', '{{label}} – {{percent}}٪'],
    stages: {
      sending: ['Sending the file', 'جارٍ إرسال الملف'],
      waiting: ['Waiting to start', 'بانتظار البدء'],
      reading: ['Reading the file', 'جارٍ قراءة الملف'],
      packing: ['Building the timetable', 'جارٍ بناء المواعيد'],
      drawing: ['Drawing the map', 'جارٍ رسم الخريطة'],
      routing: ['Working out routes', 'جارٍ حساب المسارات'],
      saving: ['Saving', 'جارٍ الحفظ'],
    },
    effects: {
      adds: [
        'This adds the feed “{{name}}”. Nothing is saved until you import it.',
        'سيُضاف الجدول «{{name}}». لا يُحفظ شيء قبل الاستيراد.',
      ],
      replaces: [
        'This replaces the whole feed “{{name}}”. Nothing is saved until you import it.',
        'سيُستبدل الجدول «{{name}}» كاملًا. لا يُحفظ شيء قبل الاستيراد.',
      ],
      unchanged: ['The feed “{{name}}” already has this timetable.', 'الجدول «{{name}}» يحوي هذه المواعيد بالفعل.'],
    },
    changes: [
      '{{added}} added, {{changed}} changed, {{removed}} removed',
      'المضاف {{added}}، المعدَّل {{changed}}، المُزال {{removed}}',
    ],
    workingDay: ['A usual working day', 'يوم عمل عادي'],
    tripsOn: ['Trips: {{trips}}, as on {{date}}', 'الرحلات: {{trips}}، كما في {{date}}'],
    warnings: {
      days_differ: [
        'These dates differ from other weeks, so an ordinary day was taken for each: {{value}}.',
        'تختلف هذه التواريخ عن الأسابيع الأخرى، فاعتُمد لكل منها يوم عادي: {{value}}.',
      ],
      other_time_zone: [
        'The feed keeps the time of {{value}}. Its times are shown unchanged, as Qatar time.',
        'يتبع الجدول توقيت {{value}}. تُعرض مواعيده كما هي على أنها بتوقيت قطر.',
      ],
      outside_qatar: ['Stops outside Qatar: {{value}}.', 'محطات خارج قطر: {{value}}.'],
      other_modes: [
        'Lines left out because they are not bus, tram or metro: {{value}}.',
        'خطوط استُبعدت لأنها ليست حافلات أو ترام أو مترو: {{value}}.',
      ],
      unknown_transfers: [
        'Rows of transfers.txt left out because they name an unknown stop: {{value}}.',
        'صفوف من transfers.txt استُبعدت لأنها تذكر محطة غير معروفة: {{value}}.',
      ],
      on_demand_trips: [
        'Trips left out because they run on demand (GTFS-Flex): {{value}}.',
        'رحلات استُبعدت لأنها تعمل عند الطلب (GTFS-Flex): {{value}}.',
      ],
      short_trips: [
        'Trips left out because they have fewer than two stops: {{value}}.',
        'رحلات استُبعدت لأن لها أقل من محطتين: {{value}}.',
      ],
    },
    where: {
      file: ['File', 'الملف'],
      row: ['Row', 'الصف'],
      column: ['Column', 'العمود'],
      value: ['Value', 'القيمة'],
      problem: ['Problem', 'المشكلة'],
    },
    problems: FEED_PROBLEMS,
  },
  errors: {
    bad_feed: [
      'Nothing was imported. Mend what is listed below, then try again.',
      'لم يُستورد شيء. صحّح ما يلي ثم حاول مرة أخرى.',
    ],
    bad_feed_name: ['Use letters, digits, spaces and hyphens.', 'استخدم الحروف والأرقام والمسافات والشرطات.'],
    feed_file_needed: ['Choose a file.', 'اختر ملفًا.'],
    feed_too_large: [
      'The feed is over a limit: 500 MB unpacked, 1,000 files, 2,000,000 trips or 500,000 transfers.',
      'تجاوز الجدول أحد الحدود: 500 ميغابايت بعد فك الضغط، أو 1000 ملف، أو مليونا رحلة، أو 500 ألف تبديل.',
    ],
    not_sunday: ['Choose a Sunday.', 'اختر يوم أحد.'],
  },
};
