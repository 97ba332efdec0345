import { TABLE_NOTES, TABLE_PROBLEMS } from '@visitor-companion/rules/content/importWords.js';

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
    notes: TABLE_NOTES,
    // Other problems are worded as for a transit feed, or as in a form.
    problems: TABLE_PROBLEMS,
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
