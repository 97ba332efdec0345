export default {
  looks: {
    title: ['Who looked', 'سجل الاطلاع'],
    search: ['Reference, name, passport or email', 'المرجع أو الاسم أو الجواز أو البريد'],
    empty: ['Each view, download, export and decision is listed here.', 'يُسجَّل هنا كل اطلاع وتنزيل وتصدير وقرار.'],
    when: ['When', 'الوقت'],
    editor: ['Editor', 'المحرر'],
    action: ['Action', 'الإجراء'],
    gone: ['A deleted account', 'حساب محذوف'],
    filters: {
      all: ['All', 'الكل'],
      viewed: ['Views', 'الاطلاع'],
      downloaded: ['Downloads', 'التنزيل'],
      exported: ['Exports', 'التصدير'],
      decided: ['Decisions', 'القرارات'],
    },
    actions: {
      viewed: ['Viewed', 'اطّلع'],
      downloaded: ['Downloaded a file', 'نزّل ملفًا'],
      exported: ['Exported', 'صدّر'],
      under_review: ['Took under review', 'بدأ المراجعة'],
      asked: ['Asked a question', 'طرح سؤالًا'],
      approved: ['Approved', 'وافق'],
      rejected: ['Rejected', 'رفض'],
      replaced: ['Replaced a PDF', 'استبدل ملف PDF'],
    },
  },
};
