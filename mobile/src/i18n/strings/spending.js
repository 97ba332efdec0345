export default {
  spending: {
    title: ['Spending log', 'سجل المصروفات'],
    expense: ['Expense', 'مصروف'],
    add: ['Add expense', 'أضف مصروفًا'],
    total: ['Total spent', 'إجمالي المصروفات'],
    none: ['No expenses yet', 'لا توجد مصروفات بعد'],
    noneHint: ['Add what you spend in any currency, and see it in riyals.', 'أضف ما تنفقه بأي عملة، وشاهده بالريال.'],
    categories: {
      stay: ['Stay', 'الإقامة'],
      transport: ['Transport', 'التنقل'],
      food: ['Food', 'الطعام'],
      shopping: ['Shopping', 'التسوق'],
      fun: ['Fun', 'الترفيه'],
      other: ['Other', 'أخرى'],
    },
    amount: ['Amount', 'المبلغ'],
    currency: ['Currency', 'العملة'],
    rate: ['Rate to QAR', 'سعر الصرف بالريال'],
    rateHint: ['How many riyals 1 {{currency}} is worth', 'كم ريالًا يساوي 1 {{currency}}'],
    category: ['Category', 'الفئة'],
    date: ['Date', 'التاريخ'],
    packStart: [
      "The pack's days count from this date. Packs with the same date follow each other.",
      'تُحسب أيام الباقة من هذا التاريخ. والباقات المسجلة بالتاريخ نفسه تتتابع.',
    ],
    note: ['Note (optional)', 'ملاحظة (اختياري)'],
    inQar: ['In riyals: {{price}}', 'بالريال: {{price}}'],
    deleteTitle: ['Delete this expense?', 'هل تريد حذف هذا المصروف؟'],
  },
  errors: {
    ambiguous_number: [
      'This could be thousands or a fraction. Which do you mean?',
      'قد يكون هذا آلافًا أو كسرًا. أيهما تقصد؟',
    ],
    too_many_decimals: ['This currency does not have that many decimals.', 'الخانات العشرية أكثر مما في هذه العملة.'],
    qar_rate_is_one: ['The rate for QAR is 1.', 'سعر صرف الريال هو 1.'],
  },
};
