import { formatRand, formatSignedRand } from './money';

test.each([
  [5, 'R0.05'],
  [29900, 'R299.00'],
  [-145000, 'R1,450.00'],
  [123456789, 'R1,234,567.89'],
])('formats %i cents as %s', (amountCents, expectedText) => {
  expect(formatRand(amountCents)).toBe(expectedText);
});

test('a signed amount shows its direction', () => {
  expect([-41250, 34900].map(formatSignedRand)).toEqual(['−R412.50', '+R349.00']);
});
