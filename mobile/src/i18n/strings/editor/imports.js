export default {
  imports: {
    title: ['Import and export', 'الاستيراد والتصدير'],
    hint: [
      'An Excel (.xlsx) or CSV file of up to {{megabytes}} MB. Start from an export, which has every column. You see a preview before anything changes.',
      'ملف Excel أو CSV حتى {{megabytes}} ميغابايت. ابدأ من ملف مصدَّر ففيه كل الأعمدة. تظهر لك معاينة قبل أي تغيير.',
    ],
    placesHint: [
      'An Excel (.xlsx) or CSV file or an OpenStreetMap extract (Overpass JSON) of up to {{megabytes}} MB. An export has every column. You see a preview before anything changes.',
      'ملف Excel أو CSV أو مستخرج من OpenStreetMap بصيغة Overpass JSON حتى {{megabytes}} ميغابايت. في الملف المصدَّر كل الأعمدة. تظهر لك معاينة قبل أي تغيير.',
    ],
    choose: ['Choose a file', 'اختيار ملف'],
    export: ['Export as CSV', 'تصدير بصيغة CSV'],
    exportWorkbook: ['Export for Excel', 'تصدير إلى Excel'],
    checkAgain: ['Check the file again', 'فحص الملف من جديد'],
    confirm: {
      both: ['Add {{added}} and change {{changed}}', 'إضافة {{added}} وتعديل {{changed}}'],
      added: ['Add {{added}}', 'إضافة {{added}}'],
      changed: ['Change {{changed}}', 'تعديل {{changed}}'],
    },
    outcomes: {
      previewed: ['This is a preview. Nothing has changed yet.', 'هذه معاينة. لم يتغير شيء بعد.'],
      same: ['This file would change nothing.', 'لن يغيّر هذا الملف شيئًا.'],
      done: ['Imported. Visitors get it at their next sync.', 'تم الاستيراد. يصل إلى الزوار عند المزامنة التالية.'],
    },
    counts: { added: ['New', 'جديد'], changed: ['Changed', 'معدَّل'], unchanged: ['Unchanged', 'دون تغيير'] },
    listed: { added: ['To be added', 'ما سيُضاف'], changed: ['To be changed', 'ما سيُعدَّل'] },
    firstOf: ['The first {{shown}} of {{total}}', 'أول {{shown}} من {{total}}'],
    changes: ['Changes', 'التغييرات'],
    change: ['{{column}}: {{from}} → {{to}}', '\u200f{{column}}: من {{from}} إلى {{to}}'],
    empty: ['(empty)', '(فارغ)'],
    notes: {
      unknown_columns: ['Columns that were not read: {{value}}', 'أعمدة لم تُقرأ: {{value}}'],
      other_sheets: ['Sheets that were not read: {{value}}', 'أوراق لم تُقرأ: {{value}}'],
      private_home: [
        'Elements that seem to be private homes, left out: {{value}}',
        'عناصر تبدو منازل خاصة فاستُبعدت: {{value}}',
      ],
      repeated_rows: ['Repeated rows, read once: {{value}}', 'صفوف مكررة قُرئت مرة واحدة: {{value}}'],
      rows_in_cell: [
        'Rows with a cell that seems to hold further rows, as after a stray quotation mark: {{value}}',
        'صفوف فيها خلية يبدو أنها تضم صفوفًا أخرى بسبب علامة اقتباس زائدة: {{value}}',
      ],
      hours_kept: [
        'Places that keep their hours despite yes under open_24_7 (clear the hours to make one 24/7): {{value}}',
        'أماكن بقيت ساعاتها رغم yes في open_24_7 (امسح الساعات لجعل المكان مفتوحًا على مدار الساعة): {{value}}',
      ],
      holiday_hours: [
        'Places whose hours on public holidays were left out: {{value}}',
        'أماكن استُبعدت ساعاتها في العطل الرسمية: {{value}}',
      ],
      unknown_hours: [
        'Places whose hours cannot be represented, so are unknown: {{value}}',
        'أماكن تعذّر تمثيل ساعاتها فصارت غير معروفة: {{value}}',
      ],
      dropped_values: [
        'Unusable phone numbers, websites and texts, left out: {{value}}',
        'أرقام هواتف ومواقع ونصوص غير صالحة استُبعدت: {{value}}',
      ],
      edits_kept: [
        'Places where the guide differs from OpenStreetMap, and was kept: {{value}}',
        'أماكن يخالف فيها الدليلُ OpenStreetMap وأُبقي ما في الدليل: {{value}}',
      ],
      deleted_before: ['Places that an editor deleted, left out: {{value}}', 'أماكن حذفها محرر فاستُبعدت: {{value}}'],
      mapped_twice: [
        'Places that are mapped twice, read once: {{value}}',
        'أماكن مرسومة مرتين قُرئت مرة واحدة: {{value}}',
      ],
      other_kind: ['Elements of other kinds, left out: {{value}}', 'عناصر من أنواع أخرى استُبعدت: {{value}}'],
      unnamed: ['Elements with no usable name, left out: {{value}}', 'عناصر بلا اسم صالح استُبعدت: {{value}}'],
      no_position: [
        'Elements with no position in Qatar, left out: {{value}}',
        'عناصر بلا موقع داخل قطر استُبعدت: {{value}}',
      ],
    },
    // Other problems are worded as for a transit feed, or as in a form.
    problems: {
      not_utf8: [
        'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
        'الملف ليس نصًا بترميز UTF-8. احفظه من برنامج الجداول بصيغة CSV UTF-8.',
      ],
      no_header: [
        'No header names the columns of this section. An export shows them.',
        'لا يوجد صف عناوين يسمّي أعمدة هذا القسم. تجدها في الملف المصدَّر.',
      ],
      no_rows: ['The file has no records.', 'لا سجلات في الملف.'],
      bad_workbook: [
        'This is not an Excel workbook, or it is damaged. Save it again as .xlsx.',
        'هذا ليس مصنف Excel أو أنه تالف. احفظه من جديد بصيغة xlsx.',
      ],
      bad_formula: [
        'This cell holds an error, or a formula that was never worked out.',
        'في هذه الخلية خطأ أو معادلة لم تُحسب.',
      ],
      not_csv: [
        'This is not CSV. Only places can come from OpenStreetMap, and only as JSON.',
        'هذا ليس ملف CSV. لا يُستورد من OpenStreetMap إلا الأماكن، وبصيغة JSON فقط.',
      ],
      bad_json: ['The JSON is damaged or cut short. Download it again.', 'ملف JSON تالف أو ناقص. نزّله من جديد.'],
      not_overpass: [
        'This is not the JSON that Overpass gives: it has no list of elements.',
        'هذا ليس ملف JSON من Overpass، فليس فيه قائمة عناصر.',
      ],
      incomplete_extract: [
        'Overpass stopped before it had finished. Run the query again.',
        'توقف Overpass قبل أن ينتهي. أعد تشغيل الاستعلام.',
      ],
      lost_letters: [
        'The letters were lost when the file was saved. Start from the original, and save it as "CSV UTF-8".',
        'ضاعت الحروف عند حفظ الملف. ابدأ من الأصل واحفظه بصيغة CSV UTF-8.',
      ],
      repeated_row: [
        'An earlier row is about the same record, with other details.',
        'صف سابق يخص السجل نفسه بتفاصيل أخرى.',
      ],
      several_matches: [
        'More than one record fits this row. Start from an export, which has the id column.',
        'يطابق هذا الصف أكثر من سجل. ابدأ من ملف مصدَّر ففيه عمود id.',
      ],
      new_needs_column: [
        'No record fits this row, and a new one needs this column.',
        'لا يطابق هذا الصف أي سجل، والسجل الجديد يحتاج إلى هذا العمود.',
      ],
      row_cut_short: [
        'The row ends before this column, which a new record needs.',
        'ينتهي الصف قبل هذا العمود، والسجل الجديد يحتاج إليه.',
      ],
      data_needed: ['Write the gigabytes, or unlimited.', 'اكتب عدد الغيغابايت، أو «غير محدود».'],
      hours_and_all_day: [
        'The row has hours, and yes under open_24_7. Clear the hours, or write no.',
        'في الصف ساعات عمل و«نعم» في عمود open_24_7. امسح الساعات أو اكتب «لا».',
      ],
      bad_id: [
        'This is not an id from an export. Leave it empty for a new record.',
        'هذا ليس معرّفًا من ملف مصدَّر. اتركه فارغًا للسجل الجديد.',
      ],
      bad_flag: ['Write yes or no.', 'اكتب نعم أو لا.'],
      bad_country: [
        'Write the two-letter code of a country, or its name.',
        'اكتب رمز الدولة المكوّن من حرفين أو اسمها.',
      ],
      bad_special_hours: [
        'Write periods as 2027-02-08..2027-03-09 Sa-Th 10:00-14:00, with | between them.',
        'اكتب الفترات هكذا \u20662027-02-08..2027-03-09 Sa-Th 10:00-14:00\u2069 وافصل بينها بالرمز |.',
      ],
      unclear_number: [
        'This could be thousands or a fraction. Write it with no separator for thousands, as 1250 or 1.25.',
        'قد يكون هذا آلافًا أو كسرًا. اكتبه بلا فاصل للآلاف، مثل 1250 أو 1.25.',
      ],
      unclear_date: [
        'The day and the month could be either way round. Write the date as YYYY-MM-DD.',
        'لا يتضح أيهما اليوم وأيهما الشهر. اكتب التاريخ بالصيغة YYYY-MM-DD.',
      ],
      bad_date: ['Write the date as YYYY-MM-DD.', 'اكتب التاريخ بالصيغة YYYY-MM-DD.'],
      not_a_choice: ['This is not one of the values that the column allows.', 'هذه ليست من القيم المسموحة في العمود.'],
      bad_photo: ['This server does not hold the photo.', 'الصورة غير محفوظة على هذا الخادم.'],
      bad_phone: [
        'Write one whole phone number, with + and the country code if it is not Qatari. In a spreadsheet, format the column as text.',
        'اكتب رقم هاتف واحدًا كاملًا، مع + ورمز الدولة إن لم يكن قطريًا، واجعل تنسيق العمود نصًا في برنامج الجداول.',
      ],
    },
  },
  errors: {
    bad_import: [
      'Nothing was imported. Mend what is listed below, then choose the file again.',
      'لم يُستورد شيء. صحّح ما يلي ثم اختر الملف من جديد.',
    ],
    import_too_large: [
      'A file can be at most {{megabytes}} MB, with {{rows}} records. Split it.',
      'الحد الأقصى للملف {{megabytes}} ميغابايت و{{rows}} سجل. قسّمه.',
    ],
    preview_outdated: [
      'Nothing was imported, since somebody changed these records after your preview. Here is a new one.',
      'لم يُستورد شيء لأن أحدهم عدّل هذه السجلات بعد معاينتك. هذه معاينة جديدة.',
    ],
    import_overtaken: [
      'Nothing was imported, since editors kept changing this section. Try again.',
      'لم يُستورد شيء لأن المحررين واصلوا تعديل هذا القسم. حاول مرة أخرى.',
    ],
  },
};
