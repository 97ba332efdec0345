// From the operators' published tariffs; `checked_on` is each tariff's date. Which offers come as an eSIM is not confirmed.
const ooredoo = {
  operator: 'Ooredoo',
  sim_fee_qar: '0.00',
  url: 'https://www.ooredoo.qa/',
  source: 'Ooredoo tariff',
  checked_on: '2026-10-22',
  where_to_buy: 'Online and in Ooredoo shops.',
  where_to_buy_ar: 'عبر الإنترنت وفي متاجر Ooredoo.',
};
const abroad = { abroad_only: true, where_to_buy: 'Sold outside Qatar only.', where_to_buy_ar: 'تُباع خارج قطر فقط.' };
const vodafone = {
  operator: 'Vodafone',
  sim_fee_qar: '25.00',
  url: 'https://www.vodafone.qa/',
  source: 'Vodafone Qatar tariff',
  checked_on: '2026-06-10',
  where_to_buy: "A top-up for passport holders: in Vodafone's app, on its site and at its outlets.",
  where_to_buy_ar: 'باقة شحن لحاملي جوازات السفر: في تطبيق Vodafone وموقعها ومنافذها.',
};

const week = { price_qar: '75.00', data_gb: 6, validity_days: 7, local_minutes: 25, international_minutes: 0 };
const fortnight = {
  price_qar: '100.00',
  data_gb: 10,
  validity_days: 14,
  local_minutes: 100,
  international_minutes: 25,
};
const month = { price_qar: '150.00', data_gb: 25, validity_days: 30, local_minutes: 400, international_minutes: 75 };
const basic = { price_qar: '35.00', data_gb: 0.3, validity_days: 3, local_minutes: 10, international_minutes: 0 };

export const SIM_OFFERS = [
  { id: 'a6d4205e-ebc8-5632-b4a7-ebaeffe88831', name: 'Visitor SIM Basic', ...ooredoo, ...basic, ...abroad },
  { id: '10e4c27e-cc04-5669-8773-fdfb8127a829', name: 'Visitor SIM Go', ...ooredoo, ...week },
  { id: '83839f6f-2232-5668-a510-0acb4b562baf', name: 'Visitor SIM Plus', ...ooredoo, ...fortnight },
  { id: '13f13886-97c9-5389-bed8-dfbb30b4f814', name: 'Visitor SIM Pro', ...ooredoo, ...month },
  { id: '18200b3f-f9f1-5232-b8bc-9c9829dc03b2', name: 'Ahlan 75', ...vodafone, ...week },
  { id: '4ace8113-88e2-5a0e-9921-70264d8f5d67', name: 'Ahlan 100', ...vodafone, ...fortnight },
  { id: '24b4a31e-0369-5174-96dc-cc5f5e87c630', name: 'Ahlan 150', ...vodafone, ...month },
].map((offer) => ({ kind: 'sim', abroad_only: false, place_ids: [], active: true, ...offer }));
