import fc from 'fast-check';
import { readPhone } from './phone.js';

test.each([
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['0044 20 7946 0958', '+442079460958'],
  ['+974 (0) 4400 0001', '+97444000001'],
  ['٤٤٠٠–٠٠٠١', '+97444000001'],
  ['97444000001', '+97444000001'],
  ['+39 (0)6 6988 0000', '+390669880000'],
  ['999', '999'],
  ['16000', '16000'],
  ['4400 0001-3', undefined],
  ['4400 0001 ext. 3', undefined],
  ['07700 900123', undefined],
  ['61262613305', undefined],
  ['+999', undefined],
])('in Qatar %s is %s', (typed, number) => expect(readPhone(typed, 'QA')).toBe(number));

test('with no home country, a number needs its code', () => {
  expect(['5512 3456', '+65 6512 3456'].map((typed) => readPhone(typed))).toEqual([undefined, '+6565123456']);
});

test('a number that was read is read again as itself', () => {
  const property = fc.property(fc.stringMatching(/^(\+|00)?(974|44|1)?0?\d{3,10}$/), (typed) => {
    const number = readPhone(typed, 'QA');
    expect(readPhone(number, 'QA')).toBe(number);
  });
  fc.assert(property, { seed: 14, numRuns: 1000 });
});
