import sharp from 'sharp';
import { mailsTo } from '#testing/mailFolder.js';
import { aFamily, anApplication, ask, attach, correct, decideEach } from '#testing/permits.js';
import { query } from '../database/queries.js';
import { sendQueued } from '../services/messages/index.js';
import { eraseUsers } from '../services/purge.service.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const asFile = (bytes) => ({ file: { name: 'scan.pdf', bytes } });

test.each(['jpeg', 'png'])(
  'a %s is kept upright and without its location, and is exported and purged',
  async (format) => {
    const owner = await backend.signIn();
    const draft = await anApplication('draft', owner);
    const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 17/1 0/1' } };
    const photo = await blank(40, 30).withExif(place).withMetadata({ orientation: 6 }).toFormat(format).toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { body: document } = await attach(owner, draft, asFile(photo));
    const { body: kept, type } = await owner.get(`/permit/documents/${document.id}/file`);
    const { width, height, exif, xmp } = await sharp(kept).metadata();
    expect({ type, width, height, exif, xmp }).toEqual({ type: `image/${format}`, width: 30, height: 40 });
    expect((await owner.get('/me/export')).body.permit_documents).toMatchObject([
      { file_base64: kept.toString('base64') },
    ]);

    await eraseUsers([owner.user]);
    expect(await query('SELECT FROM permit_documents WHERE id = $1', [document.id])).toEqual([]);
  },
);

test('a broken picture, one with too many pixels, and a full account are each refused by name', async () => {
  const owner = await backend.signIn();
  const draft = await anApplication('draft', owner);
  const refusalOf = async (bytes) => (await attach(owner, draft, asFile(bytes))).body.error;
  const photo = await blank(400, 300).jpeg().toBuffer();
  expect((await refusalOf(photo.subarray(0, 500))).fields).toEqual({ file: 'broken_file' });
  const huge = Buffer.from(photo);
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) huge.writeUInt16BE(9000, frame + offset);
  expect((await refusalOf(huge)).fields).toEqual({ file: 'file_too_large' });

  await attach(owner, draft);
  await query('UPDATE permit_documents SET file_size = 100 * 2 ^ 20 WHERE application_id = $1', [draft.id]);
  expect((await refusalOf(photo)).code).toBe('too_many_files');
});

test('a family gets one mail for a question and one for the decision, and editors one for its corrections', async () => {
  const [owner, editor] = [await backend.signIn(), await backend.signInEditor()];
  const application = await anApplication('under_review', owner, editor, aFamily());
  await ask(editor, application.id, ['surname'], 'Is it Ericsson?');
  for (const surname of ['Ericson', 'Ericsson']) await correct(owner, application.id, { surname });
  await decideEach(editor, application, ['approved', 'rejected']);
  await sendQueued();
  const mails = async ({ user }) =>
    (await mailsTo(backend.dataDir, user.email)).filter(({ subject }) => subject.includes(application.reference));
  const told = (await mails(owner)).slice(2);
  expect(told.map(({ subject }) => subject.split(' (')[0])).toEqual([
    'A question about your permit application',
    'Your application is approved for some travellers',
  ]);
  expect(JSON.stringify(told)).not.toContain('Ericsson');
  expect(await mails(editor)).toHaveLength(1);
  const [{ companions }] = (await owner.get('/me/export')).body.permits;
  expect(companions.map(({ pdf_base64: pdf }) => Boolean(pdf))).toEqual([false, true, true]);
});
