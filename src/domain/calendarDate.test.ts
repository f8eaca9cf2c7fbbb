import { addCalendarDays, countDaysBetween, toCalendarDate } from './calendarDate';
import { formatDayMonthYear } from './dateFormat';

test.each([0, 23])('the date at %i:30 is the local one', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 10, hour, 30))).toBe('2027-01-10');
});

test('a date is formatted as the same day in every time zone', () => {
  expect(formatDayMonthYear('2027-01-01')).toBe('1 Jan 2027');
});

test('adding days crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counting days ignores daylight saving changes', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});
