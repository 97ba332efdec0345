import { arabicPlural } from '../../resources.js';

export default {
  queue: {
    title: ['Permit queue', 'طلبات التصاريح'],
    search: ['Name, number or email', 'الاسم أو الرقم أو البريد'],
    export: ['Export CSV', 'تصدير CSV'],
    order: ['Order', 'الترتيب'],
    elsewhere: ['Show matches in all states ({{total}})', 'اعرض النتائج في كل الحالات ({{total}})'],
    empty: ['Applications appear here once visitors submit them.', 'تظهر الطلبات هنا بعد أن يقدّمها الزوار.'],
    filters: { waiting: ['Waiting', 'بالانتظار'], all: ['All', 'الكل'] },
    orders: {
      waiting: ['Longest wait', 'الأطول انتظارًا'],
      arrival: ['Arrival date', 'تاريخ الوصول'],
      newest: ['Newest', 'الأحدث'],
    },
    applicant: ['Applicant', 'مقدّم الطلب'],
    state: ['Status', 'الحالة'],
    sent: ['Sent', 'أُرسل'],
    email: ['Email', 'البريد الإلكتروني'],
    arrivesToday: ['Arrives today', 'الوصول اليوم'],
    arrivesIn: [
      { one: 'Arrives tomorrow', other: 'Arrives in {{count}} days' },
      arabicPlural('يوم', 'يومين', 'أيام', 'يومًا', 'يوم', 'الوصول بعد …'),
    ],
    arrivalPassed: ['Arrival has passed', 'مضى موعد الوصول'],
    answers: ['Answers', 'الإجابات'],
    copy: ['Copy: {{field}}', 'نسخ: {{field}}'],
    setStatus: ['Set status', 'تحديد الحالة'],
    decision: ['The authority’s decision', 'قرار الجهة المختصة'],
    reason: ['Reason for rejection', 'سبب الرفض'],
    reasonHint: [
      'The applicant reads this as you write it. Say what to put right.',
      'يقرؤه مقدّم الطلب كما تكتبه. وضّح ما يلزم تصحيحه.',
    ],
    file: ['Permit PDF', 'ملف التصريح (PDF)'],
    pdfHint: ['Up to {{megabytes}} MB.', 'حتى {{megabytes}} ميغابايت.'],
    choosePdf: ['Choose PDF', 'اختر ملف PDF'],
    chooseAnother: ['Choose another file', 'اختر ملفًا آخر'],
    checkName: ['Check that this file is for', 'تأكد من أن هذا الملف يخص'],
    replace: ['Replace the PDF', 'استبدال ملف التصريح'],
    sharePdf: ['It covers both people: use it', 'الملف يشمل الشخصين: استخدمه'],
    hide: ['Hide permit', 'إخفاء التصريح'],
    withOthers: ['{{name}} +{{number}}', '{{name}} و{{number}} معه'],
    outcomeOf: ['Outcome for {{name}}', 'القرار بشأن {{name}}'],
    documents: ['Documents', 'المستندات'],
    noDocuments: ['None is attached. You can ask for one.', 'لا توجد مرفقات. يمكنك طلب مستند.'],
    earlier: ['earlier', 'السابق'],
    attention: { asked: ['Awaiting answer', 'بانتظار الإجابة'], corrected: ['Corrected', 'صُحّح'] },
    ask: {
      title: ['Ask a question', 'اطرح سؤالًا'],
      about: ['What is it about?', 'عمّ تسأل؟'],
      text: ['Question', 'السؤال'],
    },
    confirm: {
      question: ['Send question', 'أرسل السؤال'],
      under_review: ['Mark as under review', 'ابدأ المراجعة'],
      approved: ['Confirm approval', 'تأكيد الموافقة'],
      rejected: ['Confirm rejection', 'تأكيد الرفض'],
      replaced: ['Confirm replacement', 'تأكيد الاستبدال'],
    },
    effects: {
      question: [
        'The applicant is told, and can correct just these. The status stays as it is.',
        'يُبلَّغ مقدّم الطلب ويمكنه تصحيح هذه البنود فقط. تبقى الحالة كما هي.',
      ],
      outcome: [
        'This cannot be undone. The applicant sees it at once, and is mailed when every traveller has an outcome.',
        'لا يمكن التراجع عن هذا. يراه مقدّم الطلب فورًا، وتصله رسالة حين يصدر قرار لكل مسافر.',
      ],
      under_review: [
        'The applicant is told, and can no longer withdraw. You can then approve or reject.',
        'يُبلَّغ مقدّم الطلب ولا يعود بإمكانه سحبه. بعدها يمكنك الموافقة أو الرفض.',
      ],
      approved: [
        'The applicant gets this file at once. An approval cannot be undone.',
        'يصل هذا الملف إلى مقدّم الطلب فورًا. لا يمكن التراجع عن الموافقة.',
      ],
      rejected: [
        'The applicant is told at once. A rejection cannot be undone.',
        'يُبلَّغ مقدّم الطلب فورًا. لا يمكن التراجع عن الرفض.',
      ],
      replaced: [
        'The applicant is told, and their copy is replaced when they next connect.',
        'يُبلَّغ مقدّم الطلب، وتُستبدل نسخته عند اتصاله التالي.',
      ],
    },
    conflict: {
      title: ['This application changed after you opened it', 'تغيّر هذا الطلب بعد أن فتحته'],
      body: [
        '{{event}}, by {{who}}, on {{at}}. The form can no longer be saved.',
        '{{event}}، بواسطة {{who}}، في {{at}}. لم يعد حفظ النموذج ممكنًا.',
      ],
      user: ['the applicant', 'مقدّم الطلب'],
      editor: ['an editor', 'أحد المحررين'],
      accept: ['Clear the form and go on', 'امسح النموذج وتابع'],
    },
  },
  errors: {
    permit_number_taken: [
      'This permit number belongs to application {{reference}}. Check the number.',
      'رقم التصريح هذا يخص الطلب {{reference}}. تحقق من الرقم.',
    ],
    pdf_taken: [
      'This PDF was given to application {{reference}}. Choose another file, unless it covers both people.',
      'أُرفق هذا الملف بالطلب {{reference}}. اختر ملفًا آخر، إلا إذا كان يشمل الشخصين.',
    ],
    choose_pdf: ['Choose the permit’s PDF.', 'اختر ملف التصريح.'],
    pdf_too_large: ['This file is over {{megabytes}} MB.', 'حجم هذا الملف يتجاوز {{megabytes}} ميغابايت.'],
  },
};
