import { addCalendarDays, countDaysBetween, type CalendarDate, type Period } from '../calendarDate';

import { getCellTexts, type CsvRow } from './csvRows';
import { formatDateParts, parseDateParts, type DateOrder, type DateParts } from './dateCell';
import { findPeriod, isInPeriod } from './period';

/** Returns the date in a cell of the row at `lineNumber`. Call it in file order. */
export type DateReader = (text: string, lineNumber: number) => CalendarDate | null;

interface StatementPeriod extends Period {
  lineNumber: number;
}

const SPREADSHEET_EPOCH = '1899-12-30';
/** Days since `SPREADSHEET_EPOCH`, from 2009 to 2064, with an optional time fraction. */
const SPREADSHEET_SERIAL_PATTERN = /^([45]\d{4})(?:[.,]\d+)?$/;
const ORDER_DEPENDENT_PATTERN = /^\d\d?[-/. ]\d|^\d{4}20\d\d$/;
const EMBEDDED_DATE_PATTERN =
  /\b(?:\d{4}[-/.]?\d\d[-/.]?\d\d|\d\d?[-/. ]?(?:[a-z]{3,9}[-/. ]?|\d\d?[-/.])\d{4})\b/gi;
const MAX_METADATA_CELL_LENGTH = 200;
const MAX_PLAUSIBLE_YEAR_SPAN = 10;

function listYears(texts: readonly string[], order: DateOrder): number[] {
  return texts.flatMap((text) => {
    const parts = parseDateParts(text, order);
    return parts ? [parts.year ?? 0] : [];
  });
}

function calculateSpan(years: readonly number[]): number {
  const distinctYears = [...new Set(years)];
  return Math.max(...distinctYears) - Math.min(...distinctYears);
}

/** Day first, unless more of `texts` exist month first, or only `yy/mm/dd` gives sane years. */
function detectDateOrder(texts: readonly string[]): DateOrder {
  const numericTexts = texts.filter((text) => ORDER_DEPENDENT_PATTERN.test(text));
  const dayFirstYears = listYears(numericTexts, 'dayFirst');
  const isDayFirstPlausible = calculateSpan(dayFirstYears) <= MAX_PLAUSIBLE_YEAR_SPAN;
  if (dayFirstYears.length === numericTexts.length && isDayFirstPlausible) return 'dayFirst';
  if (listYears(numericTexts, 'monthFirst').length > dayFirstYears.length) return 'monthFirst';

  const yearFirstYears = listYears(numericTexts, 'yearFirst');
  const isYearFirst =
    !isDayFirstPlausible &&
    yearFirstYears.length >= dayFirstYears.length &&
    calculateSpan(yearFirstYears) < calculateSpan(dayFirstYears);
  return isYearFirst ? 'yearFirst' : 'dayFirst';
}

function findFullDates({ cells }: CsvRow, order: DateOrder): CalendarDate[] {
  return getCellTexts(cells)
    .flatMap((text) => text.slice(0, MAX_METADATA_CELL_LENGTH).match(EMBEDDED_DATE_PATTERN) ?? [])
    .flatMap((text) => {
      const parts = parseDateParts(text, order);
      return parts?.year ? [formatDateParts(parts.year, parts)] : [];
    });
}

function createPeriod(lineNumber: number, dates: CalendarDate[]): StatementPeriod[] {
  const period = findPeriod(dates.map((date) => ({ date })));
  return period ? [{ ...period, lineNumber }] : [];
}

/** Returns a period per row that has two dates, or else one period over all dates in `rows`. */
function findStatementPeriods(rows: readonly CsvRow[], order: DateOrder): StatementPeriod[] {
  const datedRows = rows.map((row) => ({ ...row, dates: findFullDates(row, order) }));
  const periods = datedRows
    .flatMap(({ lineNumber, dates }) => createPeriod(lineNumber, dates))
    .filter(({ firstDate, lastDate }) => firstDate !== lastDate);
  const allDates = datedRows.flatMap(({ dates }) => dates);
  return periods.length > 0 ? periods : createPeriod(0, allDates);
}

/** Returns the occurrence of `parts` that is in or nearest to `period`, if there is only one. */
function inferDate(
  parts: DateParts,
  period: StatementPeriod,
  previousDate: CalendarDate | null,
): CalendarDate | null {
  const candidates: CalendarDate[] = [];
  const lastYear = Number(period.lastDate.slice(0, 4)) + 1;
  for (let year = Number(period.firstDate.slice(0, 4)) - 1; year <= lastYear; year += 1) {
    const date = formatDateParts(year, parts);
    if (parseDateParts(date, 'dayFirst')) candidates.push(date);
  }
  const datesInPeriod = candidates.filter((date) => isInPeriod(date, period));
  if (datesInPeriod.length === 1) return datesInPeriod[0] ?? null;

  // A period of over a year has the same day twice, and only the neighbouring row can decide.
  const referenceDate = datesInPeriod.length > 1 ? previousDate : period.lastDate;
  if (!referenceDate) return null;
  const getDistance = (date: CalendarDate): number =>
    Math.abs(countDaysBetween(date, referenceDate));
  return candidates.sort((left, right) => getDistance(left) - getDistance(right))[0] ?? null;
}

function parseSpreadsheetSerial(text: string): DateParts | null {
  const serial = SPREADSHEET_SERIAL_PATTERN.exec(text)?.[1];
  return serial
    ? parseDateParts(addCalendarDays(SPREADSHEET_EPOCH, Number(serial)), 'dayFirst')
    : null;
}

/**
 * Creates the reader of a date column whose cells are `texts`. Each distinct text is parsed once.
 * Dates without a year take it from the last statement period in `metadataRows` above them.
 */
export function createDateReader(
  texts: readonly string[],
  metadataRows: readonly CsvRow[],
): DateReader {
  const order = detectDateOrder([...new Set(texts)]);
  const datesByText = new Map<string, CalendarDate | null>();
  let periods: StatementPeriod[] | null = null;
  let periodIndex = 0;
  let previousDate: CalendarDate | null = null;

  const readYearlessDate = (parts: DateParts, lineNumber: number): CalendarDate | null => {
    periods ??= findStatementPeriods(metadataRows, order);
    while ((periods[periodIndex + 1]?.lineNumber ?? Infinity) < lineNumber) periodIndex += 1;
    const period = periods[periodIndex];
    const date = period ? inferDate(parts, period, previousDate) : null;
    previousDate = date ?? previousDate;
    return date;
  };

  return (text, lineNumber) => {
    const cachedDate = datesByText.get(text);
    if (cachedDate !== undefined) return cachedDate;
    const parts = parseDateParts(text, order) ?? parseSpreadsheetSerial(text);
    if (parts?.year === null) return readYearlessDate(parts, lineNumber);
    const date = parts && formatDateParts(parts.year, parts);
    datesByText.set(text, date);
    return date;
  };
}
