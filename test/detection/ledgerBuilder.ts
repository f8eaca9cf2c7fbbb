import { addCalendarDays } from '../../src/domain/calendarDate';
import { classifyTransactions } from '../../src/domain/detection/classification';
import { detectDebits } from '../../src/domain/detection/debitDetection';

export interface Row {
  date: string;
  description: string;
  amountCents: number;
}

/** The 12th of three months, all business days. */
export const MONTHLY_DATES = ['2026-01-12', '2026-02-12', '2026-03-12'];

export const buildOutflow = (date: string, description: string, rand: number): Row => ({
  date,
  description,
  amountCents: -Math.round(rand * 100),
});

export const buildInflow = (date: string, description: string, rand: number): Row =>
  buildOutflow(date, description, -rand);

/** One outflow per date. `rand` is one amount, or one per date. */
export const buildOutflows = (
  description: string,
  rand: number | number[],
  dates = MONTHLY_DATES,
): Row[] =>
  dates.map((date, index) =>
    buildOutflow(date, description, Array.isArray(rand) ? rand[index] : rand),
  );

export const listDatesEvery = (intervalDays: number, firstDate: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addCalendarDays(firstDate, index * intervalDays));

export const listMonthlyDates = (firstDate: string, count: number): string[] => {
  const [year, month, day] = firstDate.split('-').map(Number);
  return Array.from({ length: count }, (_, index) =>
    new Date(Date.UTC(year, month - 1 + index, day)).toISOString().slice(0, 10),
  );
};

/** A deposit that makes the ledger end on `date`. */
export const buildLedgerEnd = (date: string): Row => buildInflow(date, 'SALARY', 21_000.01);

/** Gives each row its index as its id. */
export const classifyRows = (rows: Row[]) =>
  classifyTransactions(
    rows.map((row, index) => ({ id: String(index), ...row })),
    () => undefined,
  );

/** Returns the debits in `rows`, cheapest first. */
export async function detectInRows(...rows: (Row | Row[])[]) {
  const debits = detectDebits(await classifyRows(rows.flat()));
  return debits.sort((left, right) => left.lastAmountCents - right.lastAmountCents);
}
