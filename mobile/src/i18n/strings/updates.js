export default {
  updates: {
    title: ['Official updates', 'الأخبار الرسمية'],
    one: ['Official update', 'خبر رسمي'],
    latest: ['Latest updates', 'آخر الأخبار'],
    all: ['All updates', 'كل الأخبار'],
    pinned: ['Pinned', 'مثبّت'],
    urgentUntil: ['Urgent · until {{time}}', 'عاجل · حتى {{time}}'],
    ended: ['This alert ended {{time}}', 'انتهى هذا التنبيه في {{time}}'],
    none: ['No updates yet', 'لا توجد أخبار بعد'],
    noneHint: ['News that affects your trip will appear here.', 'ستظهر هنا الأخبار التي تهم رحلتك.'],
    gone: ['This update is no longer available', 'لم يعد هذا الخبر متاحًا'],
    source: ['Source: {{source}}', 'المصدر: {{source}}'],
    openSource: ['Read at the source', 'اقرأ من المصدر'],
    whyNotify: [
      'Hear of news that affects your trip as soon as it is published.',
      'اعرف الأخبار التي تهم رحلتك فور نشرها.',
    ],
  },
  notifications: {
    turnOn: ['Turn on notifications', 'تفعيل الإشعارات'],
    notNow: ['Not now', 'ليس الآن'],
  },
};
