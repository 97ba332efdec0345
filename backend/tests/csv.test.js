import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { toCsv, unmarkCell } from '../utils/csv.js';

test('a file has a byte order mark and a header, even with no rows', () => {
  expect(toCsv(['a', 'b'], [])).toBe('\ufeffa,b\r\n');
  expect(toCsv(['a', 'b', 'c', 'd'], [{ a: 'قطر', b: -1.5, c: false, d: null }], { header: false })).toBe(
    'قطر,-1.5,false,\r\n',
  );
});

test.each(['=1+1', '+974', '-2', '@SUM(A1)', ' =1', '012345678', '12E345', '1234567890123456'])(
  '%s is marked as text',
  (a) => expect(toCsv(['a'], [{ a }], { header: false })).toBe(`'${a}\r\n`),
);

test('any text comes back unchanged, and none starts a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@,; \t\r\n01eق`), maxLength: 6 });
  fc.assert(
    fc.property(text, text, (a, b) => {
      const [, cells] = parse(toCsv(['a', 'b'], [{ a, b }]), { bom: true });
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(cells.map(unmarkCell)).toEqual([a, b]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
