import { useCallback } from 'react';

import type { AppThunk } from '../state/store';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';

type Commit = <Result>(change: AppThunk<Result>, onSaved?: (result: Result) => void) => void;

/** Returns a function that saves a synchronous change, and tells the user when the save fails. */
export function useCommit(): Commit {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback<Commit>(
    (change, onSaved) => {
      let result;
      try {
        result = dispatch(change);
      } catch (error) {
        console.warn('Database write failed', error);
        showToast({ message: 'Couldn’t save that. Check your phone’s free space and try again.' });
        return;
      }
      onSaved?.(result);
    },
    [dispatch, showToast],
  );
}
