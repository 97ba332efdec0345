export default {
  profile: {
    console: ['Editor console', 'لوحة المحرر'],
    signOut: ['Sign out', 'تسجيل الخروج'],
    unsentTitle: ['Sign out and lose unsent changes?', 'هل تريد الخروج وفقدان التغييرات غير المرسلة؟'],
    unsentBody: [
      'Some changes have not reached the server. Signing out removes them from this device for good.',
      'بعض التغييرات لم تصل إلى الخادم. تسجيل الخروج يحذفها من هذا الجهاز نهائيًا.',
    ],
  },
};
