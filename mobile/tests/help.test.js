import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { codesOf } from '@visitor-companion/rules/emergency/medicalCard.js';
import { useKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { aTrip, inDays } from '../../testing/samples.js';
import { TOWN, townPack } from '../../testing/streets/town.js';
import { currentRecords } from '../src/services/account';
import { creation } from '../src/services/account/changes';
import { refreshStreets } from '../src/services/streets';
import { createFakeApi, device, launchApp, press, save, see, standAt, type } from './support/app';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, async () => ({ granted: true })],
}));

async function typePlate(zone, button) {
  await press('Type the plate’s numbers');
  await type('Zone', zone);
  await type('Building', '12');
  await press(button);
}

test('a call brings a script with the street and the plate, and only the stay’s plate changes the stay', async () => {
  const api = createFakeApi();
  api.setMap(townPack());
  standAt(TOWN.centre);
  await launchApp({ api, as: 'anna@example.test', at: 'Emergency' });
  await act(refreshStreets);
  const trip = aTrip();
  const stay = { trip_id: trip.id, name: 'Test Inn', check_in: inDays(0), check_out: inDays(3) };
  await save(creation('trips', trip), creation('stays', stay));
  await typePlate('٦١', 'This is where I am staying');
  await typePlate('38', 'I am here now');
  expect(currentRecords('stays')).toMatchObject([{ zone: '61', building: '12' }]);

  expect(useKeepAwake).not.toHaveBeenCalled();
  await press(/^Fire\s*999/);
  const script = within(await screen.findByTestId('call-script'));
  for (const words of [/^Street 8/, 'منطقة 38، مبنى 12', 'Test Inn, Zone 61, Building 12', /^What is burning/])
    expect(script.getAllByText(words)[0]).toBeVisible();
  expect(useKeepAwake).toHaveBeenCalled();
  await press('The call has ended');
  expect(screen.queryByTestId('call-script')).toBeNull();
});

test('with no stay, a guest’s plate is kept on the device', async () => {
  const { api } = await launchApp({ at: 'Emergency' });
  await typePlate('61', 'This is where I am staying');
  await launchApp({ api, at: 'Emergency' });
  await see('Zone 61, Building 12');
});

test('a phrase is spoken only by an Arabic voice', async () => {
  await launchApp({ at: 'Phrases', params: { topic: 'child' } });
  await press(/My child has a high fever/);
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'arn-CL' }]);
  await press('Say it in Arabic');
  await see(/could not speak Arabic/);
  Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'ar_SA', identifier: 'voice' }]);
  await press('Say it in Arabic');
  expect(Speech.speak.mock.calls).toMatchObject([['حرارة طفلي مرتفعة.', { voice: 'voice' }]]);
});

test('one tap texts everyone on the cards, and a companion’s long card is scanned in parts', async () => {
  standAt({ lat: 25.2915, lng: 51.5352 });
  await launchApp({ at: 'MedicalCard' });
  await press('Make my card');
  await type('Their phone', '+46701740605');
  await press('Add a person to call');
  await type('Their phone 2', '+442079460958');
  await press('Save');

  await press('Receive a card');
  const card = { id: 'b', name: 'Ben', medicines: 'x'.repeat(400), contacts: [{ phone: '+97444962000' }] };
  for (const data of codesOf(card)) {
    await press('Scan the code');
    await act(async () => fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data }));
  }
  await press('Keep this card');
  expect(await screen.findByRole('radio', { name: /Ben/ })).toBeChecked();

  await press('I am safe');
  await press('Text my position');
  const to =
    Platform.OS === 'ios' ? 'sms:/open?addresses=+46701740605,+442079460958&' : 'sms:+46701740605,+442079460958?';
  expect(device.opened.map(decodeURIComponent)).toEqual([
    `${to}body=I am safe.`,
    expect.stringContaining('query=25.29150,51.53520'),
  ]);
});

test('an editor adds a step with a button to a guide, and a visitor finds it', async () => {
  const { api } = await launchApp({
    as: 'editor@example.test',
    at: 'Editor',
    params: { screen: 'EditorHelpGuidesForm' },
  });
  await type('Title in English *', 'Jellyfish sting');
  await press('Save');
  await see(/^Not saved. Correct: Steps/);
  await press('Add a step');
  await type('Step 1 in English', 'Ask the lifeguard.');
  await press(/^Button of step 1/);
  await press('Call an ambulance');
  await press('Save');
  await screen.findByText('Saved');

  await launchApp({ api, at: 'Search', params: { q: 'jellyfish' } });
  await press(/Jellyfish sting/);
  await press('Call an ambulance 999');
  expect(device.opened).toEqual(['tel:999']);
  await see('Tell the operator');
});
