// From stored copies of public pages, read on `checked_on`. `source_date` is a page's own date, and is left out where
// it has none. A nationality that no source speaks of has no rule. The Arabic is model-translated.
const lines = (field, ...pairs) => ({
  [field]: pairs.map(([english]) => english).join('\n'),
  [`${field}_ar`]: pairs.map(([, arabic]) => arabic).join('\n'),
});

const PASSPORT = ['A passport valid for six months', 'جواز سفر صالح ستة أشهر'];
const SHORT_PASSPORT = [
  'A passport valid for three months (six to apply in this app)',
  'جواز سفر صالح ثلاثة أشهر (ستة للتقديم من هذا التطبيق)',
];
const TICKET = ['A return or onward ticket', 'تذكرة عودة أو متابعة السفر'];
const BOOKING = ['Proof of where you will stay', 'إثبات مكان الإقامة'];
const INSURANCE = [
  'Health insurance, at 50 QAR a month, is required beyond 30 days, and by some accounts for any stay.',
  'التأمين الصحي، بسعر 50 ر.ق شهريًا، إلزامي لما يزيد على 30 يومًا، وبحسب بعض المصادر لأي مدة.',
];

const QEXPAT = { source: 'QExpat, guide to visas on arrival', url: 'https://qexpat.com/visa-on-arrival-qatar/' };
const PROPERTY_FINDER = {
  source: 'Property Finder, guide to visa-free entry',
  url: 'https://propertyfinder.qa/blog/visa-free-entry-qatar',
};
const HAYYA = {
  kind: 'permit',
  max_days: 30,
  fee_qar: '100.00',
  source: 'The Peninsula; the length of stay from Gulf News (April 2023)',
  url: 'https://menafn.com/1107876063/With-Hayya-Visa-Ending-Here-Are-More-Options-To-Visit-Qatar',
  source_date: '2024-02-20',
};
const WAIVER = {
  kind: 'waiver',
  fee_qar: '0.00',
  ...lines('bring', PASSPORT, TICKET, BOOKING),
  ...lines('note', INSURANCE),
};
const MONTH = { ...WAIVER, max_days: 30, extension_days: 30 };

const GROUPED = [
  {
    countries: 'AE BH KW OM SA',
    kind: 'none',
    ...lines('bring', ['Your national identity card, or a passport', 'بطاقة الهوية الوطنية أو جواز السفر']),
    source: 'Madhyamam, reporting the Ministry of Interior',
    url: 'https://madhyamam.com/amp/gulf-news/qatar/id-is-now-sufficient-for-the-journey-of-qatari-gcc-citizens-992838',
  },
  {
    countries:
      'AG AT BE BG BS CH CY CZ DE DK DO EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SC SE SI SK TR',
    ...WAIVER,
    max_days: 90,
    ...lines(
      'note',
      [
        'The 90 days may be spread over several visits in 180 days.',
        'يمكن توزيع الأيام التسعين على عدة زيارات خلال 180 يومًا.',
      ],
      INSURANCE,
    ),
    ...QEXPAT,
  },
  {
    countries: 'US',
    ...WAIVER,
    max_days: 90,
    ...lines('bring', SHORT_PASSPORT, ['A confirmed hotel booking', 'حجز فندقي مؤكد']),
    source: 'Mondaq, on the US Department of Homeland Security’s announcement',
    url: 'https://www.mondaq.com/unitedstates/work-visas/1523872/qatar-to-join-visa-waiver-program',
    source_date: '2024-10-01',
  },
  {
    countries: `AD AU AZ BN BO BR BY CA CL CN CO CR CU EC GB GE GY HK ID IE JP KZ MC MD ME MK MO MU MV MX NZ PA PE PY RW
      SG SM SR UY VA VE ZA`,
    ...MONTH,
    source: 'Visit Qatar, visa details (a copy from the pandemic years)',
    url: 'https://www.visitqatar.qa/de-de/plan-your-trip/visas/visa-details',
  },
  { countries: 'BA UZ', ...MONTH, ...PROPERTY_FINDER },
  {
    countries: 'AR KR MY RU UA',
    ...WAIVER,
    max_days: 30,
    ...lines(
      'note',
      [
        'Sources agree on 30 days and disagree beyond that. Check a longer stay with the official portal.',
        'تتفق المصادر على 30 يومًا وتختلف فيما زاد. تحقق من الإقامة الأطول في البوابة الرسمية.',
      ],
      INSURANCE,
    ),
    ...QEXPAT,
  },
  {
    countries: 'IN IR TH',
    kind: 'conditional',
    max_days: 30,
    ...lines('bring', PASSPORT, TICKET, ['A hotel booked through Discover Qatar', 'حجز فندقي عبر «اكتشف قطر»']),
    ...lines(
      'note',
      [
        'You get a visa on arrival only with a hotel booked through Discover Qatar. Otherwise apply for a permit first.',
        'لا تُمنح التأشيرة عند الوصول إلا بحجز فندقي عبر «اكتشف قطر». وإلا فقدّم طلب تصريح أولًا.',
      ],
      INSURANCE,
    ),
    source: 'Al Zeenah (reviewed February 2026); the length of stay from Visit Qatar',
    url: 'https://alzeenah.com/qatar-visa-on-arrival-countries',
  },
  {
    countries: 'AM LB PK RS TJ TW',
    kind: 'unknown',
    ...lines('note', ['Sources disagree about this nationality.', 'تختلف المصادر بشأن هذه الجنسية.']),
  },
  {
    // The states that are on none of the sources' lists for a waiver.
    countries: `AF AL AO BB BD BF BI BJ BT BW BZ CD CF CG CI CM CV DJ DM DZ EG ER ET FJ FM GA GD GH GM GN GQ GT GW HN HT
      IL IQ JM JO KE KG KH KI KM KN KP LA LC LK LR LS LY MA MG MH ML MM MN MR MW MZ NA NE NG NI NP NR PG PH PS PW SB SD
      SL SN SO SS ST SV SY SZ TD TG TL TM TN TO TT TV TZ UG VC VN VU WS XK YE ZM ZW`,
    ...HAYYA,
    ...lines('bring', SHORT_PASSPORT, BOOKING),
    ...lines(
      'note',
      ['This is Hayya’s tourist visa, A1, for one entry.', 'هذه تأشيرة «هيّا» السياحية A1، لدخول واحد.'],
      INSURANCE,
    ),
  },
  {
    countries: 'GCC',
    ...HAYYA,
    ...lines('bring', SHORT_PASSPORT, ['Your GCC residence permit', 'إقامتك في دولة خليجية'], BOOKING),
    ...lines('note', [
      'Hayya’s visa A2 is for residents of any profession, for one entry.',
      'تأشيرة «هيّا» A2 للمقيمين من كل المهن، لدخول واحد.',
    ]),
  },
  {
    countries: 'TRANSIT',
    kind: 'permit',
    ...lines('bring', PASSPORT, [
      'Confirmed Qatar Airways flights in and onward',
      'رحلتا وصول ومتابعة مؤكدتان على الخطوط الجوية القطرية',
    ]),
    ...lines('note', [
      'To leave the airport you need a transit visa, which covers 5 to 96 hours. Ask Qatar Airways for it at least seven days ahead.',
      'لمغادرة المطار تلزمك تأشيرة عبور، وهي تغطي من 5 إلى 96 ساعة. اطلبها من الخطوط الجوية القطرية قبل سبعة أيام على الأقل.',
    ]),
    source: 'Qatar Airways, transit visa terms',
    url: 'https://transitvisa.qatarairways.com/transitvisa/online/qrvisa/applyVisa/search',
  },
];

/** The same on every server and phone, from the code's first three letters. */
function idOf(country) {
  const letters = [...country.slice(0, 3)].map((letter) => letter.charCodeAt(0).toString(16));
  return `6e1f7a52-3c0d-5b84-9a27-${letters.join('').padStart(12, '0')}`;
}

export const entryRules = () =>
  GROUPED.flatMap(({ countries, ...rule }) =>
    countries.split(/\s+/).map((country) => ({ id: idOf(country), country, ...rule, checked_on: '2027-01-11' })),
  );
