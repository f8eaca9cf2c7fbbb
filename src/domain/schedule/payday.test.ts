import { countDaysSincePayday, getNextPayday } from './payday';

test.each([
  ['2027-01-10', 25, '2027-01-25'],
  ['2027-01-25', 25, '2027-02-25'],
  ['2027-02-10', 31, '2027-02-28'],
  ['2027-02-28', 31, '2027-03-31'],
  ['2026-12-28', 1, '2027-01-01'],
])('after %s, payday %i next falls on %s', (today, paydayDay, expectedDate) => {
  expect(getNextPayday(today, paydayDay)).toBe(expectedDate);
});

test.each([
  ['2027-01-25', 25, 0],
  ['2027-01-24', 25, 30],
  ['2027-03-02', 31, 2],
])('%s follows payday %i by %i days', (date, paydayDay, expectedCount) => {
  expect(countDaysSincePayday(date, paydayDay)).toBe(expectedCount);
});
