import type { RecurringDebit } from '../domain/debit';
import { revertDebitState, setDebitState } from '../state/debitThunks';
import { useCommit } from './useCommit';
import { useServices } from './useServices';
import { useToast } from './useToast';

type SelectableState = 'active' | 'locked' | 'cancelled';

/** Returns a function that changes a debit's state and offers to undo it. */
export function useDebitStateChange(): (debit: RecurringDebit, state: SelectableState) => void {
  const commit = useCommit();
  const showToast = useToast();
  const { device } = useServices();
  return (debit, state) =>
    commit(setDebitState(debit.id, state), () => {
      device.playHaptic('selection');
      showToast({
        message: describeChange(debit, state),
        onUndo: () => commit(revertDebitState(debit)),
      });
    });
}

function describeChange(
  { merchantName, state }: RecurringDebit,
  newState: SelectableState,
): string {
  if (newState === 'locked') return `${merchantName} is in your vault.`;
  if (newState === 'cancelled') return `${merchantName} is marked as cancelled.`;
  return state === 'locked' ? `${merchantName} is unlocked.` : `${merchantName} is active again.`;
}
