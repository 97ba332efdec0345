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
    linesOf: ['Lines of {{name}}', 'خطوط {{name}}'],
    suspend: ['Suspend', 'إيقاف'],
    resume: ['Resume', 'استئناف'],
    suspended: ['Suspended', 'متوقف'],
    replace: ['Replace', 'استبدال'],
    remove: ['Remove', 'إزالة'],
    removeTitle: ['Remove the feed {{name}}?', 'هل تريد إزالة الجدول {{name}}؟'],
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
    imported: ['The feed {{name}} was imported', 'تم استيراد الجدول {{name}}'],
    progress: ['{{label}} – {{percent}}%', '{{label}} – {{percent}}٪'],
    stages: {
      sending: ['Sending the file', 'جارٍ إرسال الملف'],
      waiting: ['Waiting to start', 'بانتظار البدء'],
      reading: ['Reading the feed', 'جارٍ قراءة الجدول'],
      packing: ['Building the timetable', 'جارٍ بناء المواعيد'],
      saving: ['Saving', 'جارٍ الحفظ'],
    },
    effects: {
      adds: [
        'This adds the feed {{name}}. Nothing is saved until you import it.',
        'سيُضاف الجدول {{name}}. لا يُحفظ شيء قبل الاستيراد.',
      ],
      replaces: [
        'This replaces the whole feed {{name}}. Nothing is saved until you import it.',
        'سيُستبدل الجدول {{name}} كاملًا. لا يُحفظ شيء قبل الاستيراد.',
      ],
      unchanged: ['The feed {{name}} already has this timetable.', 'الجدول {{name}} يحوي هذه المواعيد بالفعل.'],
    },
    changes: [
      '{{added}} added, {{changed}} changed, {{removed}} removed',
      'المضاف {{added}}، المعدَّل {{changed}}، المُزال {{removed}}',
    ],
    days: {
      weekday: ['Sunday to Thursday', 'من الأحد إلى الخميس'],
      friday: ['Friday', 'الجمعة'],
      saturday: ['Saturday', 'السبت'],
    },
    tripsOn: ['Trips: {{trips}}, as on {{date}}', 'الرحلات: {{trips}}، كما في {{date}}'],
    warnings: {
      days_differ: [
        'These days differ from the weekday timetable that was taken: {{value}}.',
        'تختلف هذه الأيام عن مواعيد أيام العمل المعتمدة: {{value}}.',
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
    problems: {
      not_a_zip: ['This is not a zip file, or it is damaged.', 'هذا ليس ملفًا مضغوطًا، أو أنه تالف.'],
      several_feeds: [
        'The zip holds more than one feed. Import one at a time.',
        'يحوي الملف أكثر من جدول. استورد جدولًا واحدًا في كل مرة.',
      ],
      missing_file: ['The feed lacks this file.', 'ينقص الجدولَ هذا الملف.'],
      missing_column: ['The header lacks this column.', 'ينقص صفَّ العناوين هذا العمود.'],
      repeated_column: ['The header has this column twice.', 'هذا العمود مكرر في صف العناوين.'],
      not_utf8: [
        'The file is not UTF-8 text. Save it again as UTF-8.',
        'الملف ليس نصًا بترميز UTF-8. احفظه من جديد بهذا الترميز.',
      ],
      bad_csv: [
        'A quotation mark is not closed, or the row is too long.',
        'علامة اقتباس غير مغلقة، أو الصف أطول من المسموح.',
      ],
      extra_cells: [
        'The row has more cells than the header. Put quotation marks around a value that holds the separator.',
        'خلايا الصف أكثر من العناوين. ضع القيمة التي تحوي الفاصل بين علامتي اقتباس.',
      ],
      required: ['A value is needed.', 'القيمة مطلوبة.'],
      too_long: ['The value is too long.', 'القيمة أطول من المسموح.'],
      bad_number: ['This is not a number that the column allows.', 'هذا ليس رقمًا يقبله العمود.'],
      bad_date: ['Write the date as YYYYMMDD.', 'اكتب التاريخ بالصيغة YYYYMMDD.'],
      bad_time: ['Write the time as HH:MM:SS, below 48:00:00.', 'اكتب الوقت بالصيغة HH:MM:SS، وأقل من 48:00:00.'],
      swapped_position: ['Latitude and longitude are swapped.', 'خط العرض وخط الطول معكوسان.'],
      repeated_id: ['An earlier row has this value, with other details.', 'وردت هذه القيمة في صف سابق بتفاصيل مختلفة.'],
      unknown_id: ['Nothing in the feed has this id.', 'لا شيء في الجدول يحمل هذا المعرّف.'],
      not_a_platform: [
        'A trip can call only at a stop or a platform, not at a station or an entrance.',
        'تتوقف الرحلة عند موقف أو رصيف فقط، لا عند محطة جامعة أو مدخل.',
      ],
      time_goes_back: [
        'This time is earlier than the one before it. Write times after midnight as 24:10:00.',
        'هذا الوقت أبكر مما قبله. اكتب ما بعد منتصف الليل هكذا: 24:10:00.',
      ],
      no_end_time: ['The first and last stops of a trip need a time.', 'يلزم وقت لأول محطة وآخر محطة في الرحلة.'],
      no_service: [
        'No trip runs in the chosen week. Choose a week within the dates of the feed.',
        'لا رحلات في الأسبوع المختار. اختر أسبوعًا ضمن تواريخ الجدول.',
      ],
      no_trips: [
        'No bus, tram or metro trip with two or more stops runs on the chosen days.',
        'لا توجد في الأيام المختارة رحلة حافلة أو ترام أو مترو لها محطتان أو أكثر.',
      ],
    },
  },
  errors: {
    bad_feed: [
      'Nothing was imported. Mend what is listed below, then try again.',
      'لم يُستورد شيء. صحّح ما يلي ثم حاول مرة أخرى.',
    ],
    bad_feed_name: ['Use letters, digits, spaces and hyphens.', 'استخدم الحروف والأرقام والمسافات والشرطات.'],
    feed_file_needed: ['Choose a file.', 'اختر ملفًا.'],
    feed_too_large: [
      'The feed is over a limit: 500 MB unpacked, 1,000 files or 2,000,000 trips.',
      'تجاوز الجدول أحد الحدود: 500 ميغابايت بعد فك الضغط، أو 1000 ملف، أو مليونا رحلة.',
    ],
    not_sunday: ['Choose a Sunday.', 'اختر يوم أحد.'],
  },
};
