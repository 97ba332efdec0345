// The Arabic is model-translated.
const moon = { expected: true, source: 'Expected dates, subject to the sighting of the moon' };
const fixed = { kind: 'national', expected: false, source: 'Public holidays of Qatar' };

// prettier-ignore
export const HOLIDAYS = [
  { id: '7f0adb26-ade0-4d83-8558-be1c90052eb6', kind: 'ramadan', name_en: 'Ramadan', name_ar: 'رمضان', start_date: '2027-02-08', end_date: '2027-03-08', ...moon },
  { id: '8e620548-4de2-44a9-8fca-7aea82e442ba', name_en: 'National Sports Day', name_ar: 'اليوم الرياضي للدولة', start_date: '2027-02-09', end_date: '2027-02-09', ...fixed },
  { id: 'bf3b58a5-5716-433d-83e4-a914ffaab6ad', kind: 'eid', name_en: 'Eid al-Fitr', name_ar: 'عيد الفطر', start_date: '2027-03-09', end_date: '2027-03-11', ...moon },
  { id: '0aadec30-113f-4e9e-9134-76389e117f4c', kind: 'eid', name_en: 'Eid al-Adha', name_ar: 'عيد الأضحى', start_date: '2027-05-16', end_date: '2027-05-18', ...moon },
  { id: '2b1832a7-d775-4323-8336-33b4fa9f4d51', name_en: 'National Day', name_ar: 'اليوم الوطني', start_date: '2027-12-18', end_date: '2027-12-18', ...fixed },
];
