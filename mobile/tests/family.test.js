import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { centre } from 'expo-notifications';
import { apiClient, EDITOR_EMAIL } from '../../testing/apiClient.js';
import { aFamily, anApplication, aPdf, aPermitFor, ask, attach, decideEach, REJECTION } from '../../testing/permits.js';
import { inDays } from '../../testing/samples.js';
import { createFakeApi, device, goOffline, goOnline, launchApp, press, refresh, setDate, type } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

const as = 'anna@example.test';
let api;
let elsewhere;
let editor;

beforeEach(() => {
  api = createFakeApi();
  const client = apiClient((call) => api.handle(call));
  elsewhere = client.as(api.signIn(as));
  editor = client.as(api.signIn(EDITOR_EMAIL));
});

const open = (at, options) => launchApp({ api, as, at, ...options });
const having = (state, fields = aFamily()) => anApplication(state, elsewhere, editor, fields);
const see = (text) => screen.findAllByText(text, {}, { timeout: 5000 });
const newest = () => api.rows('permits').at(-1);
const kept = (folder) => [...device.files.keys()].filter((uri) => uri.includes(`/${folder}/`) && uri.endsWith('.pdf'));

async function attachFile(label, bytes = aPdf(label).bytes) {
  device.files.set('file:///cache/picked', bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'scan.pdf', uri: 'file:///cache/picked' }] });
  await press(`Attach: ${label}`);
  await press('Choose a file');
}

const typeDate = (label, date) => type(`${label}: Day`, date);

test('a companion is added, checked on each step and named in errors, and their document waits for a signal', async () => {
  await having('draft', { surname: null });
  await open('PermitWizard');
  await goOffline(api);
  await type('Surname', 'Eriksson');
  await press('Add a traveller');
  await see('Traveller 2');
  await type('Given names', 'Lars');
  await type('Surname', 'Eriksson');
  await typeDate('Date of birth', '1972-03-04');
  await press('Continue');

  await type('Passport number', 'l898902c3');
  await typeDate('Passport expiry date', inDays(-1));
  await press('Continue');
  await see('Passport number: Another traveller has this passport number.');
  await see('Passport expiry date: This passport has expired.');
  await type('Passport number', 'SP0000002');
  await attachFile('Portrait', Buffer.from('<html>'));
  await see('Choose a JPEG, PNG or PDF file.');
  await press('Close');
  await attachFile('Passport page');
  await screen.findByLabelText('View: Passport page');

  await open('PermitWizard');
  expect((await screen.findByLabelText('Passport number')).props.value).toBe('SP0000002');
  await typeDate('Passport expiry date', inDays(800));
  await press('Continue');
  await press('Continue');
  await screen.findByLabelText('Change: Lars Eriksson · Passport number');
  await goOnline(api);
  await press('Submit');
  await see('We have your application');
  const [document] = api.rows('permit-documents');
  expect(newest()).toMatchObject({
    document_ids: [document.id],
    companions: [{ id: document.traveller_id, given_names: 'Lars', nationality: 'SE', passport_number: 'SP0000002' }],
  });
  expect(Buffer.from(api.state.files[document.id].bytes).toString()).toContain('Passport page');
});

test('travellers come from an earlier application with their documents, which go when they are removed', async () => {
  const draft = await having('draft');
  await attach(elsewhere, draft, { traveller_id: draft.companions[1].id });
  for (const step of ['submit', 'withdraw']) await elsewhere.post(`/permit/${step}`, { id: draft.id });
  await having('draft', { surname: null });
  await open('PermitWizard');
  await press('Add Elsa Eriksson');
  await waitFor(() => expect(api.rows('permit-documents')).toHaveLength(2));
  expect(newest().companions).toMatchObject([{ passport_number: 'SP0000003' }]);
  await press('Remove this traveller');
  await press('Remove');
  await waitFor(() => expect(api.rows('permit-documents')).toHaveLength(1));
  expect(newest().companions).toEqual([]);
  await waitFor(() => expect(kept('files')).toHaveLength(1));
});

test('a save that waited offline gives way to a later edit on another device', async () => {
  const { id } = await having('draft', {});
  await open('PermitWizard');
  await goOffline(api);
  await press('Change: Surname');
  await type('Surname', 'Older');
  await type('Given names', 'Kept');
  await press('Continue');
  setDate(new Date(Date.now() + 60_000).toISOString(), { running: true });
  api.mend();
  await elsewhere.put(`/permit/drafts/${id}`, { surname: 'Newer' });
  await goOnline(api);
  await see('Kept Newer');
  expect(newest()).toMatchObject({ surname: 'Newer', given_names: 'Kept' });
});

test('a question is answered once, even if the reply is lost, and a mistake needs no contact', async () => {
  const { id } = await having('under_review');
  await ask(editor, id, ['companions.0.passport_number', 'ticket']);
  await open('Permit');
  await press('Answer');
  expect(screen.queryByLabelText(/Surname/)).toBeNull();
  await type('Lars Eriksson · Passport number', 'L898902C3');
  await press('Send answer');
  await see('Another traveller has this passport number.');
  await type('Lars Eriksson · Passport number', 'SP0000009');
  await attachFile('Ticket');
  await screen.findByLabelText('View: Ticket');
  api.loseReply('POST /permit/correct', 1);
  await press('Send answer');
  await see(/^Connection needed/);
  await press('Send answer');
  await see('Lars Eriksson · Passport number: from SP0000002 to SP0000009');
  expect(
    newest()
      .events.map(({ kind }) => kind)
      .slice(2),
  ).toEqual(['question', 'correction']);
  expect(newest().document_ids).toHaveLength(1);

  await press('Report a mistake');
  await press('Surname', 'checkbox');
  await type('Anna Maria Eriksson · Surname', 'Ericsson');
  await press('Send correction');
  await waitFor(() => expect(newest()).toMatchObject({ surname: 'Ericsson', state: 'under_review' }));
});

test('three of four: a push fetches the PDFs, the border view pages through them, and the fourth applies again', async () => {
  const application = await having('under_review');
  await open('Home');
  await decideEach(editor, application, ['approved', 'approved', 'rejected']);
  await act(() => globalThis.definedTasks[centre.backgroundTask]());
  expect(kept('permits')).toHaveLength(3);
  await see('Anna Maria Eriksson, Lars Eriksson, Nils Eriksson');

  await goOffline(api);
  await press('View permit');
  await press('Previous traveller');
  await see(aPermitFor(application.companions[2].id).permit_number);
  await press('Share or save');
  expect(device.shared.at(-1).uri).toMatch(/-4\.pdf$/);
  expect(device.brightness).toBe(1);
  await press('Back');
  await waitFor(() => expect(device.brightness).toBe(0.4));

  await goOnline(api);
  await open('Permit');
  await see('Approved for 3 of 4');
  await press('Make the trip');
  await waitFor(() => expect(api.rows('stays')).toMatchObject([{ check_in: application.arrival_date }]));
  expect(api.rows('trips')[0].travellers).toHaveLength(3);

  await open('Permit');
  await press('Apply again for Elsa Eriksson');
  await see(REJECTION);
  await press('Submit');
  await see('We have your application');
  expect(newest()).toMatchObject({ given_names: 'Elsa', companions: [], arrival_date: application.arrival_date });
});

test('a rejection’s reason survives apply again, withdraw, apply again', async () => {
  await having('rejected', {});
  await having('withdrawn', {});
  await open('Permit');
  await press('Apply again');
  await see(REJECTION);
});

test('an editor’s own outcome is no conflict when its reply is lost, and the page goes on to the next traveller', async () => {
  const { id } = await having('under_review');
  await launchApp({ api, as: EDITOR_EMAIL, at: 'Editor', params: { screen: 'EditorPermit', params: { id } } });
  await see('Outcome for Anna Maria Eriksson');
  await press('Rejected', 'radio');
  await type('Reason for rejection', REJECTION);
  api.loseReply('POST /editor/permits', 1);
  await press('Confirm rejection');
  await see('Outcome for Lars Eriksson');
  await refresh();
  expect(screen.queryByText(/changed after you opened it/)).toBeNull();
  expect(
    newest()
      .events.map(({ kind }) => kind)
      .slice(2),
  ).toEqual(['refused']);
});
