import { aPushToken } from '#testing/fakePush.js';
import { mailsTo } from '#testing/mailFolder.js';
import { anApplication, aPdf, aPermitFor, REJECTION, replacePdf, setStatus } from '#testing/permits.js';
import { aDraft } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { sendQueued } from '../services/messages/index.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';

const push = useFakePush();
const backend = useBackend(() => ({ ...push.settings, LOG_LEVEL: 'silent' }));
let owner;
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});
beforeEach(async () => {
  owner = await backend.signIn();
});

const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statuses = (answers) => answers.map(({ status }) => status).sort();
const read = async (id) => (await owner.get(`/permit/${id}`)).body;

describe('races', () => {
  test('twenty creates give one open application', async () => {
    const answers = await times(20, () => owner.post('/permit/drafts', aDraft()));
    expect(statuses(answers)).toEqual([200, ...Array(19).fill(409)]);
    expect((await owner.get('/sync/permits')).body.items).toHaveLength(1);
  });

  test('twenty submits give one event and one reference', async () => {
    const { id, version } = await anApplication('draft', owner);
    const answers = await times(20, () => owner.post('/permit/submit', { id, version }));
    const { events, reference } = await read(id);
    expect(events).toHaveLength(1);
    expect(answers.map(({ body }) => body.reference)).toEqual(Array(20).fill(reference));
  });

  const withdraw = (id) => owner.post('/permit/withdraw', { id });
  const decide = (state) => (id) => setStatus(editor, id, state);

  test.each([
    ['a withdrawal and a review', 'submitted', [withdraw, decide('under_review')]],
    ['an approval and a rejection', 'under_review', [decide('approved'), decide('rejected')]],
  ])('%s have one winner', async (_, from, rivals) => {
    for (let round = 0; round < 4; round++) {
      owner = await backend.signIn();
      const before = await anApplication(from, owner, editor);
      const answers = await Promise.all(rivals.reverse().map((act) => act(before.id)));
      expect(statuses(answers)).toEqual([200, 409]);
      const { state, events, reason_rejected } = await read(before.id);
      expect(state).toBe(answers.find(({ status }) => status === 200).body.state);
      expect(events).toHaveLength(before.events.length + 1);
      expect(Boolean(reason_rejected)).toBe(state === 'rejected');
      expect((await owner.get(`/permit/${before.id}/pdf`)).status).toBe(state === 'approved' ? 200 : 404);
    }
  });
});

test.each(['permit_pdfs', 'permit_events', 'queued_mail'])(
  'an approval that cannot write %s leaves nothing',
  async (table) => {
    const { id } = await anApplication('under_review', owner, editor);
    const before = await read(id);
    await query(`ALTER TABLE ${table} ADD CONSTRAINT broken CHECK (false) NOT VALID`);
    const { status } = await setStatus(editor, id, 'approved');
    await query(`ALTER TABLE ${table} DROP CONSTRAINT broken`);
    expect(status).toBe(500);
    expect(await read(id)).toEqual(before);
    expect((await owner.get(`/permit/${id}/pdf`)).status).toBe(404);
  },
);

test('of two approvals at once with one number, one is refused', async () => {
  const waiting = [
    await anApplication('under_review', owner, editor),
    await anApplication('under_review', await backend.signIn(), editor),
  ];
  const answers = await Promise.all(
    waiting.map(({ id }) => setStatus(editor, id, 'approved', { permit_number: 'RACE-1' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a PDF of 10 MB comes back byte for byte, and a larger one is refused', async () => {
  const { id, reference } = await anApplication('approved', owner, editor);
  function ofSize(size) {
    const bytes = Buffer.alloc(size, Buffer.from([0, 255, 92, 39, 128]));
    bytes.write('%PDF-1.7');
    bytes.write('%%EOF', size - 5);
    return { name: 'تصريح.pdf', bytes };
  }
  const largest = ofSize(10 * 2 ** 20);
  expect((await replacePdf(editor, id, { pdf: largest })).status).toBe(200);
  expect((await replacePdf(editor, id, { pdf: ofSize(10 * 2 ** 20 + 1) })).status).toBe(413);
  const { body, headers } = await owner.get(`/permit/${id}/pdf`);
  expect(body.equals(largest.bytes)).toBe(true);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'content-disposition': expect.stringContaining(`permit-${reference}.pdf`),
  });
});

describe('messages', () => {
  async function mailAfterSignIn({ user }) {
    await sendQueued();
    return (await mailsTo(backend.dataDir, user.email)).filter(({ subject }) => !/^\d{6}/.test(subject));
  }

  test('editors are mailed, at most hourly, only while applications wait', async () => {
    await query("UPDATE permit_applications SET state = 'under_review' WHERE state = 'submitted'");
    await anApplication('draft', await backend.signIn());
    await JOBS.waitingPermits.run();
    expect(await mailAfterSignIn(editor)).toEqual([]);
    await anApplication('submitted', owner);
    await JOBS.waitingPermits.run();
    expect(await mailAfterSignIn(editor)).toMatchObject([{ subject: 'Permit applications waiting: 1' }]);
    expect(JOBS.waitingPermits.everySeconds).toBe(3600);
  });

  test('a dropped draft sends no mail', async () => {
    const { id } = await anApplication('draft', owner);
    expect((await owner.post('/permit/withdraw', { id })).body.state).toBe('withdrawn');
    expect(await mailAfterSignIn(owner)).toEqual([]);
  });

  test("each change is mailed and pushed in the visitor's language, with none of the answers", async () => {
    await owner.put('/me', { language: 'ar' });
    const token = aPushToken();
    await owner.post('/me/push-token', { token, language: 'ar' });
    await anApplication('withdrawn', owner);
    await anApplication('rejected', owner, editor);
    const { id, reference } = await anApplication('approved', owner, editor);
    await replacePdf(editor, id, { pdf: aPdf('Corrected') });

    const mails = await mailAfterSignIn(owner);
    const pushes = push.sentTo(token).filter(({ title }) => title);
    const silent = push.sentTo(token).filter(({ title }) => !title);
    expect(silent).toEqual(Array(2).fill({ to: token, data: {}, _contentAvailable: true, priority: 'normal' }));
    expect([mails.length, pushes.length]).toEqual([9, 9]);
    expect(mails.map(({ subject }) => subject)).toContain(`تمت الموافقة على تصريحك (${reference})`);
    expect(pushes.map(({ title, data }) => [title, data.screen])).toContainEqual(['رُفض طلب التصريح', 'Permit']);
    const sent = JSON.stringify([pushes, mails.map(({ subject, text }) => [subject, text])]);
    for (const secret of [...Object.values(aDraft()), REJECTION, aPermitFor(id).permit_number].filter(
      ({ length }) => length > 2,
    ))
      expect(sent).not.toContain(secret);
  });
});
