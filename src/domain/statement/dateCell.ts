import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../calendarDate';

/** How to read an all-numeric date that does not start with a four-digit year. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateParts {
  /** Null for a date such as "13 Aug". */
  year: number | null;
  month: number;
  day: number;
}

const MAX_DATE_LENGTH = 48;
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2000;

/** English and Afrikaans, January first. */
const MONTH_NAMES = [
  'jan january januarie',
  'feb february februarie',
  'mar march mrt maa maart',
  'apr april',
  'may mei',
  'jun june junie',
  'jul july julie',
  'aug august augustus',
  'sep sept september',
  'oct october okt oktober',
  'nov november',
  'dec december des desember',
];

const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

/** Rules out most descriptions and negative amounts before the slower patterns run. */
const DATE_START_PATTERN = /^(?:[a-z]{3,9}[-/., ]+){0,2}\d/i;
const TIME_PATTERN =
  /(?:T|,?\s+)\d\d?[:h]\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:Z|SAST|[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY_PATTERN = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[a-z]+dag),?\s+/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/. ](\d\d?)[-/. ](\d\d?)|(\d\d)(\d\d))$/;
const NUMERIC_PATTERN =
  /^(?:(\d\d?)([-/. ])(\d\d?)\2(\d{4}|\d\d)|(\d\d)(\d\d)(20\d\d)|(\d\d?)\/(\d\d?))$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)?$/i;
const MONTH_NAME_DAY_PATTERN =
  /^(?:(\d{4})[-/. ]+)?([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?(?:[-/., ]+(\d{4}))?$/i;

function createParts(
  yearText: string | undefined,
  month: number,
  dayText: string | undefined,
): DateParts | null {
  const year = yearText ? Number(yearText) + (yearText.length <= 2 ? 2000 : 0) : null;
  const day = Number(dayText);
  const isInRange = year === null || (year >= MIN_YEAR && year <= MAX_YEAR);
  const isValid = isInRange && month >= 1 && month <= 12 && day >= 1;
  // Every month has 28 days, and `Date` is slow on Hermes.
  return isValid && (day <= 28 || isExists(year ?? LEAP_YEAR, month - 1, day))
    ? { year, month, day }
    : null;
}

function parseYearFirstDate(text: string): DateParts | null {
  const match = YEAR_FIRST_PATTERN.exec(text);
  return match && createParts(match[1], Number(match[2] ?? match[4]), match[3] ?? match[5]);
}

function parseNumericDate(text: string, order: DateOrder): DateParts | null {
  const match = NUMERIC_PATTERN.exec(text);
  if (!match) return null;
  const first = match[1] ?? match[5] ?? match[8];
  const second = match[3] ?? match[6] ?? match[9];
  const third = match[4] ?? match[7];
  if (order === 'yearFirst') return createParts(first, Number(second), third);
  return order === 'dayFirst'
    ? createParts(third, Number(second), first)
    : createParts(third, Number(first), second);
}

function parseMonthName(name: string | undefined): number {
  return MONTHS_BY_NAME.get(name?.toLowerCase() ?? '') ?? 0;
}

function parseNamedMonthDate(text: string): DateParts | null {
  const dateText = text.replace(WEEKDAY_PATTERN, '').replace(/\s+/g, ' ');
  const dayFirstMatch = DAY_MONTH_NAME_PATTERN.exec(dateText);
  if (dayFirstMatch) {
    return createParts(dayFirstMatch[3], parseMonthName(dayFirstMatch[2]), dayFirstMatch[1]);
  }
  const match = MONTH_NAME_DAY_PATTERN.exec(dateText);
  return match && createParts(match[1] ?? match[4], parseMonthName(match[2]), match[3]);
}

/** Parses trimmed `text` as a date that exists. A trailing time is ignored. */
export function parseDateParts(text: string, order: DateOrder): DateParts | null {
  if (text.length < 3 || text.length > MAX_DATE_LENGTH) return null;
  const dateText = text.length > 10 ? text.replace(TIME_PATTERN, '') : text;
  return (
    parseYearFirstDate(dateText) ??
    parseNumericDate(dateText, order) ??
    parseNamedMonthDate(dateText)
  );
}

export function isDateText(text: string): boolean {
  if (!DATE_START_PATTERN.test(text)) return false;
  return (parseDateParts(text, 'dayFirst') ?? parseDateParts(text, 'monthFirst')) !== null;
}

export function formatDateParts(year: number, { month, day }: DateParts): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
