export default {
  editor: {
    title: ['Editor console', 'لوحة المحرر'],
    menu: ['Menu', 'القائمة'],
    leave: ['Back to the app', 'العودة إلى التطبيق'],
    actions: ['Actions', 'إجراءات'],
    page: ['Page {{page}}', 'الصفحة {{page}}'],
    total: ['{{total}} in all', 'الإجمالي {{total}}'],
    previous: ['Previous page', 'الصفحة السابقة'],
    next: ['Next page', 'الصفحة التالية'],
    empty: ['Nothing here', 'لا شيء هنا'],
    clearSearch: ['Clear the search', 'مسح البحث'],
    overview: {
      title: ['Overview', 'نظرة عامة'],
      heading: ['What needs you', 'ما يحتاج إلى متابعتك'],
      counts: {
        permits_waiting: ['Applications waiting', 'طلبات بالانتظار'],
        stale_sim_offers: ['Stale SIM prices', 'أسعار شرائح قديمة'],
        places_without_hours: ['Places without hours', 'أماكن بلا ساعات عمل'],
      },
      hints: {
        permits_waiting: ['Submitted or under review', 'مقدَّمة أو قيد المراجعة'],
        stale_sim_offers: ['Not checked in the last {{days}} days', 'لم تُراجع خلال آخر {{days}} يومًا'],
        places_without_hours: ['Visitors never see these as open', 'لا تظهر للزوار مفتوحةً أبدًا'],
      },
    },
  },
};
