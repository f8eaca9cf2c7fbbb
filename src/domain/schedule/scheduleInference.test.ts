import { toDayNumber } from '../calendarDate';
import { inferSchedule } from './scheduleInference';

const inferFromDates = (cadence, dates, kind = 'debitOrder') =>
  inferSchedule(cadence, dates.map(toDayNumber), kind);

test.each([
  ['a weekend shift', ['2026-01-07', '2026-02-09', '2026-03-09'], 7, 'nextBusinessDay'],
  [
    'a short month',
    ['2025-12-31', '2026-02-02', '2026-03-02', '2026-03-31'],
    31,
    'nextBusinessDay',
  ],
  ['an early December run', ['2025-11-26', '2025-12-12'], 26, 'nextBusinessDay'],
  [
    'runs on the Friday before',
    ['2026-01-07', '2026-02-06', '2026-03-06', '2026-04-07'],
    7,
    'previousBusinessDay',
  ],
  [
    'runs on Saturdays',
    ['2026-01-07', '2026-02-07', '2026-03-07', '2026-04-07'],
    7,
    'runsOnSaturday',
  ],
  [
    'a new due day',
    ['2026-01-05', '2026-02-05', '2026-03-20', '2026-04-20'],
    20,
    'nextBusinessDay',
  ],
  ['only shifted charges', ['2026-02-02', '2026-03-02'], 1, 'nextBusinessDay'],
])('a monthly history with %s gives its due day and shift rule', (_, dates, dueDay, shiftRule) => {
  expect(inferFromDates('monthly', dates)).toMatchObject({ dueDay, shiftRule });
});

test.each([
  ['card', 'runsOnAnyDay'],
  ['debitOrder', 'nextBusinessDay'],
])('a %s that was charged on a Sunday gets the rule %s', (kind, shiftRule) => {
  expect(inferFromDates('monthly', ['2026-01-08', '2026-02-08', '2026-04-08'], kind)).toMatchObject(
    { dueDay: 8, shiftRule },
  );
});

test('a weekly debit keeps its weekday after a holiday', () => {
  expect(inferFromDates('weekly', ['2026-03-20', '2026-03-27', '2026-04-07']).dueDay).toBe(5);
});

test('an annual debit keeps its month when a weekend moves it to the next', () => {
  expect(inferFromDates('annual', ['2024-05-31', '2025-06-02'])).toMatchObject({
    dueMonth: 5,
    dueDay: 31,
  });
});
