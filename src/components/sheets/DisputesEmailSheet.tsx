import type { ReactElement } from 'react';

import { getBank, getBankLabel } from '../../domain/banks';
import { disputesEmailSchema } from '../../domain/inputSchemas';
import type { Settings } from '../../domain/settings';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';
import { updateSettings } from '../../state/settingsThunks';
import { FormSheet } from './FormSheet';

interface DisputesEmailSheetProps {
  submitLabel?: string;
  onSaved: (disputesEmail: string) => void;
  onClose: () => void;
}

export function DisputesEmailSheet({
  submitLabel,
  onSaved,
  onClose,
}: DisputesEmailSheetProps): ReactElement {
  const settings = useAppSelector(selectSettings);
  const commit = useCommit();
  return (
    <FormSheet
      title="Disputes email"
      message={describeAddress(settings)}
      fields={[
        {
          name: 'disputesEmail',
          label: 'Email address',
          initialValue: settings.disputesEmail,
          schema: disputesEmailSchema,
          inputMode: 'email',
          autoCapitalize: 'none',
        },
      ]}
      submitLabel={submitLabel}
      onSubmit={({ disputesEmail }) =>
        commit(updateSettings({ disputesEmail, isDisputesEmailConfirmed: true }), () =>
          onSaved(disputesEmail),
        )
      }
      onClose={onClose}
    />
  );
}

function describeAddress({ bankId, disputesEmail, isDisputesEmailConfirmed }: Settings): string {
  const bankLabel = getBankLabel(getBank(bankId));
  if (disputesEmail === '') {
    return `Wagter has no address for ${bankLabel}. Enter the client care address from your statement.`;
  }
  return isDisputesEmailConfirmed
    ? 'Your dispute letters are addressed here.'
    : `This address isn’t confirmed by ${bankLabel}. Check it against the one on your statement.`;
}
