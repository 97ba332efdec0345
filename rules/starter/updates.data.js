// Notices about the app itself. The Arabic is model-translated.
export const UPDATES = [
  {
    id: '51c98711-af04-5562-a7b1-5d36a9df5c53',
    published_at: '2027-01-01T06:00:00.000Z',
    pinned: true,
    title_en: 'This app works without a signal',
    title_ar: 'يعمل هذا التطبيق دون اتصال',
    body: 'Emergency numbers, places, transit, embassies and your plan stay on your phone. Open the app once before you fly, so that it has the newest content.',
    body_ar:
      'تبقى أرقام الطوارئ والأماكن والمواصلات والسفارات وخطتك على هاتفك. افتح التطبيق مرة قبل سفرك ليحصل على أحدث محتوى.',
  },
  {
    id: '538384a5-6fe0-5335-af51-bb600db6c78b',
    published_at: '2027-01-01T05:00:00.000Z',
    pinned: false,
    title_en: 'Where this guide comes from',
    title_ar: 'من أين يأتي هذا الدليل',
    body: 'The first places, prices and times were compiled from public sources and not checked on the ground. Confirm opening hours before a long journey. This app is not run by the government of Qatar.',
    body_ar:
      'جُمعت الأماكن والأسعار والمواعيد الأولى من مصادر عامة ولم تُراجع ميدانيًا. تأكد من ساعات العمل قبل أي مشوار طويل. هذا التطبيق لا تديره حكومة قطر.',
  },
].map((update) => ({ ...update, urgent: false, withdrawn: false, released: true }));
