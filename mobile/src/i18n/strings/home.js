import { arabicPlural } from '../resources.js';

export default {
  home: {
    greeting: ['Welcome to Qatar', 'أهلًا بك في قطر'],
    countdown: [
      { one: 'Qatar tomorrow', other: 'Qatar in {{count}} days' },
      { ...arabicPlural('يوم', 'يومين', 'أيام', 'يومًا', 'يوم', 'قطر بعد …'), one: 'قطر غدًا' },
    ],
    lastDay: ['Your last day in Qatar', 'يومك الأخير في قطر'],
    farewell: ['Thank you for visiting', 'شكرًا لزيارتك'],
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
