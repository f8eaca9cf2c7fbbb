import type { ReactElement } from 'react';

import { accountNumberSchema, holderNameSchema } from '../../domain/inputSchemas';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../state/selectors';
import { updateSettings } from '../../state/settingsThunks';
import { FormSheet } from './FormSheet';

interface HolderSheetProps {
  onSaved: () => void;
  onClose: () => void;
}

export function HolderSheet({ onSaved, onClose }: HolderSheetProps): ReactElement {
  const { holderName, accountNumber } = useAppSelector(selectSettings);
  const commit = useCommit();
  return (
    <FormSheet
      title="Account holder"
      message="These go in your dispute letters, so the bank can find your account."
      fields={[
        {
          name: 'holderName',
          label: 'Full name',
          initialValue: holderName,
          schema: holderNameSchema,
          autoCapitalize: 'words',
          autoComplete: 'name',
        },
        {
          name: 'accountNumber',
          label: 'Account number (optional)',
          initialValue: accountNumber ?? '',
          schema: accountNumberSchema,
          inputMode: 'numeric',
        },
      ]}
      onSubmit={(values) => commit(updateSettings(values), onSaved)}
      onClose={onClose}
    />
  );
}
