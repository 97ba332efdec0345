import { parse } from 'csv-parse/sync';
import { anApplication, setStatus } from '../permits.js';
import { inDays } from '../samples.js';

export default function permitQueueContract(api) {
  let editor;
  let sent;
  const address = (path, query) => `${path}?${new URLSearchParams(query)}`;
  const list = async (query) => (await editor.get(address('/editor/permits', query))).body;
  const found = async (query) => (await list(query)).items.map(({ given_names }) => given_names);
  async function exported(query) {
    const { text, body } = await editor.get(address('/editor/export/permits', query));
    const file = text ?? Buffer.from(body.bytes).toString();
    expect(file[0]).toBe('\ufeff');
    return parse(file, { bom: true, columns: true });
  }

  beforeAll(async () => {
    editor = await api.signInEditor();
    const apply = async (state, given_names, passport_number, days, more) =>
      anApplication(state, await api.signIn(), editor, {
        given_names,
        surname: 'Queuer',
        passport_number,
        arrival_date: inDays(days),
        ...more,
      });
    sent = [
      await apply('under_review', 'José-María', 'QA012345', 20),
      await apply('submitted', 'أحمد العلي', 'QB012345', 2, { stay_address: '=1+1, "الدوحة"\nسطر' }),
      await apply('approved', 'Ольга Łucja', '098765432', 9),
    ];
  });

  test('the queue is filtered, counted and ordered', async () => {
    const [jose, ahmad, olga] = sent.map(({ given_names }) => given_names);
    expect(await list({ q: 'queuer', state: 'waiting' })).toMatchObject({
      items: [{ id: sent[0].id, arrival_date: inDays(20), submitted_at: sent[0].submitted_at }, { id: sent[1].id }],
      cursor: null,
      total: 2,
      counts: { waiting: 2, submitted: 1, under_review: 1, approved: 1, rejected: 0, withdrawn: 0, all: 3 },
    });
    expect(await found({ q: 'queuer', order: 'arrival' })).toEqual([ahmad, olga, jose]);
    expect(await found({ q: 'queuer', state: '', cursor: '' })).toEqual([olga, ahmad, jose]);
  });

  test.each([
    ['maria JOSE', 0],
    ['queu jos', 0],
    ['josemaria', 0],
    [' qa ٠١٢ 345 ', 0],
    ['احمد', 1],
    ['علي', 1],
    ['احمد الع', 1],
    ['qb01', 1],
    ['ОЛЬГА łucja', 2],
  ])('a search for %s finds its applicant', async (q, index) => {
    expect(await found({ q })).toEqual([sent[index].given_names]);
  });

  test('a permit number is found without its hyphen', async () => {
    const q = `queuer ${sent[2].permit_number.replace('-', '').toLowerCase()}`;
    expect(await found({ q })).toEqual([sent[2].given_names]);
  });

  test('a reference is found with or without its hyphen, and punctuation finds nothing', async () => {
    const { reference, given_names } = sent[1];
    for (const q of [reference, reference.replace('-', '').toLowerCase()])
      expect(await found({ q })).toEqual([given_names]);
    for (const q of ['%', "':* | !zzzzzzzzz \\", '$1zzz ≠ ≮']) expect(await found({ q })).toEqual([]);
  });

  test('a wrong filter, order or cursor is refused by name', async () => {
    const cursor = `2027-01-01_${sent[0].id}`;
    expect((await list({ state: 'draft', order: 'name', cursor })).error.fields).toEqual({
      state: 'not_a_choice',
      order: 'not_a_choice',
      cursor: 'not_a_cursor',
    });
  });

  test('the export follows the list, keeps Arabic, and holds no formula', async () => {
    expect(await exported({ q: 'queuer', state: 'waiting', order: 'arrival' })).toMatchObject([
      { reference: sent[1].reference, given_names: 'أحمد العلي', stay_address: `'=1+1, "الدوحة"\nسطر` },
      { reference: sent[0].reference, date_of_birth: '1974-08-12', submitted_at: sent[0].submitted_at },
    ]);
    expect(await exported({ q: '098765432' })).toMatchObject([{ passport_number: "'098765432" }]);
  });

  test('case 5a: a draft, withdrawn or not, is in no queue, search, count or export', async () => {
    const everything = async () => [await list({}), await list({ state: 'withdrawn' }), await exported({})];
    const before = await everything();
    const owner = await api.signIn();
    const secret = { surname: 'Unsent', passport_number: 'ZZ999111' };
    const { id } = await anApplication('draft', owner, editor, secret);
    expect((await owner.post('/permit/withdraw', { id })).body.state).toBe('withdrawn');
    await anApplication('draft', owner, editor, secret);

    expect(await everything()).toEqual(before);
    for (const q of Object.values(secret)) {
      expect(await list({ q })).toMatchObject({ items: [], counts: { all: 0 } });
      expect(await exported({ q })).toEqual([]);
    }
  });

  test('the counts follow a change of state', async () => {
    const { counts } = await list({});
    await setStatus(editor, sent[0].id, 'rejected');
    expect((await list({})).counts).toEqual({
      ...counts,
      waiting: counts.waiting - 1,
      under_review: counts.under_review - 1,
      rejected: counts.rejected + 1,
    });
  });
}
