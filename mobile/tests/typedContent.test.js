import { aPlace } from '../../testing/contentSamples.js';
import { readMedicalCards } from '../src/services/medicalCard';
import { storedRecord } from '../src/services/storage/records';
import { createFakeApi, device, launchApp, press, see, type } from './support/app';

test('a hospital copied as a pharmacy, with 24/7 typed as its hours, is saved as the form shows it', async () => {
  const api = createFakeApi();
  const hospital = aPlace({ section: 'health', subcategory: 'hospital', emergency_care: 'all', open_24_7: false });
  api.put('places', hospital);
  const params = { screen: 'EditorPlacesForm', params: { copy: hospital.id } };
  await launchApp({ as: 'editor@example.test', at: 'Editor', params, api });
  await see(/^Copy of/);
  await press(/^Type/);
  await press(/^Pharmac/);
  await type('Hours', '24/7');
  await type('Phone', '+974 (0) 4400 0001');
  await press('Save');
  expect(api.rows('places').filter(({ phone }) => phone === '+97444000001')).toMatchObject([
    { subcategory: 'pharmacy', emergency_care: null, open_24_7: true, hours: null },
  ]);
});

test("a medical card's contact needs a number that rings, and a stored one is mended or kept", async () => {
  await launchApp({ at: 'MedicalCard' });
  await press('Make my card');
  await type('Their phone', '07700 900123');
  await press('Save');
  await see(/^Enter one whole number/);
  await type('Their phone', '+44 (0)20 7946 0958');
  await press('Save');
  await see(/442079460958/);
  expect([...device.storage.values(), ...device.files.values()].join()).toContain('+442079460958');

  for (const [stored, shown] of [
    ['+4402079460958', '+442079460958'],
    ['07700900123', '07700900123'],
  ]) {
    await storedRecord('guest/medical-card').write({ allergies: 'Nuts', contact_phone: stored });
    expect(await readMedicalCards(null)).toEqual([
      { id: expect.any(String), allergies: 'Nuts', contacts: [{ phone: shown }] },
    ]);
  }
});
