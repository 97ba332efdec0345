import { screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { centre } from 'expo-notifications';
import { Platform } from 'react-native';
import { apiClient } from '../../testing/apiClient.js';
import { anApplication, aPdf, aPermitFor, passportLines, REJECTION, replacePdf } from '../../testing/permits.js';
import { aDraft, inDays } from '../../testing/samples.js';
import { creation, update } from '../src/services/account/changes';
import { signOut } from '../src/services/session';
import {
  createFakeApi,
  device,
  goOffline,
  goOnline,
  launchApp,
  press,
  refresh,
  save,
  setDate,
  settle,
  type,
} from './support/app';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

const as = 'anna@example.test';
let api;
/** The same visitor on another device, and an editor. */
let elsewhere;
let editor;

beforeEach(() => {
  api = createFakeApi();
  const client = apiClient((call) => api.handle(call));
  elsewhere = client.as(api.signIn(as));
  editor = client.as(api.signIn('editor@example.test'));
});

const open = (at, options) => launchApp({ api, as, at, ...options });
const having = (state, fields) => anApplication(state, elsewhere, editor, fields);
const see = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
const valueOf = async (label) => (await screen.findByLabelText(label)).props.value;
const keptPdfs = () =>
  [...device.files].filter(([uri]) => uri.endsWith('.pdf')).map(([, bytes]) => Buffer.from(bytes).toString());

describe('applying', () => {
  test('a guest reads the first page, and is asked to sign in to apply', async () => {
    await launchApp({ api, at: 'Permit' });
    await see(/no link to Qatar’s authorities/);
    await press('Open the official portal');
    expect(device.opened).toEqual(['https://hayya.qa/']);
    await press('Start application');
    expect(await screen.findByLabelText(/^Email/)).toBeTruthy();
  });

  test('cases 1 and 2: errors are listed on Continue, and go as they are put right', async () => {
    await open('PermitWizard');
    await type('Surname', "D'Souza");
    await type('Date of birth: Year', '74');
    expect(screen.queryByText(/Use only letters/)).toBeNull();
    await press('Continue');
    await see('Surname: Use only letters, spaces and hyphens.');
    await see('Given names: Fill this in.');
    await see('Enter a real day, month and four-digit year.');
    await press('Use DSouza');
    await press('I have one name', 'checkbox');
    expect(await valueOf('Surname')).toBe('DSouza');
    await waitFor(() => expect(screen.queryByText(/^(Surname|Given names): /)).toBeNull());
    expect(api.rows('permits')).toEqual([]);
  });

  test('typing survives Previous, a lost signal, a restart and a change of language', async () => {
    await open('PermitWizard');
    await goOffline(api);
    await press('Type its two lines');
    await type('Passport lines', passportLines({ names: 'SURYANI' }).replace('L898', 'L897'));
    await press('Fill in');
    await see('A character is wrong or missing in: Passport number.');
    await type('Passport lines', passportLines({ names: 'SURYANI' }));
    await press('Fill in');
    await press('Continue');
    await type('Passport expiry date: Year', '20');
    await press('Previous');
    await press('Continue');
    await type('Passport number', 'ab 01');

    await open('PermitWizard', { language: 'ar' });
    expect(await valueOf('رقم جواز السفر')).toBe('ab 01');
    expect(await valueOf('تاريخ انتهاء الجواز: السنة')).toBe('20');
    await goOnline(api);
    expect(api.rows('permits')).toMatchObject([{ surname: 'SURYANI', given_names: null, nationality: 'SE' }]);
  });

  test('a second device carries on at the first unfinished step, and Change comes back to the review', async () => {
    await having('draft', { stay_address: null });
    await open('PermitWizard');
    await type('Address in Qatar', 'La Cigale Hotel');
    await press('Continue');
    await press('Change: Surname');
    await type('Surname', 'Ng');
    await press('Continue');
    await see('Step 4 of 4: Review and submit');
    await see('Ng');
  });

  test('leaving saves, and a later change on another device stands', async () => {
    const { id } = await having('draft');
    await open('PermitWizard');
    await press('Change: Passport number');
    await type('Passport number', 'NEW12345');
    await press('Back');
    await waitFor(() => expect(api.rows('permits')).toMatchObject([{ passport_number: 'NEW12345' }]));
    await elsewhere.put(`/permit/drafts/${id}`, { passport_number: 'L898902C3' });
    await open('PermitWizard');
    expect(await valueOf('Passport number')).toBe('L898902C3');
  });

  test('typing that a crash left behind gives way to a newer draft', async () => {
    const { id } = await having('draft');
    await open('PermitWizard');
    await press('Change: Passport number');
    await type('Passport number', 'STALE123');
    await elsewhere.put(`/permit/drafts/${id}`, { passport_number: 'NEWER123' });
    await open('PermitWizard');
    await refresh();
    await press('Back');
    await refresh();
    expect(api.rows('permits')).toMatchObject([{ passport_number: 'NEWER123' }]);
  });

  test('"one name" can be ticked and unticked, and a date pasted, with nothing lost or left over', async () => {
    const tick = () => press('I have one name', 'checkbox');
    const names = async () => [await valueOf('Given names'), await valueOf('Surname')];
    await having('draft', { surname: null, given_names: 'Anna' });
    await open('PermitWizard');
    await tick();
    expect(await valueOf('Surname')).toBe('Anna');
    await tick();
    expect(await names()).toEqual(['Anna', '']);

    await type('Surname', 'Ng');
    await tick();
    await press('Continue');
    await press('Previous');
    await tick();
    expect(await names()).toEqual(['Anna', 'Ng']);

    await type('Date of birth: Day', '12');
    await type('Date of birth: Day', '25/03/1990');
    await press('Continue');
    await refresh();
    expect(api.rows('permits')).toMatchObject([{ given_names: 'Anna', surname: 'Ng', date_of_birth: '1990-03-25' }]);
  });

  test('a draft left until its arrival has passed opens at that field', async () => {
    await having('draft', { arrival_date: inDays(-1) });
    await open('PermitWizard');
    await press('Continue');
    await see('Arrival date: Choose today or a later date.');
  });

  test.each([
    ['Keep this device’s', 'Here'],
    ['Keep the other device’s', 'There'],
  ])('of two devices’ drafts: %s', async (choice, surname) => {
    await open('Permit');
    await goOffline(api);
    const draft = aDraft();
    await save(creation('permits', draft), update('permits', draft.id, { surname: 'Here' }));
    api.mend();
    await having('draft', { surname: 'There' });
    await goOnline(api);
    await see('You have two applications');
    await press(choice);
    await see('Finish your application');
    await refresh();
    expect(api.rows('permits')).toMatchObject([{ surname }]);
    expect(screen.queryByText(/not accepted/i)).toBeNull();
  });
});

describe('submitting', () => {
  let id;
  beforeEach(async () => {
    ({ id } = await having('draft'));
    await open('PermitWizard');
    await see('Step 4 of 4: Review and submit');
  });

  test('needs a connection, and sends queued changes first', async () => {
    await goOffline(api);
    await save(update('permits', id, { surname: 'Ng' }));
    await press('Submit');
    await see(/^Connection needed/);
    api.mend();
    await press('Submit');
    await see('We have your application');
    expect(api.rows('permits')).toMatchObject([{ state: 'submitted', surname: 'Ng' }]);
  });

  test('stops if another device changed what was reviewed', async () => {
    await elsewhere.put(`/permit/drafts/${id}`, { surname: 'Li' });
    await press('Submit');
    await see(/^This was changed elsewhere/);
    await see('Li');
    expect(api.rows('permits')).toMatchObject([{ state: 'draft' }]);
  });

  test('a lost reply still ends at the receipt', async () => {
    api.loseReply('POST /permit/submit');
    await press('Submit');
    await see('We have your application');
    await see(api.rows('permits')[0].reference);
    expect(api.rows('permits')[0].events).toHaveLength(1);
  });
});

describe('afterwards', () => {
  test('a waiting visitor can report a mistake with the reference, and withdraw', async () => {
    const note = api.rows('notes').find(({ key }) => key === 'support_contact');
    api.put('notes', { id: note.id, text_en: 'Write to help@example.test.' });
    const { reference } = await having('submitted');
    await open('Permit');
    await see('You arrive in 30 days');
    await see('Sent just now');
    await press(/^Turn on/);
    expect(centre.permission).toBe('granted');
    await press('Report a mistake');
    await press('Write an email');
    expect(device.opened).toEqual([expect.stringMatching(`^mailto:help@example.test\\?subject=.*${reference}`)]);
    await press('Withdraw');
    await press('Withdraw');
    await see('You withdrew this application');
  });

  test('Apply again keeps the answers and the reason, and the earlier application stays readable', async () => {
    const { reference } = await having('rejected');
    await open('Permit');
    await press('Apply again');
    await see('Why your last application was rejected');
    await press('Submit');
    await press(new RegExp(reference));
    await see(REJECTION);
    expect(api.rows('permits').map(({ state }) => state)).toEqual(['rejected', 'submitted']);
  });

  test('a valid permit leads again once the draft for another trip is dropped', async () => {
    await having('approved');
    await open('Permit');
    await press('Apply for another trip');
    await press('Back');
    await press('Withdraw');
    await press('Withdraw');
    await see('Your permit is ready');
    expect(screen.queryByText('You withdrew this application')).toBeNull();
  });

  test('after the departure a permit is a past trip', async () => {
    await having('approved');
    setDate(inDays(200), { running: true });
    await open('Permit');
    await see('This permit was for a past trip');
    expect(screen.queryByText('Your permit is ready')).toBeNull();
    await press('Apply for another trip');
    await see('Step 3 of 4: Travel and stay');
  });

  test('the PDF is kept unasked, follows a replacement, outlives the session and goes at sign-out', async () => {
    const { id } = await having('approved');
    await open('Home');
    await waitFor(() => expect(keptPdfs()).toEqual([expect.stringContaining('Specimen permit')]));
    await replacePdf(editor, id, { pdf: aPdf('Corrected') });
    await refresh();
    await waitFor(() => expect(keptPdfs()).toEqual([expect.stringContaining('Corrected')]));

    api.refuse('', 401, 'sign_in_needed');
    await open('Permit');
    await press('Back');
    await see(aPermitFor(id).permit_number);
    await press('View permit');
    await press('Share or save');
    expect(device.shared).toMatchObject([{ mimeType: 'application/pdf' }]);
    const shownFile =
      Platform.OS === 'android'
        ? startActivityAsync.mock.lastCall[1].data
        : screen.UNSAFE_getByType('WebView').props.source.uri;
    expect(shownFile).toMatch(/^(file|content):.*\/permit-\w{4}-\w{4}\.pdf$/);

    signOut();
    await settle();
    await waitFor(() => expect(keptPdfs()).toEqual([]));
  });

  test('says when the copy is missing or has been replaced', async () => {
    const { id } = await having('approved');
    api.refuse(`GET /permit/${id}/pdf`, 503, 'unavailable');
    await open('Permit');
    await see(/^Not on this device yet/);
    api.mend();
    await press('View permit');
    await see(/^Kept on this device/);
    api.refuse(`GET /permit/${id}/pdf`, 503, 'unavailable');
    await replacePdf(editor, id, { pdf: aPdf('Corrected') });
    await refresh();
    await see(/^This copy has been replaced/);
  });
});
