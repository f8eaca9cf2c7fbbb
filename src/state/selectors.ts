import { createSelector } from '@reduxjs/toolkit';

import type { Snapshot } from '../database/snapshot';
import { getBank, type Bank } from '../domain/banks';
import type { CalendarDate } from '../domain/calendarDate';
import type { RecurringDebit } from '../domain/debit';
import type { Dispute } from '../domain/dispute/types';
import { buildForecast, type ForecastWindow } from '../domain/forecast';
import { calculateProtectionScore } from '../domain/protectionScore';
import { measureSealProgress } from '../domain/seals';
import type { Settings } from '../domain/settings';
import { buildWatchlistItems, type WatchlistItem } from '../domain/watchlist';
import type { RootState } from './appSlice';

export const selectToday = (state: RootState): CalendarDate => state.today;
export const selectSettings = (state: RootState): Settings => state.snapshot.settings;
export const selectBank = (state: RootState): Bank => getBank(state.snapshot.settings.bankId);
export const selectDebits = (state: RootState): RecurringDebit[] => state.snapshot.debits;

const selectSnapshot = (state: RootState): Snapshot => state.snapshot;
const selectFlags = (state: RootState): Snapshot['flags'] => state.snapshot.flags;
const selectCharges = (state: RootState): Snapshot['charges'] => state.snapshot.charges;
const selectDisputes = (state: RootState): Dispute[] => state.snapshot.disputes;
const selectDebitIdArgument = (_state: RootState, debitId: string): string => debitId;

export const selectWatchlistItems = createSelector(
  [selectDebits, selectFlags],
  buildWatchlistItems,
);

export const selectProtectionScore = createSelector(
  [selectWatchlistItems],
  calculateProtectionScore,
);

export const selectForecast = createSelector(
  [selectDebits, selectToday, (_state: RootState, dayCount: ForecastWindow) => dayCount],
  buildForecast,
);

export const selectSealProgress = createSelector([selectSnapshot], (snapshot) =>
  measureSealProgress({ ...snapshot, importCount: snapshot.imports.length }),
);

export const selectWatchlistItem = (state: RootState, debitId: string): WatchlistItem | undefined =>
  selectWatchlistItems(state).find(({ debit }) => debit.id === debitId);

/** Newest first. */
export const selectDebitCharges = createSelector(
  [selectCharges, selectDebitIdArgument],
  (charges, debitId) => charges.filter((charge) => charge.debitId === debitId).reverse(),
);

/** Newest first, the draft included. */
export const selectDebitDisputes = createSelector(
  [selectDisputes, selectDebitIdArgument],
  (disputes, debitId) => disputes.filter((dispute) => dispute.debitId === debitId).reverse(),
);
