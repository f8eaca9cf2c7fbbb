import { useState, type ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Trash2Icon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { FormSheet } from '../../components/sheets/FormSheet';
import { deleteConfirmationSchema } from '../../domain/inputSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { deleteAllData } from '../../state/accountThunks';
import { colors } from '../../theme/colors';

export function DeleteAccountCard(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleting = useAsyncAction(async () => {
    showToast(null);
    await dispatch(deleteAllData());
  }, 'Couldn’t delete your data. Try again.');

  return (
    <>
      <ListCard accentColor={colors.danger}>
        <ListRow
          title="Delete Account"
          titleColor={colors.danger}
          leading={<Trash2Icon size={19} color={colors.danger} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <FormSheet
          title="Delete everything?"
          message="This wipes your statements, debits, disputes, seals and settings from this phone, and can’t be undone. Your bank account isn’t affected."
          fields={[
            {
              name: 'confirmation',
              label: 'Type DELETE to confirm',
              initialValue: '',
              schema: deleteConfirmationSchema,
              autoCapitalize: 'characters',
            },
          ]}
          submitLabel="Delete everything"
          submitVariant="danger"
          shouldConfirmDiscard={false}
          onSubmit={() => deleting.run()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
