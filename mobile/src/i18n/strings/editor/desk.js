export default {
  desk: {
    select: ['Select {{name}}', 'تحديد {{name}}'],
    selection: ['Selected', 'المحدد'],
    selectAll: ['Select all ({{number}})', 'تحديد الكل ({{number}})'],
    selectFirst: ['Select the first {{number}}', 'تحديد أول {{number}}'],
    deselect: ['Clear the selection', 'إلغاء التحديد'],
    selected: ['Selected: {{number}} · Travellers: {{travellers}}', 'المحدد: {{number}} · المسافرون: {{travellers}}'],
    review: ['Take to review', 'نقل إلى المراجعة'],
    reviewTitle: ['Take these to review ({{number}})?', 'هل تنقل هذه الطلبات إلى المراجعة ({{number}})؟'],
    reviewEffect: ['Each applicant is told, and can no longer withdraw.', 'يُبلَّغ كل مقدّم طلب ولا يعود بإمكانه سحبه.'],
    taken: ['Under review: {{taken}} of {{number}}', 'قيد المراجعة: {{taken}} من {{number}}'],
    archive: ['Zip for the authority', 'ملف مضغوط للجهة المختصة'],
    position: ['{{position}} of {{total}}', '{{position}} من {{total}}'],
    keys: ['J for the next, K for the previous', 'المفتاح J للتالي، وK للسابق'],
    previous: ['Previous', 'السابق'],
    next: ['Next', 'التالي'],
    samePassport: ['Passport twice', 'جواز مكرر'],
    samePassportIn: ['A passport here is in another open application', 'أحد الجوازات هنا موجود في طلب مفتوح آخر'],
    notes: {
      title: ['Editors’ notes', 'ملاحظات المحررين'],
      text: ['New note', 'ملاحظة جديدة'],
      hint: ['Only editors see it.', 'لا يراها إلا المحررون.'],
      add: ['Add note', 'أضف الملاحظة'],
      delete: ['Delete this note', 'حذف هذه الملاحظة'],
    },
    reasons: {
      title: ['Saved reasons', 'الأسباب المحفوظة'],
      add: ['Save a reason for next time', 'احفظ سببًا للمرات القادمة'],
      edit: ['Saved reason', 'السبب المحفوظ'],
      english: ['In English', 'بالإنجليزية'],
      arabic: ['In Arabic', 'بالعربية'],
      reads: {
        en: ['This applicant uses the app in English.', 'يستخدم مقدّم الطلب التطبيق بالإنجليزية.'],
        ar: ['This applicant uses the app in Arabic.', 'يستخدم مقدّم الطلب التطبيق بالعربية.'],
      },
    },
    batch: {
      title: ['Approve from PDFs', 'الموافقة من ملفات PDF'],
      drop: ['Drop the permits’ PDFs here', 'أفلت ملفات التصاريح هنا'],
      how: [
        'One file for each traveller, up to {{megabytes}} MB. Each is matched by the passport number in its text. Nothing changes until you confirm.',
        'ملف لكل مسافر، حتى {{megabytes}} ميغابايت. يُطابَق كل ملف برقم الجواز الوارد في نصه. لا يتغير شيء حتى تؤكد.',
      ],
      choose: ['Choose PDFs', 'اختر الملفات'],
      tooMany: ['A batch holds up to {{most}} files. None was added.', 'تتسع الدفعة لـ {{most}} ملف. لم يُضف أي ملف.'],
      reading: ['Reading: {{read}} of {{total}}', 'جارٍ القراءة: {{read}} من {{total}}'],
      tally: [
        'Approved: {{done}} · To check: {{held}} · Left alone: {{left}}',
        'المقبول: {{done}} · للتحقق: {{held}} · المتروك: {{left}}',
      ],
      matched: ['Matched ({{number}})', 'ملفات مطابقة ({{number}})'],
      unmatched: ['Left alone ({{number}})', 'ملفات متروكة ({{number}})'],
      approved: ['Approved ({{number}})', 'تمت الموافقة ({{number}})'],
      preview: ['Preview', 'معاينة'],
      again: ['Match again', 'أعد المطابقة'],
      remove: ['Take off the list', 'إزالة من القائمة'],
      clear: ['Clear the list', 'امسح القائمة'],
      approve: ['Approve ({{number}})', 'موافقة ({{number}})'],
      approveTitle: ['Approve these travellers ({{number}})?', 'هل توافق على هؤلاء المسافرين ({{number}})؟'],
      effect: [
        'Each gets their file at once. An approval cannot be undone.',
        'يصل إلى كل مسافر ملفه فورًا. لا يمكن التراجع عن الموافقة.',
      ],
      check: {
        no_number: [
          'Type the permit number: the text does not give one clearly.',
          'اكتب رقم التصريح: النص لا يذكره بوضوح.',
        ],
        same_number: ['Another ticked file has this permit number.', 'رقم التصريح هذا موجود في ملف محدد آخر.'],
        same_traveller: [
          'Another ticked file is for this traveller. Leave only the right one ticked.',
          'يوجد ملف محدد آخر لهذا المسافر. أبقِ التحديد على الملف الصحيح فقط.',
        ],
        name_not_found: [
          'The traveller’s surname is not in the text. Look at the file before you tick it.',
          'اسم عائلة المسافر غير وارد في النص. عاين الملف قبل تحديده.',
        ],
        reads_as_refusal: [
          'This reads like a refusal. Look at the file before you tick it.',
          'يبدو هذا الملف قرار رفض. عاينه قبل تحديده.',
        ],
      },
      left: {
        no_text: [
          'It has no text, as with a scan. Attach it on the application’s page.',
          'لا نص فيه، كالملف الممسوح ضوئيًا. أرفقه من صفحة الطلب.',
        ],
        no_traveller: ['No application has a passport number that is in it.', 'لا يوجد طلب برقم جواز وارد فيه.'],
        not_waiting: [
          'Its traveller has an outcome already, or has withdrawn: {{references}}',
          'صدر قرار لصاحبه من قبل، أو سحب طلبه: {{references}}',
        ],
        several_travellers: [
          'It fits more than one traveller. Attach it on the application’s page: {{references}}',
          'يطابق أكثر من مسافر. أرفقه من صفحة الطلب: {{references}}',
        ],
        your_own: [
          'It is for your own application, which another editor must decide: {{references}}',
          'يخص طلبك أنت، ويجب أن يبتّ فيه محرر آخر: {{references}}',
        ],
        too_long: ['It is longer than a permit: the limit is {{pages}} pages.', 'أطول من تصريح: الحد {{pages}} صفحة.'],
        locked: ['It is locked with a password.', 'الملف محمي بكلمة مرور.'],
        unreadable: ['It is damaged, or could not be read in time.', 'الملف تالف أو تعذّرت قراءته في الوقت المتاح.'],
      },
    },
  },
  errors: {
    not_for_authority: [
      'Application {{reference}} was withdrawn or erased, and is no longer selected. Download again.',
      'سُحب الطلب {{reference}} أو مُحيت بياناته، وأُلغي تحديده. أعد التنزيل.',
    ],
    archive_too_large: [
      'The documents come to over {{megabytes}} MB. Select fewer applications.',
      'حجم المستندات يتجاوز {{megabytes}} ميغابايت. حدد طلبات أقل.',
    ],
    too_many_reasons: ['No more reasons can be saved. Delete one first.', 'لا يمكن حفظ أسباب أخرى. احذف أحدها أولًا.'],
  },
};
