import { screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { device, goOffline, goOnline, launchApp, press, refresh, see, type } from './support/app';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = (width, height) => ({
    width,
    height,
    release() {},
    async saveAsync({ format }) {
      const uri = `file:///cache/${width}x${height}.${format}`;
      require('./support/device').device.files.set(uri, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
      return { uri };
    },
  });
  const context = (width, height) => ({
    release() {},
    renderAsync: async () => image(width, height),
    resize: (size) => context((width * size.height) / height, size.height),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context(3000, 4000) } };
});

const READ = 'POST /permit/read-passport';
const cached = () => [...device.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
const openWizard = async () => (await launchApp({ as: 'amal@example.test', at: 'PermitWizard' })).api;

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  for (const launch of [launchCameraAsync, launchImageLibraryAsync]) {
    launch.mockImplementation(async () => {
      device.files.set('file:///cache/original.heic', '');
      return { assets: [{ uri: 'file:///cache/original.heic' }] };
    });
  }
});

test('a photo fills the traveller once the name is confirmed, and no copy of it stays', async () => {
  const api = await openWizard();
  await press('Photograph the passport');
  await see('Passport number: L898902C3');
  expect(screen.getByLabelText('The two lines, from your picture')).toBeVisible();
  expect(api.calls.at(-1).form.photo).toMatchObject({ uri: 'file:///cache/1500x2000.jpeg', type: 'image/jpeg' });
  await type('Surname, from the passport', 'SPECIMENS');
  await press('Fill in');
  await press('Continue');
  await refresh();
  expect(api.rows('permits')).toMatchObject([
    { given_names: 'ANNA MARIA', surname: 'SPECIMENS', nationality: 'SE', date_of_birth: '1974-08-12' },
  ]);
  expect([cached(), api.rows('permit-documents')]).toEqual([[], []]);
});

test('each failure says what to do, and a picture that could not be sent is sent again', async () => {
  const api = await openWizard();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Photograph the passport');
  await see(/may not use the camera/);

  api.refuse(READ, 422, 'invalid', { fields: { photo: 'lines_too_dark' }, times: 1 });
  await press('Choose a picture');
  await see(/too dark/);
  await goOffline(api);
  await press('Take it again');
  await see('Reading a picture needs a connection.');
  await goOnline(api);
  api.state.passport = { nationality: null };
  await press('Send it again');
  await press('Fill in');
  await see(/Enter this yourself: Nationality/);
});

test('a guest with no signal learns what applies, and a stay past the waiver is questioned', async () => {
  const { api } = await launchApp({ at: 'Permit' });
  await goOffline(api);
  await press(/^Do I need one\?/);
  await press(/^Nationality/);
  await type('Search', 'British');
  await press('United Kingdom');
  await see('No permit needed in advance');
  await see('Up to 30 days, extendable by 30 days');
  await see(/^Source: Visit Qatar/);
  await type('Days in Qatar', '٦١');
  await see('Check with the official portal');
  await see(/longer than the 60 days/);
  await type('Days in Qatar', '2 weeks');
  await see('Enter a whole number from 1 to 999.');
});

test('an editor’s new rule reaches the visitor, and a GCC resident also sees their own', async () => {
  const { api } = await launchApp({ at: 'EntryRule' });
  const { id } = api.rows('entry-rules').find(({ country }) => country === 'PK');
  await press(/^Nationality/);
  await type('Search', 'Pakistan');
  await press('Pakistan');
  await see('Sources disagree about this nationality.');
  api.put('entry-rules', { id, kind: 'permit', max_days: 14, fee_qar: '250.00', note: null });
  await refresh();
  await see('Up to 14 days');
  await see('250.00 QAR');
  await press('GCC resident', 'checkbox');
  await see('Residents of a GCC country');
  await see('100.00 QAR');
});

test('the picture is kept as the passport page only when the visitor attaches it', async () => {
  const api = await openWizard();
  await press('Choose a picture');
  await press('Fill in and attach');
  await waitFor(() => expect(api.rows('permit-documents')).toMatchObject([{ kind: 'passport_page' }]));
  expect(screen.getByLabelText('Surname').props.value).toBe('SPECIMEN');
});
