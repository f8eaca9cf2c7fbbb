import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { PencilIcon, ScissorsIcon, Trash2Icon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../components/sheets/FormSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { IconTile } from '../../components/Tile';
import type { RecurringDebit } from '../../domain/debit';
import { merchantNameSchema } from '../../domain/inputSchemas';
import { useCommit } from '../../hooks/useCommit';
import { useDebitStateChange } from '../../hooks/useDebitStateChange';
import { useToast } from '../../hooks/useToast';
import { deleteDebit, renameDebit } from '../../state/debitThunks';
import { colors } from '../../theme/colors';

export type DebitSheetName = 'menu' | 'rename' | 'delete';

interface DebitActionSheetsProps {
  debit: RecurringDebit;
  sheetName: DebitSheetName | null;
  onChangeSheet: (sheetName: DebitSheetName | null) => void;
  onDeleted: () => void;
}

export function DebitActionSheets({
  debit,
  sheetName,
  onChangeSheet,
  onDeleted,
}: DebitActionSheetsProps): ReactElement {
  const commit = useCommit();
  const showToast = useToast();
  const changeDebitState = useDebitStateChange();
  const closeSheet = (): void => onChangeSheet(null);

  const handleCancel = (): void => {
    closeSheet();
    changeDebitState(debit, 'cancelled');
  };

  const handleDelete = (): void =>
    commit(deleteDebit(debit), () => {
      showToast({ message: `${debit.merchantName} was deleted.` });
      onDeleted();
    });

  return (
    <>
      {sheetName === 'menu' && (
        <Sheet title={debit.merchantName} onClose={closeSheet}>
          <ListCard>
            <ListRow
              title="Rename"
              subtitle="Give it a name you recognise."
              leading={<IconTile icon={PencilIcon} color={colors.link} />}
              onPress={() => onChangeSheet('rename')}
            />
            {debit.state !== 'cancelled' && (
              <ListRow
                title="Mark as cancelled"
                subtitle="This cancels nothing at your bank. End it with the company first."
                leading={<IconTile icon={ScissorsIcon} color={colors.link} />}
                onPress={handleCancel}
              />
            )}
            <ListRow
              title="Delete"
              titleColor={colors.danger}
              subtitle="Take it off your watchlist."
              leading={<IconTile icon={Trash2Icon} color={colors.danger} />}
              onPress={() => onChangeSheet('delete')}
            />
          </ListCard>
        </Sheet>
      )}
      {sheetName === 'rename' && (
        <FormSheet
          title="Rename debit"
          fields={[
            {
              name: 'merchantName',
              label: 'Name',
              initialValue: debit.merchantName,
              schema: merchantNameSchema,
              autoCapitalize: 'words',
            },
          ]}
          onSubmit={({ merchantName }) => commit(renameDebit(debit.id, merchantName), closeSheet)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={`Delete ${debit.merchantName}?`}
          message="Its flags, reminders and dispute letters go with it. It comes back only if a later statement shows a new charge."
          confirmLabel="Delete debit"
          confirmVariant="danger"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
