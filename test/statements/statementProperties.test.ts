import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { compareStrings } from '../../src/domain/collections';
import { assignColumn } from '../../src/domain/statement/columnAssignment';
import { detectColumnMap } from '../../src/domain/statement/columnDetection';
import { readStatement } from '../../src/domain/statement/statementReading';

import { ignoreProgress, importFiles, parseCsv, parseTable, readCsv } from './readCsv';
import {
  DATE_PATTERNS,
  ENCODERS,
  LAYOUTS,
  NUMBER_STYLES,
  SIGN_STYLES,
  writeStatement,
} from './statementWriter';

const PARAMETERS = { seed: 20260601, numRuns: 200 };

const descriptionArbitrary = fc.constantFrom(
  'HARBOUR GYM 70013355',
  'POS PURCHASE KAFEE ËTTE 400000*1111  03 MAY',
  'PIXELWARE, INC.',
  'SCREEN 42" MOUNT',
  '"LUCKY" STAR; CAPE TOWN',
  "NANDI'S BAKERY",
  'REF 99120044',
  'TOTAL MIDRAND',
  'SALARY',
);

const createTransactionArbitrary = (amountArbitrary) =>
  fc.record(
    {
      date: fc.integer({ min: 0, max: 90 }).map((days) => addCalendarDays('2025-11-20', days)),
      description: descriptionArbitrary,
      amountCents: amountArbitrary,
    },
    { noNullPrototype: true },
  );

const debitCentsArbitrary = fc.oneof(
  fc.constant(-29_900),
  fc.integer({ min: -9_000_000, max: -1 }),
);
const amountCentsArbitrary = fc.oneof(debitCentsArbitrary, fc.integer({ min: 1, max: 9_000_000 }));

/** Has a debit, because a file of unsigned credits does not show its direction. */
const ledgerArbitrary = fc
  .tuple(
    createTransactionArbitrary(debitCentsArbitrary),
    fc.array(createTransactionArbitrary(amountCentsArbitrary), { minLength: 2, maxLength: 120 }),
    fc.nat(2),
  )
  .map(([debit, others, repeatCount]) =>
    [debit, ...others, ...others.slice(0, repeatCount)].sort((left, right) =>
      compareStrings(left.date, right.date),
    ),
  );

const formatArbitrary = fc.record({
  layout: fc.constantFrom(...Object.keys(LAYOUTS)),
  datePattern: fc.constantFrom(...DATE_PATTERNS),
  numberStyle: fc.constantFrom(...Object.keys(NUMBER_STYLES)),
  signStyle: fc.constantFrom(...Object.keys(SIGN_STYLES)),
  encoding: fc.constantFrom(...Object.keys(ENCODERS)),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotesEveryCell: fc.boolean(),
  isNewestFirst: fc.boolean(),
  hasPreamble: fc.boolean(),
});

const fragmentArbitrary = fc.constantFrom(
  ...[',', ',', ',', ';', '\t', '\n', '\n', '"', "'", ' ', '\0', '##', '5', '0', '-', 'CR'],
  ...['Date', 'Amount', 'Debit', 'Credit', 'Fee', 'Balance', 'Description', 'Type', 'Total'],
  ...['2026-06-01', '13 Aug', '31/02/2026', '-1.50', '1,000', '(2)', 'Opening balance'],
);

const bytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 500, size: 'max' }),
  fc.array(fragmentArbitrary, { maxLength: 80, size: 'max' }).map((x) => Buffer.from(x.join(''))),
);

const listSortedKeys = (transactions) =>
  transactions.map((row) => `${row.date} ${row.amountCents} ${row.description}`).sort();

const isValidTransaction = ({ date, amountCents }) =>
  /^\d{4}-\d\d-\d\d$/.test(date) && Number.isSafeInteger(amountCents) && amountCents !== 0;

test('any ledger reads back exactly from any supported format', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, formatArbitrary, async (ledger, format) => {
    const reading = await readCsv(writeStatement(ledger, format));

    expect(reading).toMatchObject({ problem: null, skippedRows: [] });
    expect(reading.transactions).toEqual(format.isNewestFirst ? [...ledger].reverse() : ledger);
    expect(reading.balanceCheck.status).not.toBe('disagrees');
  });
  await fc.assert(property, PARAMETERS);
});

test('importing a ledger again, in any format, adds nothing', async () => {
  const formatsArbitrary = fc.tuple(formatArbitrary, formatArbitrary);
  const property = fc.asyncProperty(ledgerArbitrary, formatsArbitrary, async (ledger, formats) => {
    const files = formats.map((format) => writeStatement(ledger, format));

    expect((await importFiles(files)).addedCounts).toEqual([ledger.length, 0]);
  });
  await fc.assert(property, PARAMETERS);
});

test('overlapping statements give each transaction once, in any order', async () => {
  const dayRanges = [
    [0, 40],
    [25, 70],
    [30, 35],
    [70, 90],
  ];
  const rangesArbitrary = fc.shuffledSubarray(dayRanges, { minLength: dayRanges.length });
  const splitFormatArbitrary = formatArbitrary.map((format) => ({ ...format, layout: 'split' }));
  const property = fc.asyncProperty(
    ledgerArbitrary,
    splitFormatArbitrary,
    rangesArbitrary,
    async (ledger, format, ranges) => {
      const files = ranges
        .map((range) => range.map((days) => addCalendarDays('2025-11-20', days)))
        .map(([first, last]) => ledger.filter(({ date }) => date >= first && date <= last))
        .filter((transactions) => transactions.length > 0)
        .map((transactions) => writeStatement(transactions, format));

      expect(listSortedKeys((await importFiles(files)).ledger)).toEqual(listSortedKeys(ledger));
    },
  );
  await fc.assert(property, PARAMETERS);
});

test('arbitrary bytes give valid transactions or a message', async () => {
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const result = await parseCsv(bytes);
    if ('refusal' in result) return result.refusal.detail.length > 0;
    const { problem, transactions } = await readCsv(bytes);
    return transactions.length > 0 ? transactions.every(isValidTransaction) : problem !== null;
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 3000 });
});

test('any reassignment of columns gives valid transactions or a message', async () => {
  const roles = ['date', 'description', 'amount', 'debit', 'credit', 'fee', 'direction', 'balance'];
  const assignmentsArbitrary = fc.array(fc.tuple(fc.constantFrom(...roles), fc.option(fc.nat(4))));
  const property = fc.asyncProperty(
    ledgerArbitrary,
    formatArbitrary,
    assignmentsArbitrary,
    async (ledger, format, assignments) => {
      const table = await parseTable(writeStatement(ledger, format));
      const columnMap = assignments.reduce(
        (map, [role, columnIndex]) => assignColumn(map, role, columnIndex),
        detectColumnMap(table),
      );
      const { problem, transactions } = await readStatement(table, columnMap, null, ignoreProgress);
      return transactions.length > 0 ? transactions.every(isValidTransaction) : problem !== null;
    },
  );
  await fc.assert(property, PARAMETERS);
});
