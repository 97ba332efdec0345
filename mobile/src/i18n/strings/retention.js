export default {
  retention: {
    due: ['To be erased on {{date}}', 'يُمحى في {{date}}'],
    dueBody: [
      'The answers, documents and permits will go. The reference and outcome stay. To keep a copy, download your data in Profile first.',
      'ستُمحى الإجابات والمستندات والتصاريح، ويبقى الرقم المرجعي والنتيجة. للاحتفاظ بنسخة، نزّل بياناتك من الملف الشخصي أولًا.',
    ],
    draftBody: [
      'This draft has not changed for a long time. Change any answer to keep it.',
      'لم تتغير هذه المسودة منذ مدة طويلة. عدّل أي إجابة للاحتفاظ بها.',
    ],
    undecided: ['Closed with no decision', 'أُغلق دون قرار'],
    erased: [
      'Passport details, documents and permits were erased on {{date}}.',
      'مُحيت بيانات الجواز والمستندات والتصاريح في {{date}}.',
    ],
    openings: ['When editors opened it', 'متى فتحه المحررون'],
    show: ['See when editors opened it', 'اعرف متى فتحه المحررون'],
    never: ['No editor has opened this application.', 'لم يفتح أي محرر هذا الطلب.'],
    actions: {
      viewed: ['Opened', 'فُتح'],
      downloaded: ['A file was downloaded', 'نُزّل ملف منه'],
      exported: ['Included in an export', 'أُدرج في تصدير'],
    },
    times: ['{{action}} ({{times}} times that day)', '{{action}} (عدد المرات في ذلك اليوم: {{times}})'],
  },
};
