import { fromDayNumber, toDayNumber } from '../calendarDate';
import { applyShiftRule } from './businessDays';

const shiftDate = (date, shiftRule) => fromDayNumber(applyShiftRule(toDayNumber(date), shiftRule));

test.each([
  ['a business day', '2026-03-12', '2026-03-12'],
  ['a Saturday', '2026-03-14', '2026-03-16'],
  ['Heritage Day', '2026-09-24', '2026-09-25'],
  ['a holiday on a Sunday', '2026-08-09', '2026-08-11'],
  ['Christmas before a weekend', '2025-12-25', '2025-12-29'],
  ['Good Friday of 2024', '2024-03-29', '2024-04-02'],
  ['Good Friday of 2025', '2025-04-18', '2025-04-22'],
  ['Good Friday of 2027', '2027-03-26', '2027-03-30'],
  ['Good Friday of 2049, with its early full moon', '2049-04-16', '2049-04-20'],
])('a charge due on %s, %s, runs on %s', (_, dueDate, expectedDate) => {
  expect(shiftDate(dueDate, 'nextBusinessDay')).toBe(expectedDate);
});

test.each([
  ['previousBusinessDay', '2026-04-06', '2026-04-02'],
  ['runsOnSaturday', '2026-03-14', '2026-03-14'],
  ['runsOnSaturday', '2026-03-15', '2026-03-16'],
  ['runsOnSaturday', '2026-03-21', '2026-03-23'],
  ['runsOnAnyDay', '2026-12-25', '2026-12-25'],
])('%s moves %s to %s', (shiftRule, dueDate, expectedDate) => {
  expect(shiftDate(dueDate, shiftRule)).toBe(expectedDate);
});
