// What an import says of a file, by code, as [English, Arabic]. The console shows either; the API and the command, English.

export const FEED_PROBLEMS = {
  not_a_zip: ['This is not a zip file, or it is damaged.', 'هذا ليس ملفًا مضغوطًا، أو أنه تالف.'],
  several_feeds: [
    'The zip holds more than one feed. Import one at a time.',
    'يحوي الملف أكثر من جدول. استورد جدولًا واحدًا في كل مرة.',
  ],
  missing_file: ['The feed lacks this file.', 'ينقص الجدولَ هذا الملف.'],
  empty_file: ['The file has no rows.', 'لا صفوف في الملف.'],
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
};

export const TABLE_PROBLEMS = {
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
  bad_country: ['Write the two-letter code of a country, or its name.', 'اكتب رمز الدولة المكوّن من حرفين أو اسمها.'],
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
};

/** In the order that a report lists them. */
export const TABLE_NOTES = {
  unknown_columns: ['Columns that were not read: {{value}}', 'أعمدة لم تُقرأ: {{value}}'],
  other_sheets: ['Sheets that were not read: {{value}}', 'أوراق لم تُقرأ: {{value}}'],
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
  mapped_twice: ['Places that are mapped twice, read once: {{value}}', 'أماكن مرسومة مرتين قُرئت مرة واحدة: {{value}}'],
  private_home: [
    'Elements that seem to be private homes, left out: {{value}}',
    'عناصر تبدو منازل خاصة فاستُبعدت: {{value}}',
  ],
  other_kind: ['Elements of other kinds, left out: {{value}}', 'عناصر من أنواع أخرى استُبعدت: {{value}}'],
  unnamed: ['Elements with no usable name, left out: {{value}}', 'عناصر بلا اسم صالح استُبعدت: {{value}}'],
  no_position: [
    'Elements with no position in Qatar, left out: {{value}}',
    'عناصر بلا موقع داخل قطر استُبعدت: {{value}}',
  ],
};
