import { screen } from '@testing-library/react-native';
import { anExpense } from '../../testing/samples.js';
import { FAKE_SECRET } from '../../testing/fakeApi/handlers/security.js';
import { codeOf } from '../../testing/secondFactor.js';
import { creation, update } from '../src/services/account/changes';
import { createFakeApi, device, launchApp, press, refresh, save, type } from './support/app';

const [ANNA, EDITOR] = ['anna@example.test', 'editor@example.test'];

afterEach(() => jest.restoreAllMocks());

test('an editor is led from the console to an authenticator app, and then signs in with it', async () => {
  const api = createFakeApi();
  api.signIn(EDITOR);
  api.state.users[0].second_factor = 'needed';
  await launchApp({ api, as: EDITOR, at: 'Profile' });
  await press('Editor console');
  await press('Set it up');
  await screen.findByText(/^Editors can read passports/);
  await press('Set it up');
  await screen.findByLabelText('QR code for your authenticator app');
  await type('Authenticator code', codeOf(FAKE_SECRET, 9));
  await press('Turn on');
  expect(screen.getByText(/^That code is wrong, or was used/)).toBeVisible();
  await type('Authenticator code', codeOf(FAKE_SECRET));
  await press('Turn on');
  expect(await screen.findByText(/TEST-CODE-KKKK/)).toBeVisible();
  expect(JSON.stringify([...device.storage, ...device.files, ...device.secrets])).not.toMatch(/TEST-CODE|JBSWY/);
  await press('I have saved them');

  await press('Sign out');
  await press('Sign in');
  await type('Email', EDITOR);
  await press('Email me a code');
  await type('Six-digit code', '012345');
  await press('Sign in');
  await press('Use a recovery code');
  await type('Recovery code', 'test code aaaa');
  await press('Sign in');
  expect(await screen.findByText('Editor console')).toBeVisible();
});

test('the long code is asked for when a stranger has used up the limit, and the device stays the same one', async () => {
  const { api } = await launchApp({ fresh: true });
  api.state.codes[ANNA] = 'ABCDEFGHJKMN';
  api.refuse('POST /auth/code', 429, 'too_many_codes');
  await type('Email', ANNA);
  await press('Email me a code');
  await type('Long code', 'abcd-efgh-jkmn');
  await press('Sign in');
  expect(await screen.findByText('Welcome to Qatar')).toBeVisible();
  const [asking, verifying] = api.calls.filter(({ path }) => path.startsWith('/auth/'));
  expect([verifying.body.device, asking.body.device.length]).toEqual([asking.body.device, 36]);
});

test('an old session is mailed a code for its first password, and a change needs that password', async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Profile' });
  for (const session of Object.values(api.state.sessionDetails)) session.byCode = false;
  await press(/^Password/);
  await type('New password', '12345678');
  await press('Save');
  expect(screen.getByText(/too easy to guess/)).toBeVisible();
  await type('New password', 'a long password');
  await press('Save');
  await type('Six-digit code', '012345');
  await press('Save');

  await screen.findByText('Change your password');
  await press(/^Password/);
  await type('New password', 'another password');
  await press('Save');
  expect(screen.getByText('Enter this, so that we know it is you.')).toBeVisible();
  await type('Current password', 'a long password');
  await press('Save');
  expect(api.state.users[0].password).toBe('another password');
});

test('another device is signed out from the list, which needs a connection', async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Profile' });
  const { token } = api.signIn(ANNA);
  api.state.sessionDetails[token].device_name = 'iPad';
  api.fail('GET /me/sessions', 1);
  await press('Signed-in devices');
  await press('Try again');
  await press('Sign out iPad');
  await press('Sign out');
  await screen.findByText('That device is signed out');
  expect([api.state.sessions[token], screen.queryByText('iPad')]).toEqual([undefined, null]);
  expect(screen.getByText('This device')).toBeVisible();
});

test('a change that has waited a year is sent again only when the visitor says so', async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Unsent' });
  const expense = anExpense();
  await save(creation('expenses', expense));
  api.fail('PUT /expenses');
  await save(update('expenses', expense.id, { note: 'Late' }));
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 366 * 86_400_000);
  api.mend();
  await refresh();
  expect(await screen.findByText(/waited for over a year/)).toBeVisible();
  expect(api.rows('expenses')[0].note).not.toBe('Late');
  await press('Try again');
  await screen.findByText('Everything has been sent');
  expect(api.rows('expenses')[0].note).toBe('Late');
});
