// Usage: npm run --silent analyze -- [--today=yyyy-mm-dd] [--payday=1..31] FILE...
// Imports each file into an empty in-memory database and prints one JSON report.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { readLedger } from '../src/database/ledgerQueries';
import { toCalendarDate, toLocalDate } from '../src/domain/calendarDate';
import { compareStrings } from '../src/domain/collections';
import type { RecurringDebit } from '../src/domain/debit';
import { isRiskFlag } from '../src/domain/flags/flagStatus';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { RootState } from '../src/state/appSlice';
import { selectDebitCharges, selectProtectionScore } from '../src/state/selectors';
import { updateSettings } from '../src/state/settingsThunks';
import { createAppStore, type AppStore } from '../src/state/store';
import { createFakeServices } from '../test/fakes/fakeServices';
import { openSqlJsDatabase } from '../test/fakes/sqlJsDatabase';
import { importStatementFile } from '../test/importStatementFile';

interface ImportReport {
  addedTransactionCount: number;
  skippedRowCount: number;
  newDebitCount: number;
  flagCount: number;
  error: string | null;
}

function parseOptions(): { today: string; paydayDay: number; filePaths: string[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      today: { type: 'string', default: toCalendarDate(new Date()) },
      payday: { type: 'string', default: String(DEFAULT_SETTINGS.paydayDay) },
    },
  });
  const { today, payday } = values;
  if (!/^\d{4}-\d\d-\d\d$/.test(today) || toCalendarDate(toLocalDate(today)) !== today) {
    throw new Error(`Invalid --today "${today}"; expected a date as yyyy-mm-dd`);
  }
  if (!/^([1-9]|[12]\d|3[01])$/.test(payday)) {
    throw new Error(`Invalid --payday "${payday}"; expected an integer from 1 to 31`);
  }
  if (positionals.length === 0) throw new Error('Missing FILE; expected at least one CSV path');
  return { today, paydayDay: Number(payday), filePaths: positionals };
}

async function importFile(store: AppStore, filePath: string): Promise<ImportReport> {
  const result = await importStatementFile(store, path.basename(filePath), readFileSync(filePath));
  if ('error' in result) {
    return {
      addedTransactionCount: 0,
      skippedRowCount: 0,
      newDebitCount: 0,
      flagCount: 0,
      ...result,
    };
  }
  const { addedTransactionCount, skippedRowCount, newDebitCount, flagCount } = result;
  return { addedTransactionCount, skippedRowCount, newDebitCount, flagCount, error: null };
}

function describeDebit(state: RootState, debit: RecurringDebit): object {
  const { merchantName, cadence, lastAmountCents, meanAmountCents, lastDate, nextDate } = debit;
  const flags = state.snapshot.flags.filter(({ debitId }) => debitId === debit.id);
  return {
    merchantName,
    lastDescription: selectDebitCharges(state, debit.id)[0]?.description,
    cadence,
    lastAmountCents,
    meanAmountCents,
    lastDate,
    nextDate,
    flags: flags.filter(isRiskFlag).map(({ type }) => type),
    notices: flags.filter((flag) => !isRiskFlag(flag)).map(({ type }) => type),
  };
}

async function printReport(): Promise<void> {
  const { today, paydayDay, filePaths } = parseOptions();
  const database = await openSqlJsDatabase();
  const store = createAppStore(createFakeServices(database, toLocalDate(today)));
  store.dispatch(updateSettings({ paydayDay }));

  const imports: ImportReport[] = [];
  for (const filePath of filePaths) imports.push(await importFile(store, filePath));

  const state = store.getState();
  const debits = [...state.snapshot.debits].sort(
    (left, right) =>
      compareStrings(left.merchantName, right.merchantName) ||
      left.lastAmountCents - right.lastAmountCents ||
      compareStrings(left.lastDate, right.lastDate),
  );
  const report = {
    imports,
    transactions: readLedger(database).map(({ date, description, amountCents }) => ({
      date,
      description,
      amountCents,
    })),
    debits: debits.map((debit) => describeDebit(state, debit)),
    protectionScore: selectProtectionScore(state).value,
  };
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = imports.some(({ error }) => error !== null) ? 1 : 0;
}

printReport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
