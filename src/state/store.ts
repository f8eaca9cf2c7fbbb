import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { prepareDatabase } from '../database/schema';
import type { SqlDatabase } from '../database/sqlDatabase';
import type { Services } from '../services/types';
import { appSlice, type RootState } from './appSlice';

interface ThunkContext {
  services: Services;
  /** Opens and migrates the database on first use, and tries again after a failure. */
  getDatabase(): SqlDatabase;
  /** Runs `task` after the tasks enqueued before it, so that two rebuilds never interleave. */
  enqueueReminderTask(task: () => Promise<void>): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: appSlice.reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createThunkContext(services) },
        // Both checks walk every charge on every action, which stalls development builds.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

function createThunkContext(services: Services): ThunkContext {
  let preparedDatabase: SqlDatabase | undefined;
  let lastReminderTask = Promise.resolve();
  return {
    services,
    getDatabase() {
      if (!preparedDatabase) {
        const database = services.openDatabase();
        prepareDatabase(database);
        preparedDatabase = database;
      }
      return preparedDatabase;
    },
    enqueueReminderTask(task) {
      lastReminderTask = lastReminderTask.then(task, task);
      return lastReminderTask;
    },
  };
}
