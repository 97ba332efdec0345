import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { apiClient, EDITOR_EMAIL } from '../../testing/apiClient.js';
import { FAKE_CODE } from '../../testing/fakeApi/handlers/auth.js';
import { anApplication, aPdf, aPermitFor, setStatus } from '../../testing/permits.js';
import { inDays } from '../../testing/samples.js';
import { dropSharedCopies } from '../src/services/shareFile';
import { createFakeApi, device, launchApp, press, type } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let api;
let editor;
let apply;
const open = (name, params) => launchApp({ api, as: EDITOR_EMAIL, at: 'Editor', params: { screen: name, params } });
const see = (text) => screen.findAllByText(text, {}, { timeout: 5000 });
const stored = () => api.rows('permits')[0];

async function openApplication(state) {
  const application = await apply(state);
  await open('EditorPermit', { id: application.id });
  await see('Answers');
  return application;
}

async function choose(label, file, size = file.bytes.length) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: 'file:///cache/chosen.pdf', size, file }] });
  await press(label);
}

beforeEach(async () => {
  api = createFakeApi();
  const client = apiClient(api.handle, () => FAKE_CODE);
  editor = await client.signInEditor();
  apply = async (state, fields) => anApplication(state, await client.signIn(), editor, fields);
});

test('the queue marks a near arrival, finds a match in another state, and exports what it shows', async () => {
  await apply('submitted', { surname: 'Soon', arrival_date: inDays(2) });
  await apply('approved', { surname: 'Done', arrival_date: inDays(1), passport_number: 'XY765432' });
  await open('EditorOverview');
  await see('What needs you');
  await press('Applications waiting: 1');
  await see('Arrives in 2 days');
  expect(screen.queryByText('Anna Maria Done')).toBeNull();

  await type('Name, number or email', 'xy 765432');
  await see(/^Show matches/);
  await press('Show matches in all states (1)');
  await see('Anna Maria Done');
  expect(screen.queryByText(/^Arrives/)).toBeNull();
  expect([...device.storage.values(), ...device.files.values()].join()).not.toContain('XY765432');

  await press('Export CSV');
  const file = Buffer.from(device.files.get(device.shared[0].uri)).toString();
  expect(file.trim().split('\r\n')).toEqual([expect.stringMatching(/^reference,/), expect.stringMatching(/XY765432/)]);

  await act(dropSharedCopies);
  expect(device.files.has(device.shared[0].uri)).toBe(true);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60_000);
  await launchApp({ api });
  clock.mockRestore();
  expect(device.files.has(device.shared[0].uri)).toBe(false);
});

test('an approval needs a number and a real PDF within the limit, and outlives a lost connection', async () => {
  await openApplication('submitted');
  await press('Copy: Passport number');
  expect(device.clipboard).toBe('L898902C3');
  await press('Mark as under review');
  await press('Approved', 'radio');
  await press('Confirm approval');
  await see('Fill this in.');
  await see('Choose the permit’s PDF.');

  await type('Permit number', 'QA-77');
  await choose('Choose PDF', aPdf(), 11 * 2 ** 20);
  await see('This file is over 10 MB.');
  await choose('Choose another file', { name: 'photo.pdf', bytes: [1, 2, 3] });
  await press('Confirm approval');
  await see('This file is not a PDF.');

  await choose('Choose another file', aPdf());
  await see('Check that this file is for');
  await (Platform.OS === 'ios' ? screen.findAllByLabelText('Permit PDF') : see('Open PDF'));
  api.fail('POST /editor', 1);
  await press('Confirm approval');
  await see(/Connection needed/);
  await press('Confirm approval');
  await see('Replace the PDF');
  expect(stored()).toMatchObject({ state: 'approved', permit_number: 'QA-77' });
  expect(await see(new RegExp(EDITOR_EMAIL))).toHaveLength(2);
});

test("another person's number and file are refused by name, and the file can be confirmed", async () => {
  const first = await apply('approved');
  await openApplication('under_review');
  await press('Approved', 'radio');
  await type('Permit number', first.permit_number);
  await choose('Choose PDF', aPermitFor(first.id).pdf);
  await press('Confirm approval');
  await see(new RegExp(`number belongs to application .?${first.reference}`));
  await type('Permit number', 'QA-78');
  await press('Confirm approval');
  await see(new RegExp(`PDF was given to application .?${first.reference}`));
  await press('It covers both people: use it');
  await see('Replace the PDF');
});

test('what was wrong with an approval does not block a rejection', async () => {
  await openApplication('under_review');
  await press('Approved', 'radio');
  await type('Permit number', '7'.repeat(61));
  await choose('Choose PDF', aPdf(), 11 * 2 ** 20);
  await press('Confirm approval');
  await see('This is too long.');
  await press('Rejected', 'radio');
  await type('Reason for rejection', 'The photo page is unreadable.');
  await press('Confirm rejection');
  await see('Application rejected');
  expect(stored()).toMatchObject({ state: 'rejected', permit_number: null });
});

test('a wrong file is replaced, and the number stays', async () => {
  const before = await openApplication('approved');
  await press('Replace the PDF');
  await choose('Choose PDF', aPdf('Corrected'));
  await press('Confirm replacement');
  await see('Permit document replaced');
  expect(stored().permit_number).toBe(before.permit_number);
  expect(stored().permit_pdf_sha256).not.toBe(before.permit_pdf_sha256);
});

test('a stale view says who acted, saves nothing, and keeps what was typed', async () => {
  const { id } = await openApplication('under_review');
  await press('Rejected', 'radio');
  await type('Reason for rejection', 'The photo page is unreadable.');
  await setStatus(editor, id, 'approved');
  await press('Confirm rejection');
  await see(/^Application approved, by editor@example.test, on /);
  expect(screen.getByLabelText('Reason for rejection')).toHaveDisplayValue('The photo page is unreadable.');
  expect(screen.queryByText('Confirm rejection')).toBeNull();
  expect(stored()).toMatchObject({ state: 'approved', reason_rejected: null });

  await press('Clear the form and go on');
  await see('Replace the PDF');
});
