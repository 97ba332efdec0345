export default {
  home: {
    greeting: ['Welcome to Qatar', 'أهلًا بك في قطر'],
    hello: ['Hello, {{name}}', 'مرحبًا، {{name}}'],
    search: ['Search places', 'ابحث عن مكان'],
    explore: ['Explore', 'استكشف'],
  },
  sections: {
    permit: ['Permit', 'التصريح'],
    connect: ['Connect', 'الاتصالات'],
    ride: ['Ride', 'سيارة أجرة'],
    transit: ['Transit', 'المواصلات'],
    stay: ['Stay', 'الإقامة'],
    health: ['Health', 'الصحة'],
    shop: ['Shop', 'التسوق'],
    transact: ['Transact', 'المال'],
    relax: ['Relax', 'الاستجمام'],
    eat: ['Eat', 'المطاعم'],
    enjoy: ['Enjoy', 'الترفيه'],
    discover: ['Discover', 'الثقافة'],
    official: ['Official', 'الأخبار الرسمية'],
    embassy: ['Embassy', 'السفارة'],
  },
};
