import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { travellersOf } from '../../rules/permit/travellers.js';
import { apiClient, EDITOR_EMAIL } from '../../testing/apiClient.js';
import { FAKE_CODE } from '../../testing/fakeApi/handlers/auth.js';
import { aFamily, anApplication, anIssuedPermit, aPdf, correct } from '../../testing/permits.js';
import { createFakeApi, launchApp, press, type } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let api;
let client;
let editor;
const apply = async (state, fields, owner) => anApplication(state, owner ?? (await client.signIn()), editor, fields);
const open = (name, params) => launchApp({ api, as: EDITOR_EMAIL, at: 'Editor', params: { screen: name, params } });
const see = (text) => screen.findAllByText(text, {}, { timeout: 10_000 });
const stored = ({ id }) => api.rows('permits').find((row) => row.id === id);

async function choose(files) {
  const assets = files.map((file) => ({ name: file.name, uri: `file:///cache/${file.name}`, size: 1, file }));
  getDocumentAsync.mockResolvedValue({ assets });
  await open('EditorPermitBatch');
  await see('Choose PDFs');
  await press('Choose PDFs');
}

async function approve(number) {
  await see(`Approve (${number})`);
  await press(`Approve (${number})`);
  await press('Confirm approval');
}

beforeEach(async () => {
  api = createFakeApi();
  client = apiClient(api.handle, () => FAKE_CODE);
  editor = await client.signInEditor();
});

test('a batch approves only what is beyond doubt, and goes on after a lost reply', async () => {
  const application = await apply('submitted', aFamily());
  const [anna, lars, elsa, nils] = travellersOf(application);
  const named = (name, words) => ({ ...aPdf(words), name });
  await choose([
    anIssuedPermit(anna).pdf,
    named('lars.pdf', `Eriksson ${lars.passport_number}`),
    anIssuedPermit(elsa).pdf,
    named('elsa again.pdf', `Eriksson ${elsa.passport_number}\nVisa no 5550001`),
    named('nils.pdf', `Eriksson ${nils.passport_number}\nVisa no 5550002\nStatus: refused`),
    { name: 'photo.jpg', bytes: [1, 2, 3] },
  ]);
  await see('Approved: 0 · To check: 4 · Left alone: 1');
  expect(await see(/^Another ticked file is for this traveller/)).toHaveLength(2);
  await see(/^This reads like a refusal/);
  await type('Permit number: Lars Eriksson', 'QA 77');

  api.loseReply(`POST /editor/permits/${application.id}/status`, 1);
  await approve(2);
  await see(/connection/i);
  await approve(2);
  await see('Approved: 2 · To check: 3 · Left alone: 1');
  expect(travellersOf(stored(application)).map((one) => one.permit_number)).toEqual([
    anIssuedPermit(anna).permit_number,
    'QA 77',
    null,
    null,
  ]);
});

test('a traveller whose answers changed after the preview is not approved, and the others are', async () => {
  const owner = await client.signIn();
  const changed = await apply('under_review', { passport_number: 'AA111111' }, owner);
  const other = await apply('under_review', { passport_number: 'BB222222' });
  await choose([changed, other].map((one) => anIssuedPermit(one).pdf));
  await see('Approve (2)');
  await correct(owner, changed.id, { passport_number: 'CC333333' });
  await approve(2);
  await see('Approved: 1 · To check: 1 · Left alone: 0');
  expect([changed, other].map((one) => stored(one).state)).toEqual(['under_review', 'approved']);
});

test('a shared passport is marked, and a selection names the application that was withdrawn meanwhile', async () => {
  const owner = await client.signIn();
  const [kept, gone] = [await apply('submitted'), await apply('submitted', undefined, owner)];
  await open('EditorPermits');
  expect(await see('Passport twice')).toHaveLength(2);
  await press('Select all (2)');
  await see('Selected: 2 · Travellers: 2');
  await owner.post('/permit/withdraw', { id: gone.id });
  await press('Take to review');
  await press('Mark as under review');
  await see('Under review: 1 of 2');
  await see(new RegExp(`^${gone.reference}: `));
  expect(stored(kept).state).toBe('under_review');
  await press('Zip for the authority');
  await see(new RegExp(`^Application ${gone.reference} was withdrawn`));
  await see('Selected: 1 · Travellers: 1');
});

test("a saved reason is given in the applicant's language", async () => {
  const owner = await client.signIn();
  await owner.put('/me', { language: 'ar' });
  const application = await apply('under_review', undefined, owner);
  await open('EditorPermit', { id: application.id });
  await see('Answers');
  await press('Rejected', 'radio');
  await press('Save a reason for next time');
  await type('In English', 'No booking');
  await type('In Arabic', 'لا يوجد حجز');
  await press('Save');
  await see('No booking');
  await press('No booking', 'radio');
  await press('Confirm rejection');
  await see('Application rejected');
  expect(stored(application).reason_rejected).toBe('لا يوجد حجز');
});

test('the chosen traveller stays chosen when the review starts', async () => {
  await open('EditorPermit', { id: (await apply('submitted', aFamily())).id });
  await see('Answers');
  await press('Lars', 'radio');
  await press('Mark as under review');
  expect(await see('Outcome for Lars Eriksson')).toHaveLength(1);
});
