import { buildDebit } from '../../test/domainFactories';
import { buildForecast, calculateMonthlyCents, findNextCharge } from './forecast';

test.each([
  ['2027-01-15', 1],
  ['2026-12-17', 1],
  ['2026-12-16', 0],
])(
  'a 30-day window from %s holds %i charges of a debit due on 15 January',
  (today, expectedCount) => {
    expect(buildForecast([buildDebit()], today, 30).charges).toHaveLength(expectedCount);
  },
);

test('the outflow sums mean amounts', () => {
  expect(
    buildForecast([buildDebit({ meanAmountCents: 10000 })], '2027-01-10', 60).outflowCents,
  ).toBe(20000);
});

test.each([
  ['disputed', 29900, 0],
  ['locked', 0, 29900],
  ['cancelled', 0, 0],
])(
  'a %s debit adds %i to the outflow and %i to the locked total',
  (state, outflowCents, lockedOutflowCents) => {
    expect(buildForecast([buildDebit({ state })], '2027-01-10', 30)).toMatchObject({
      outflowCents,
      lockedOutflowCents,
    });
  },
);

test('the next charge skips locked debits', () => {
  expect(
    findNextCharge([buildDebit({ state: 'locked' }), buildDebit({ nextDate: '2027-06-10' })]).date,
  ).toBe('2027-06-10');
});

test('the monthly total spreads weekly and annual debits over the year', () => {
  const debits = [
    buildDebit({ cadence: 'weekly', lastAmountCents: 3000 }),
    buildDebit({ cadence: 'annual', lastAmountCents: 120000 }),
  ];
  expect(calculateMonthlyCents(debits)).toBe(13000 + 10000);
});
