import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button, LinkButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { FilesIcon, FileTextIcon, FileUpIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { IconTile } from '../../components/Tile';
import { formatCount } from '../../domain/countFormat';
import { formatDateRange, formatTimestampDate } from '../../domain/dateFormat';
import type { StatementImport } from '../../domain/ledger';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLongTask } from '../../hooks/useLongTask';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { StackRouteProps } from '../../navigation/routes';
import { countUndoableTransactions, undoImport } from '../../state/importThunks';
import { colors } from '../../theme/colors';

interface PendingUndo {
  statementImport: StatementImport;
  removedCount: number;
}

export function ImportedStatementsScreen({
  navigation,
}: StackRouteProps<'ImportedStatements'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runTask, cancelTask } = useLongTask();
  const imports = useAppSelector((state) => state.snapshot.imports);
  const [pendingUndo, setPendingUndo] = useState<PendingUndo | null>(null);

  const requestUndo = (statementImport: StatementImport): void =>
    setPendingUndo({
      statementImport,
      removedCount: dispatch(countUndoableTransactions(statementImport.id)),
    });

  const undoing = useAsyncAction(
    ({ id, fileName }: StatementImport) =>
      runTask(async (reportProgress) => {
        await dispatch(undoImport(id, reportProgress));
        setPendingUndo(null);
        showToast({ message: `${fileName} was removed.` });
      }),
    'Couldn’t undo that import. Nothing was changed.',
  );

  const closeSheet = (): void => {
    cancelTask();
    setPendingUndo(null);
  };

  return (
    <StackScreen
      footer={
        <Button
          label="Import a statement"
          icon={FileUpIcon}
          onPress={() => navigation.navigate('Import')}
        />
      }
    >
      {imports.length === 0 ? (
        <ScrollColumn isCentered>
          <MessageView
            picture={<GlowingIcon icon={FilesIcon} color={colors.link} />}
            title="No statements yet"
            message="Each statement you import is listed here, and can be undone."
          />
        </ScrollColumn>
      ) : (
        <CardList
          sections={[{ key: 'imports', items: [...imports].reverse() }]}
          getItemKey={({ id }) => id}
          renderItem={(statementImport) => (
            <ListRow
              title={statementImport.fileName}
              subtitle={`${formatDateRange(statementImport)}\n${formatCount(statementImport.rowCount, 'row')} · imported ${formatTimestampDate(statementImport.importedAt)}`}
              leading={<IconTile icon={FileTextIcon} color={colors.link} />}
              trailing={
                <LinkButton
                  label="Undo"
                  accessibilityLabel={`Undo ${statementImport.fileName}`}
                  onPress={() => requestUndo(statementImport)}
                />
              }
            />
          )}
          footer={
            <AppText variant="caption">
              Undo an import if it was the wrong account or the wrong columns. Rows that another
              statement also holds are kept.
            </AppText>
          }
        />
      )}
      {pendingUndo && (
        <ConfirmSheet
          title="Undo this import?"
          message={describeUndo(pendingUndo)}
          confirmLabel="Undo import"
          confirmVariant="danger"
          isBusy={undoing.isRunning}
          onConfirm={() => undoing.run(pendingUndo.statementImport)}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}

function describeUndo({ statementImport, removedCount }: PendingUndo): string {
  if (removedCount === 0)
    return `Your other statements hold every row of ${statementImport.fileName}, so no transactions are removed.`;
  return `This removes the ${formatCount(removedCount, 'transaction')} found only in ${statementImport.fileName}. Your disputes, and debits you’ve locked, renamed or cancelled, are kept.`;
}
