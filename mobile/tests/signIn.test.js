import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi, device, launchApp, press, refresh, type } from './support/app';

async function signInWithCode(email) {
  await type('Email', email);
  await press('Email me a code');
  await type('Six-digit code', '٠١٢٣٤٥');
  await press('Sign in');
}

test('a first code signs in, and the token is kept in the keychain alone', async () => {
  await launchApp({ fresh: true });
  await signInWithCode(' Anna@Example.test ');
  expect(await screen.findByText('Welcome to Qatar')).toBeVisible();
  expect(device.secrets.get('session-token')).toContain('token-');
  expect([...device.storage.values()].join()).not.toContain('token-');
});

test('a wrong email, a wrong code and no connection are each explained', async () => {
  const { api } = await launchApp({ fresh: true });
  await type('Email', 'anna');
  await press('Email me a code');
  expect(screen.getByText(/Enter an email address/)).toBeVisible();
  await type('Email', 'anna@example.test');
  api.fail('POST /auth/code', 1);
  await press('Email me a code');
  expect(screen.getByText(/Connection needed/)).toBeVisible();
  await press('Email me a code');
  await type('Six-digit code', '999999');
  await press('Sign in');
  expect(screen.getByText(/That code is wrong/)).toBeVisible();
});

test('Enter pressed twice sends a form once', async () => {
  const { api } = await launchApp({ fresh: true });
  const handle = jest.spyOn(api, 'handle');
  await type('Email', 'anna@example.test');
  const field = screen.getByLabelText('Email');
  fireEvent(field, 'submitEditing');
  fireEvent(field, 'submitEditing');
  await screen.findByLabelText('Six-digit code');
  expect(handle.mock.calls.filter(([{ path }]) => path === '/auth/code')).toHaveLength(1);
});

test('a restart keeps the code step, and signing in leaves no trace of it', async () => {
  const { api } = await launchApp({ fresh: true });
  await type('Email', 'anna@example.test');
  await press('Email me a code');
  await launchApp({ api, fresh: true });
  await type('Six-digit code', '012345');
  await press('Sign in');
  expect(await screen.findByText('Welcome to Qatar')).toBeVisible();
  expect(device.storage.has('session/awaited-code')).toBe(false);
});

test('a code that the mail server refused is not called sent, the first time or again', async () => {
  const { api } = await launchApp({ fresh: true });
  await type('Email', 'anna@example.test');
  api.refuse('POST /auth/code', 502, 'code_not_sent', { times: 1 });
  await press('Email me a code');
  expect(screen.getByText(/^We could not send it/)).toBeVisible();
  expect(screen.queryByLabelText('Six-digit code')).toBeNull();

  await press('Email me a code');
  api.refuse('POST /auth/code', 502, 'code_not_sent', { times: 1 });
  await press('Send a new code');
  expect(screen.getByText(/^We could not send it/)).toBeOnTheScreen();
});

test('a 422 lands on its field', async () => {
  const { api } = await launchApp({ fresh: true });
  api.refuse('POST /auth/code', 422, 'invalid', { fields: { email: 'too_long' } });
  await type('Email', 'anna@example.test');
  await press('Email me a code');
  expect(screen.getByText('This is too long.')).toBeVisible();
});

test('a password signs in', async () => {
  const api = createFakeApi();
  api.signIn('anna@example.test');
  api.state.users[0].password = 'a long password';
  await launchApp({ api, fresh: true });
  await press('Use a password');
  await type('Email', 'anna@example.test');
  await type('Password', 'a long password');
  await press('Sign in');
  expect(await screen.findByText('Welcome to Qatar')).toBeVisible();
});

test('a guest who signs in lands where they were going', async () => {
  await launchApp({ at: 'Unsent' });
  expect(screen.getByText('Sign in to continue')).toBeVisible();
  await signInWithCode('anna@example.test');
  expect(await screen.findByText('Everything has been sent')).toBeVisible();
});

test('a 401 leads to sign-in and back', async () => {
  const { api } = await launchApp({ as: 'anna@example.test', at: 'Unsent' });
  api.state.sessions = {};
  await refresh();
  expect(await screen.findByText(/Your sign-in has ended/)).toBeVisible();
  await signInWithCode('anna@example.test');
  expect(await screen.findByText('Everything has been sent')).toBeVisible();
});

test('a phone set to Arabic starts in Arabic', async () => {
  device.language = 'ar';
  await launchApp({ fresh: true });
  await press('المتابعة كضيف');
  expect(await screen.findByText('أهلًا بك في قطر')).toBeVisible();
});
