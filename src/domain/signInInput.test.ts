import fc from 'fast-check';

import { parseCode, parseEmail } from './signInInput';

it.each([
  [' Reader@Example.com ', 'reader@example.com'],
  ['\u200Freader@example.com\u200E', 'reader@example.com'],
  ['jose\u0301@example.com', 'jos\u00e9@example.com'],
])('normalizes the address %j', (input, expected) => {
  expect(parseEmail(input)).toBe(expected);
});

it.each([
  '',
  'reader',
  'reader@example',
  'a b@example.com',
  'a@b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', (input) => {
  expect(parseEmail(input)).toBeNull();
});

it.each([
  ['012 345', '012345'],
  ['٠١٢٧٨٩', '012789'],
  ['۰۱۲۷۸۹', '012789'],
  ['Valid for 10 minutes: 654321.', '654321'],
  ['12a', '12'],
])('reads the code in %j', (input, expected) => {
  expect(parseCode(input)).toBe(expected);
});

it('returns at most six ASCII digits for any input', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (input) => /^[0-9]{0,6}$/.test(parseCode(input))));
});
