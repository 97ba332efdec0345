// Runs the whole app against the fake API.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createFakeApi } from '../../../testing/fakeApi/index.js';
import App from '../../App';
import { t } from '../../src/i18n';
import { SCREENS } from '../../src/navigation/screens';
import { closeAccount, saveChanges } from '../../src/services/account';
import { http, setCredentials } from '../../src/services/api';
import { queryClient } from '../../src/services/queryClient';
import { refreshAll } from '../../src/services/refresh';
import { pack } from '../../src/services/storage/records';
import { store } from '../../src/store';
import { offlineChanged } from '../../src/store/connectionSlice';
import { preferencesChanged } from '../../src/store/preferencesSlice';
import { sessionClosed } from '../../src/store/sessionSlice';
import { device } from './device';

export { createFakeApi, device };

// A phone's FormData keeps a file as the object that it was given, and reads its `uri` when it is sent.
globalThis.FormData = class extends Map {
  append(name, value) {
    this.set(name, value.uri ? { bytes: device.files.get(value.uri), ...value } : value);
  }
  get [Symbol.toStringTag]() {
    return 'FormData';
  }
};

/** A handler may answer `{type, bytes}` for a file. */
const adapterFor =
  (api) =>
  async ({ method, url, params = {}, data, headers, responseType }) => {
    const form = data instanceof FormData ? Object.fromEntries(data.entries()) : undefined;
    const { status, body } = await api.handle({
      method: method.toUpperCase(),
      path: url,
      query: JSON.parse(JSON.stringify(params)),
      body: typeof data === 'string' ? JSON.parse(data) : undefined,
      form,
      token: headers.Authorization?.replace('Bearer ', ''),
      key: headers['Idempotency-Key'],
    });
    if (body?.bytes)
      return { status, data: Uint8Array.from(body.bytes).buffer, headers: { 'content-type': body.type } };
    const sent = responseType === 'arraybuffer' ? new TextEncoder().encode(JSON.stringify(body)) : body;
    return { status, data: sent, headers: { 'content-type': 'application/json' } };
  };

let running;

/** Text outside a Text is an error on a phone, but the test renderer draws it. eachTest.js fails the test for it. */
function noteBareText(node) {
  if (typeof node === 'string') device.bareText.add(node);
  else if (Array.isArray(node)) node.forEach(noteBareText);
  else if (node && node.type !== 'Text') noteBareText(node.children);
}

/** Ends the app as the system would. The device's storage stays. */
async function closeApp() {
  if (!running) return;
  await act(async () => running.unmount());
  running = undefined;
  http.defaults.adapter = () => Promise.reject(new Error('The app is closed'));
  await refreshAll();
  await closeAccount();
  setCredentials(null);
  queryClient.clear();
  const { language: _, ...remembered } = store.getState().preferences;
  const forgotten = Object.fromEntries(Object.keys(remembered).map((name) => [name, undefined]));
  [sessionClosed(), offlineChanged(false), preferencesChanged({ ...forgotten, welcomed: false })].forEach(
    store.dispatch,
  );
}
globalThis.closeTestApp = closeApp;

function stateAt(name, params) {
  const isTab = SCREENS.some((declared) => declared.name === name && declared.tab);
  return {
    routes: isTab ? [{ name: 'Tabs', state: { routes: [{ name, params }] } }] : [{ name: 'Tabs' }, { name, params }],
  };
}

/**
 * Starts the app, or starts it again, and resolves at its first frame to the fake API and the signed-in user.
 * `as` is an email to be signed in with; `at` and `params` are the first screen; `fresh` is a first launch, at Welcome.
 */
export async function startApp({ api = createFakeApi(), as, at, params, language = 'en', fresh } = {}) {
  await closeApp();
  const { token, user } = as ? api.signIn(as) : {};
  if (as) {
    device.secrets.set('session-token', pack(token));
    device.storage.set('session/user', pack(user));
  }
  if (!fresh) device.storage.set('preferences', pack({ language, welcomed: true }));
  http.defaults.adapter = adapterFor(api);
  running = render(
    <Profiler id="app" onRender={() => running && noteBareText(running.toJSON())}>
      <App initialState={at && stateAt(at, params)} />
    </Profiler>,
  );
  return { api, user };
}

/** Waits until the launch screen has gone and the background work has begun. */
export async function appOpened() {
  await waitFor(() => expect(device.networkListeners.size).toBe(1), { interval: 5, timeout: 60_000 });
  await settle();
}

/** As `startApp`, but waits for the app to open. */
export async function launchApp(options) {
  const started = await startApp(options);
  await appOpened();
  return started;
}

/** Lets work that needs no timer finish. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 0)));
export const refresh = () => act(refreshAll);

/** Queues changes as a screen would. */
export async function save(...changes) {
  await act(() => saveChanges(...changes));
  await settle();
}

export async function goOffline(api) {
  api.fail();
  await act(async () => device.networkListeners.forEach((listener) => listener({ isConnected: false })));
}

export async function goOnline(api) {
  api.mend();
  await act(async () => device.networkListeners.forEach((listener) => listener({ isConnected: true })));
  await refresh();
}

export const standAt = (position) => Object.assign(device.location, { permission: 'granted', position });

const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
const FRAMES = ['requestAnimationFrame', 'cancelAnimationFrame'];
const ALL_BUT_THE_DATE = [...TIMERS, ...FRAMES, 'nextTick', 'queueMicrotask', 'performance', 'hrtime'];

/** Sets the date alone, so that timers still run. It stands still unless it is `running`. */
export const setDate = (instant, { running = false } = {}) =>
  jest.useFakeTimers({ now: new Date(instant), doNotFake: ALL_BUT_THE_DATE, advanceTimers: running });

/** Presses the last control of that name, which is the one on top. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

/** Waits for a text, and expects the last one, which is on top, to be in view. */
export const see = async (text) =>
  expect((await screen.findAllByText(text, {}, { timeout: 5000 })).at(-1)).toBeVisible();

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** Answers the system's picker for a DateField with `YYYY-MM-DD` or `HH:MM`. */
export async function pick(label, value) {
  await press(new RegExp(`^${label}`));
  const picked = new Date(value.includes(':') ? `2027-01-15T${value}:00` : `${value}T12:00:00`);
  const picker = screen.queryByTestId('system-picker');
  await act(async () => (picker?.props ?? device.androidPicker).onValueChange({}, picked));
  if (picker) await press(t('common.done'));
}
