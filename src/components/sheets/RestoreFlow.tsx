import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/countFormat';
import { formatTimestampDate } from '../../domain/dateFormat';
import type { ExportContent } from '../../domain/exportFile';
import type { FileRefusal } from '../../domain/statement/types';
import { useAsyncAction, waitForPaint } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { pickExportFile, restoreExport } from '../../state/accountThunks';
import { selectSettings } from '../../state/selectors';
import { ConfirmSheet } from './ConfirmSheet';

interface RestoreFlowProps {
  /** Renders the control that starts the restore. */
  renderTrigger: (startRestore: () => void, isBusy: boolean) => ReactElement;
}

/** Picks an export, then asks before it replaces anything, or says why the file was refused. */
export function RestoreFlow({ renderTrigger }: RestoreFlowProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { onboarded } = useAppSelector(selectSettings);
  const [pick, setPick] = useState<{ content: ExportContent } | { refusal: FileRefusal } | null>(
    null,
  );

  const picking = useAsyncAction(async () => {
    setPick(null);
    setPick(await dispatch(pickExportFile()));
  }, 'Couldn’t open that file.');

  const restoring = useAsyncAction(async (content: ExportContent) => {
    await waitForPaint();
    const refusal = dispatch(restoreExport(content));
    setPick(refusal && { refusal });
    if (!refusal) showToast({ message: 'Your data is restored.' });
  }, 'Couldn’t restore the export. Nothing was changed.');

  const closeSheet = (): void => setPick(null);

  return (
    <>
      {renderTrigger(picking.run, picking.isRunning)}
      {pick && 'refusal' in pick && (
        <ConfirmSheet
          title={pick.refusal.message}
          message={`${pick.refusal.detail} Nothing was changed.`}
          confirmLabel="Choose another file"
          onConfirm={picking.run}
          onClose={closeSheet}
        />
      )}
      {pick && 'content' in pick && (
        <ConfirmSheet
          title="Restore this export?"
          message={`${describeExport(pick.content)}${onboarded ? ' It replaces everything in Wagter on this phone.' : ''}`}
          confirmLabel={onboarded ? 'Replace and restore' : 'Restore'}
          confirmVariant={onboarded ? 'danger' : 'primary'}
          isBusy={restoring.isRunning}
          onConfirm={() => restoring.run(pick.content)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function describeExport({ exportedAt, recurringDebits, transactions }: ExportContent): string {
  const debitCount = recurringDebits.filter((debit) => debit.deletedThroughDate === null).length;
  return `Made on ${formatTimestampDate(exportedAt)}, with ${formatCount(debitCount, 'debit')} and ${formatCount(transactions.length, 'transaction')}.`;
}
