import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Snapshot } from '../database/snapshot';
import type { CalendarDate } from '../domain/calendarDate';
import type { Dispute } from '../domain/dispute/types';
import type { SealId } from '../domain/seals';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { NotificationPermission } from '../services/types';

export interface RootState {
  launchStatus: 'loading' | 'ready' | 'failed';
  today: CalendarDate;
  snapshot: Snapshot;
  /** Null until the system has answered. */
  notificationPermission: NotificationPermission | null;
  /** Seals that were earned and not yet shown to the user. */
  unseenSealIds: SealId[];
}

const initialState: RootState = {
  launchStatus: 'loading',
  today: '',
  snapshot: {
    settings: DEFAULT_SETTINGS,
    imports: [],
    statementPeriod: null,
    monthCount: 0,
    debits: [],
    charges: [],
    flags: [],
    disputes: [],
    seals: [],
  },
  notificationPermission: null,
  unseenSealIds: [],
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchFailed(state) {
      state.launchStatus = 'failed';
    },
    snapshotLoaded(state, action: PayloadAction<{ snapshot: Snapshot; today: CalendarDate }>) {
      const { snapshot, today } = action.payload;
      const newlyEarnedSeals = snapshot.seals.filter(
        ({ id, earnedAt }) =>
          earnedAt !== null &&
          state.snapshot.seals.some((seal) => seal.id === id && seal.earnedAt === null),
      );
      state.unseenSealIds.push(...newlyEarnedSeals.map(({ id }) => id));
      state.launchStatus = 'ready';
      state.today = today;
      state.snapshot = snapshot;
    },
    disputesLoaded(state, action: PayloadAction<Dispute[]>) {
      state.snapshot.disputes = action.payload;
    },
    notificationPermissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.notificationPermission = action.payload;
    },
    sealsSeen(state) {
      state.unseenSealIds = [];
    },
  },
});

export const {
  launchFailed,
  snapshotLoaded,
  disputesLoaded,
  notificationPermissionRead,
  sealsSeen,
} = appSlice.actions;
