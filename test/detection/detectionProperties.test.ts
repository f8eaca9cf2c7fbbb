import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/calendarDate';
import { classifyTransactions } from '../../src/domain/detection/classification';
import { detectDebits } from '../../src/domain/detection/debitDetection';
import { reconcileDebits } from '../../src/domain/detection/debitReconciliation';
import { calculateNextDate } from '../../src/domain/schedule/expectedDates';
import { buildOutflows, classifyRows, detectInRows, listDatesEvery } from './ledgerBuilder';

const OPTIONS = { seed: 20_270_110, numRuns: 150 };
const FIRST_DATE = '2025-09-01';

// Few descriptions and amounts, so that series, returns and purchases collide.
const descriptionArbitrary = fc.constantFrom(
  'SAFE LIFE 50001111',
  'SAFE LIFE 50002222',
  'DEBIT ORDER SAFE LIFE',
  'REF 61110042',
  'POS PURCHASE APPBAY',
  'APPBAY PLUS',
  'NAEDO FAST CASH',
  'UNPAID DEBIT',
  'Rent',
);
const randArbitrary = fc.constantFrom(99, 102.5, 129.99, 500, 870);
const dateArbitrary = fc.nat(240).map((dayCount) => addCalendarDays(FIRST_DATE, dayCount));

const runArbitrary = fc
  .tuple(
    descriptionArbitrary,
    randArbitrary,
    dateArbitrary,
    fc.constantFrom(0, 7, 14, 30, 31),
    fc.integer({ min: 1, max: 7 }),
  )
  .map(([description, rand, firstDate, intervalDays, count]) =>
    buildOutflows(
      description,
      description === 'UNPAID DEBIT' ? -rand : rand,
      listDatesEvery(intervalDays, firstDate, count),
    ),
  );
const ledgerArbitrary = fc
  .array(runArbitrary, { minLength: 1, maxLength: 10 })
  .map((runs) => runs.flat());

/** Detects the debits in `rows`, with each id replaced by its row. */
async function detectWithoutIds(rows) {
  const toRow = (id) => rows[Number(id)];
  return detectDebits(await classifyRows(rows)).map((debit) => ({
    ...debit,
    transactionIds: debit.transactionIds.map(toRow),
    returnedTransactionIds: debit.returnedTransactionIds.map(toRow),
  }));
}

/** Imports `files` in order, and returns each debit's pattern with the ids of its transactions. */
async function importFiles(files) {
  let ledger = [];
  let saved = { debits: [], debitIdByTransactionId: new Map() };
  let idCount = 0;
  for (const file of files) {
    ledger = [...ledger, ...(await classifyTransactions(file, () => undefined))];
    saved = reconcileDebits({
      detectedDebits: detectDebits(ledger),
      savedDebits: saved.debits,
      savedCharges: ledger.flatMap((transaction) => {
        const debitId = saved.debitIdByTransactionId.get(transaction.id);
        return debitId ? [{ ...transaction, debitId, isReturned: false }] : [];
      }),
      actedOnDebitIds: new Set(),
      now: '2026-06-01T08:00:00.000Z',
      createId: () => `debit-${(idCount += 1)}`,
    });
  }
  const assignments = [...saved.debitIdByTransactionId];
  return saved.debits.map(({ id, ...debit }) => ({
    ...debit,
    transactionIds: assignments
      .filter(([, debitId]) => debitId === id)
      .map(([transactionId]) => transactionId),
  }));
}

test('the debits do not depend on row order or ids', async () => {
  const shuffledArbitrary = ledgerArbitrary.chain((rows) =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
  );
  await fc.assert(
    fc.asyncProperty(shuffledArbitrary, async ([rows, shuffledRows]) => {
      expect(await detectWithoutIds(shuffledRows)).toEqual(await detectWithoutIds(rows));
    }),
    OPTIONS,
  );
});

test('the debits do not depend on the date at which the ledger is split into files', async () => {
  await fc.assert(
    fc.asyncProperty(
      ledgerArbitrary,
      dateArbitrary,
      fc.boolean(),
      async (rows, splitDate, isLaterFirst) => {
        const transactions = rows.map((row, index) => ({ ...row, id: String(index) }));
        const files = [
          transactions.filter(({ date }) => date < splitDate),
          transactions.filter(({ date }) => date >= splitDate),
        ];
        expect(await importFiles(isLaterFirst ? files.reverse() : files)).toEqual(
          await importFiles([transactions]),
        );
      },
    ),
    OPTIONS,
  );
});

test('each outflow is in at most one debit, and no inflow is in any', async () => {
  await fc.assert(
    fc.asyncProperty(ledgerArbitrary, async (rows) => {
      const ids = (await detectInRows(rows)).flatMap((debit) => debit.transactionIds);
      expect(ids).toEqual([...new Set(ids)].filter((id) => rows[Number(id)].amountCents < 0));
    }),
    OPTIONS,
  );
});

test('a next date is after the last charge and not before today', async () => {
  await fc.assert(
    fc.asyncProperty(ledgerArbitrary, dateArbitrary, async (rows, today) => {
      const invalidDebits = (await detectInRows(rows)).filter((debit) => {
        const nextDate = calculateNextDate(debit, today, debit.lastDate);
        return nextDate !== null && (nextDate < today || nextDate <= debit.lastDate);
      });
      expect(invalidDebits).toEqual([]);
    }),
    OPTIONS,
  );
});

test('any text can be a description', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (text) => {
      const debits = await detectInRows(buildOutflows(`NAEDO ${text}`, 99));
      expect(debits).toMatchObject([{ merchantName: expect.stringMatching(/\S/) }]);
    }),
    OPTIONS,
  );
});
