// Records that an editor can add. None is real.
import { v4 as uuid } from 'uuid';
import { CENTRAL_DOHA } from '#rules/common/geo.js';

const sample = (values) => (fields) => ({ id: uuid(), ...values, ...fields });

export const aPlace = sample({ section: 'health', subcategory: 'pharmacy', name_en: 'Test Pharmacy', ...CENTRAL_DOHA });
export const aSimOffer = sample({ operator: 'Testel', kind: 'esim', data_gb: 5, validity_days: 7, price_qar: '60' });
export const anUpdate = sample({ title_en: 'Test notice', body: 'This is a test.' });
export const anEmbassy = sample({ country: 'AQ' });
export const anEntryRule = sample({ country: 'GI', kind: 'waiver', max_days: 30 });
export const aRideProvider = sample({ name: 'Test Cabs', store_url: 'https://example.test/app' });
export const aHoliday = sample({ kind: 'eid', name_en: 'Test Eid', start_date: '2040-01-01', end_date: '2040-01-03' });
export const aHelpGuide = sample({
  title_en: 'Test guide',
  steps: [{ text_en: 'Call.', text_ar: null, action: 'call_police' }],
});
export const aNote = (fields) => sample({ key: `test_${uuid().slice(0, 8)}`, text_en: 'A test.' })(fields);

/** A one-pixel PNG, as a multipart file. */
export const aPhoto = () => ({
  name: 'photo.png',
  bytes: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
    'base64',
  ),
});
