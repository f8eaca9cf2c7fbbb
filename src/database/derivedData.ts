import type { CalendarDate, Timestamp } from '../domain/calendarDate';
import { groupBy } from '../domain/collections';
import { evaluateFlags } from '../domain/flags/flagEvaluation';
import { syncFlags } from '../domain/flags/flagSync';
import { calculateNextDate } from '../domain/schedule/expectedDates';
import { listAchievedSealIds } from '../domain/seals';
import { replaceRows, selectRows, updateRows } from './rows';
import { readSnapshot, type Snapshot } from './snapshot';
import type { SqlDatabase } from './sqlDatabase';
import { debitsTable, flagsTable, sealsTable } from './tables';

export interface ChangeContext {
  now: Timestamp;
  today: CalendarDate;
  createId: () => string;
}

/** Brings next dates, flags and seals up to date, in that order, and returns the new snapshot. */
export function refreshDerivedData(database: SqlDatabase, context: ChangeContext): Snapshot {
  const snapshot = readSnapshot(database);
  const withNextDates = refreshNextDates(database, snapshot, context);
  const withFlags = refreshFlags(database, withNextDates, context);
  return refreshSeals(database, withFlags, context);
}

function refreshNextDates(
  database: SqlDatabase,
  snapshot: Snapshot,
  { today }: ChangeContext,
): Snapshot {
  const { statementPeriod, charges } = snapshot;
  // A debit has no charges when the user acted on it and then undid its import.
  const chargedDebitIds = new Set(charges.map(({ debitId }) => debitId));
  const debits = snapshot.debits.map((debit) => {
    const nextDate =
      statementPeriod && chargedDebitIds.has(debit.id)
        ? calculateNextDate(debit, today, statementPeriod.lastDate)
        : null;
    if (nextDate !== debit.nextDate)
      updateRows(database, debitsTable, { id: debit.id }, { nextDate });
    return { ...debit, nextDate };
  });
  return { ...snapshot, debits };
}

function refreshFlags(
  database: SqlDatabase,
  snapshot: Snapshot,
  { today, now, createId }: ChangeContext,
): Snapshot {
  const { statementPeriod, settings } = snapshot;
  const chargesByDebitId = groupBy(snapshot.charges, ({ debitId }) => debitId);
  const flagsByDebitId = groupBy(snapshot.flags, ({ debitId }) => debitId);
  const flags = snapshot.debits.flatMap((debit) => {
    const charges = chargesByDebitId.get(debit.id);
    const savedFlags = flagsByDebitId.get(debit.id) ?? [];
    // After an undone import, the dismissals wait for the charges to come back.
    if (!charges || !statementPeriod) return savedFlags.filter(({ dismissed }) => dismissed);
    const findings = evaluateFlags(debit, charges, {
      today,
      paydayDay: settings.paydayDay,
      statementPeriod,
    });
    return syncFlags({ debitId: debit.id, findings, savedFlags, now, createId });
  });
  replaceRows(database, flagsTable, flags);
  return { ...snapshot, flags };
}

function refreshSeals(database: SqlDatabase, snapshot: Snapshot, { now }: ChangeContext): Snapshot {
  for (const id of listAchievedSealIds({ ...snapshot, importCount: snapshot.imports.length })) {
    updateRows(database, sealsTable, { id, earnedAt: null }, { earnedAt: now });
  }
  return { ...snapshot, seals: selectRows(database, sealsTable) };
}
