import ExcelJS from 'exceljs';
import { IMPORT_TABLES } from '#rules/content/imports.js';
import { aPlace } from '#testing/contentSamples.js';
import { recordChanges } from '../services/imports/recordChanges.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const read = (bytes) => recordChanges({ collection: 'places', bytes, held: [], at: new Date('2027-01-11T09:00:00Z') });
const errorsOf = (bytes) => read(bytes).catch(({ refusal }) => refusal.errors);

async function workbookOf(sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

test('an exported workbook imports again unchanged', async () => {
  const editor = await backend.signInEditor();
  await editor.post('/editor/places', aPlace({ name_en: '=1+1', description: 'One, "two"\nthree' }));
  for (const table of IMPORT_TABLES) {
    const { body: bytes } = await editor.get(`/editor/export/${table}?format=xlsx`).responseType('blob');
    const form = { file: { name: 'a.xlsx', bytes } };
    const { body } = await editor.post(`/editor/import/${table}?dry_run=1`, undefined, { form });
    expect(body).toMatchObject({ added: 0, changed: 0, warnings: [] });
    expect(body.unchanged).toBeGreaterThan(5);
  }
}, 60_000);

test('cells are read as Excel shows them, below a title, from the sheet named for the section', async () => {
  const header = ['Name', 'Type', 'Latitude', 'Longitude', 'Phone', 'Website', 'Checked on', 'Outdoor'];
  const name = { richText: [{ text: 'Owl, ' }, { text: 'Café', font: { bold: true } }] };
  const link = { text: 'https://owl.test', hyperlink: 'https://owl.test' };
  const row = [name, 'Cafe', 25.285, { formula: '51+0.5', result: 51.5 }, 44000001, link, new Date('2026-10-22'), true];
  const { records, report } = await read(
    await workbookOf({ Notes: [['Ours']], Places: [['Our places'], [], header, row] }),
  );
  expect(records).toMatchObject([
    {
      name_en: 'Owl, Café',
      lat: 25.285,
      lng: 51.5,
      phone: '+97444000001',
      url: 'https://owl.test',
      checked_on: '2026-10-22',
      outdoor: true,
    },
  ]);
  expect(report).toMatchObject({
    preview: { added: [{ row: 4 }] },
    warnings: [{ code: 'other_sheets', value: 'Notes' }],
  });
});

test('an error in a cell, and a workbook cut short, are refused by name', async () => {
  const bytes = await workbookOf({
    A: [
      ['name', 'type', 'lat', 'lng'],
      [{ error: '#N/A' }, 'cafe', 25.3, 51.5],
    ],
  });
  expect(await errorsOf(bytes)).toMatchObject([{ code: 'bad_formula', row: 2, value: 'A2' }]);
  expect(await errorsOf(bytes.subarray(0, 900))).toMatchObject([{ code: 'bad_workbook' }]);
});
