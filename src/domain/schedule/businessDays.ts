import type { ShiftRule } from '../debit';
import { getDayNumberInMonth, getIsoWeekday, getYear, toMonthIndex } from './dayNumbers';

const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

const FIXED_HOLIDAYS = [
  { month: 1, day: 1 },
  { month: 3, day: 21 },
  { month: 4, day: 27 },
  { month: 5, day: 1 },
  { month: 6, day: 16 },
  { month: 8, day: 9 },
  { month: 9, day: 24 },
  { month: 12, day: 16 },
  { month: 12, day: 25 },
  { month: 12, day: 26 },
];

const holidaysByYear = new Map<number, Set<number>>();

/** Returns the day number of Easter Sunday, by Oudin's algorithm. */
function calculateEasterSunday(year: number): number {
  const goldenNumber = year % 19;
  const century = Math.floor(year / 100);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const epact = (century - Math.floor(century / 4) - lunarCorrection + 19 * goldenNumber + 15) % 30;
  const isFullMoonEarlier = epact === 29 || (epact === 28 && goldenNumber > 10);
  const equinox = getDayNumberInMonth(toMonthIndex(year, 3), 21);
  const fullMoon = equinox + epact - (isFullMoonEarlier ? 1 : 0);
  return fullMoon + SUNDAY - (getIsoWeekday(fullMoon) % SUNDAY);
}

function listHolidays(year: number): number[] {
  const fixedHolidays = FIXED_HOLIDAYS.map(({ month, day }) =>
    getDayNumberInMonth(toMonthIndex(year, month), day),
  );
  const observedMondays = fixedHolidays
    .filter((dayNumber) => getIsoWeekday(dayNumber) === SUNDAY)
    .map((dayNumber) => dayNumber + 1);
  const easterSunday = calculateEasterSunday(year);
  const goodFriday = easterSunday - 2;
  const familyDay = easterSunday + 1;
  return [...fixedHolidays, ...observedMondays, goodFriday, familyDay];
}

function isPublicHoliday(dayNumber: number): boolean {
  const year = getYear(dayNumber);
  let holidays = holidaysByYear.get(year);
  if (!holidays) {
    holidays = new Set(listHolidays(year));
    holidaysByYear.set(year, holidays);
  }
  return holidays.has(dayNumber);
}

/** Returns the day on which a charge that is due on `dueDayNumber` runs in South Africa. */
export function applyShiftRule(dueDayNumber: number, shiftRule: ShiftRule): number {
  if (shiftRule === 'runsOnAnyDay') return dueDayNumber;
  const lastWeekday = shiftRule === 'runsOnSaturday' ? SATURDAY : FRIDAY;
  const step = shiftRule === 'previousBusinessDay' ? -1 : 1;
  let dayNumber = dueDayNumber;
  while (getIsoWeekday(dayNumber) > lastWeekday || isPublicHoliday(dayNumber)) dayNumber += step;
  return dayNumber;
}
