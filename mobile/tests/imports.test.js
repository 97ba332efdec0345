import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { createFakeApi, launchApp, press } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const shown = async (text) => expect(await screen.findByText(text, {}, { timeout: 5000 })).toBeVisible();
const REPORT = {
  digest: 'first',
  added: 1,
  changed: 0,
  unchanged: 4,
  preview: { added: [{ name: 'Testel Week' }], changed: [] },
  warnings: [{ code: 'unknown_columns', count: 1, value: 'colour' }],
};

async function choose(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'offers.csv', uri: 'file:///cache/offers.csv', size }] });
  await press('Choose a file');
}

test('a file that is too large is not sent, a failed check can be repeated, and only confirming imports', async () => {
  const api = createFakeApi();
  const dryRuns = [];
  const { handle } = api;
  api.handle = async (call) => {
    if (call.path !== '/editor/import/sim-offers') return handle(call);
    if (dryRuns.push(Number(call.query.dry_run)) === 1) throw new Error('Network Error');
    return { status: 200, body: { ...REPORT, dry_run: dryRuns.at(-1) === 1 } };
  };
  await launchApp({ as: 'editor@example.test', at: 'Editor', params: { screen: 'EditorImports' }, api });
  await shown('Choose a file');
  await press('SIM offers', 'radio');
  await choose(51 * 2 ** 20);
  await shown(/at most 50 MB/);

  await choose(100);
  await shown(/^Connection needed/);
  await press('Check the file again');
  await shown('Testel Week');
  await shown('Columns that were not read: colour');
  await press('Add 1');
  await shown(/^Imported/);
  expect(dryRuns).toEqual([1, 1, 0]);
});

test("a preview that another editor's change has overtaken is shown afresh", async () => {
  const api = createFakeApi();
  const { handle } = api;
  let digest = 'first';
  api.handle = async (call) => {
    if (call.path !== '/editor/import/places') return handle(call);
    const { previewed = digest, dry_run } = call.query;
    if (previewed !== digest) return { status: 409, body: { error: { code: 'preview_outdated' } } };
    return { status: 200, body: { ...REPORT, digest, dry_run: Number(dry_run) === 1 } };
  };
  await launchApp({ as: 'editor@example.test', at: 'Editor', params: { screen: 'EditorImports' }, api });
  await shown('Choose a file');
  await choose(100);
  await shown('Testel Week');
  digest = 'second';
  await press('Add 1');
  await shown(/somebody changed these records/);
  await press('Add 1');
  await shown(/^Imported/);
});
