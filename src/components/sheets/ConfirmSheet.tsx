import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '../Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  onConfirm: () => void;
  declineLabel?: string;
  /** Defaults to `onClose`. */
  onDecline?: () => void;
  onClose: () => void;
  isBusy?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  confirmVariant,
  onConfirm,
  declineLabel = 'Cancel',
  onDecline,
  isBusy,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
      <Button
        label={declineLabel}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onDecline ?? sheetProps.onClose}
      />
    </Sheet>
  );
}
