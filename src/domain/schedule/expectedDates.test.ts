import { buildDebit } from '../../../test/domainFactories';
import { calculateNextDate, listExpectedDates } from './expectedDates';

describe('calculateNextDate', () => {
  test.each([
    [
      'counts from the due day, not from a shifted charge',
      { dueDay: 7, lastDate: '2026-03-09' },
      '2026-03-10',
      '2026-04-07',
    ],
    ['moves off a weekend', { dueDay: 7, lastDate: '2026-01-07' }, '2026-01-10', '2026-02-09'],
    [
      'moves off a public holiday',
      { dueDay: 24, lastDate: '2026-08-24' },
      '2026-09-01',
      '2026-09-25',
    ],
    [
      'clamps to the end of a short month',
      { dueDay: 31, lastDate: '2026-03-31' },
      '2026-04-01',
      '2026-04-30',
    ],
    ['can be today', { dueDay: 12, lastDate: '2026-02-12' }, '2026-03-12', '2026-03-12'],
    [
      'finds a charge that a weekend moved to today',
      { dueDay: 7, lastDate: '2026-01-07' },
      '2026-02-09',
      '2026-02-09',
    ],
    [
      'is in the future for an old statement',
      { dueDay: 12, lastDate: '2026-02-12' },
      '2026-09-20',
      '2026-10-12',
    ],
    [
      'skips December after an early run',
      { dueDay: 30, lastDate: '2026-12-11' },
      '2026-12-14',
      '2027-02-01',
    ],
    [
      'skips a month that was charged in the month before',
      { dueDay: 1, shiftRule: 'previousBusinessDay', lastDate: '2026-07-31' },
      '2026-07-31',
      '2026-09-01',
    ],
    [
      'keeps the next month after a late retry',
      { dueDay: 12, lastDate: '2026-02-20' },
      '2026-02-21',
      '2026-03-12',
    ],
    [
      'keeps the week after Easter',
      { cadence: 'weekly', dueDay: 5, lastDate: '2026-04-07' },
      '2026-04-08',
      '2026-04-10',
    ],
    [
      'adds a year to an annual debit',
      { cadence: 'annual', dueDay: 14, dueMonth: 8, lastDate: '2025-08-14' },
      '2025-09-01',
      '2026-08-14',
    ],
    [
      'is null without a cadence',
      { cadence: null, dueDay: null, lastDate: '2026-02-12' },
      '2026-02-13',
      null,
    ],
  ])('%s', (_, overrides, today, expectedDate) => {
    expect(calculateNextDate(buildDebit(overrides), today, overrides.lastDate)).toBe(expectedDate);
  });

  test.each([
    ['2026-03-12', '2026-04-13'],
    ['2026-03-13', null],
  ])(
    'after a last charge in January, statements that end on %s give %s',
    (statementEndDate, expectedDate) => {
      expect(
        calculateNextDate(
          buildDebit({ dueDay: 12, lastDate: '2026-01-12' }),
          '2026-03-20',
          statementEndDate,
        ),
      ).toBe(expectedDate);
    },
  );
});

describe('listExpectedDates', () => {
  test('lists each month from the next date to the last date inclusive', () => {
    const debit = buildDebit({ dueDay: 31, nextDate: '2026-02-02' });
    expect(listExpectedDates(debit, '2026-03-31')).toEqual([
      '2026-02-02',
      '2026-03-02',
      '2026-03-31',
    ]);
  });

  test('lists each week around Easter once', () => {
    const debit = buildDebit({ cadence: 'weekly', dueDay: 5, nextDate: '2026-04-07' });
    expect(listExpectedDates(debit, '2026-04-18')).toEqual([
      '2026-04-07',
      '2026-04-10',
      '2026-04-17',
    ]);
  });

  test.each([null, '2027-03-01'])('is empty when the next date is %s', (nextDate) => {
    expect(listExpectedDates(buildDebit({ nextDate }), '2027-02-28')).toEqual([]);
  });
});
