import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../components/Card';
import { ArchiveRestoreIcon, FilesIcon, ShareIcon, type LucideIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { RestoreFlow } from '../../components/sheets/RestoreFlow';
import { useAsyncAction, waitForPaint } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { exportAllData } from '../../state/accountThunks';
import { colors } from '../../theme/colors';

const EXPORT_RESULT_TEXTS = {
  shared: {
    title: 'Your export is ready',
    message:
      'It holds all your transactions and has no password, so keep it somewhere safe. Once it has been saved or sent, you can delete Wagter’s copy. Otherwise that happens the next time Wagter starts.',
  },
  unavailable: {
    title: 'Sharing isn’t available',
    message:
      'This phone can’t share files, so the export stayed in Wagter’s cache. It’s deleted the next time Wagter starts, or you can delete it now.',
  },
};

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { files } = useServices();
  const [exportResult, setExportResult] = useState<keyof typeof EXPORT_RESULT_TEXTS | null>(null);

  const exporting = useAsyncAction(async () => {
    await waitForPaint();
    setExportResult(await dispatch(exportAllData()));
  }, 'Couldn’t make the export. Check your phone’s free space and try again.');

  const deletingExport = useAsyncAction(async () => {
    await files.deleteExport();
    setExportResult(null);
    showToast({ message: 'Wagter’s copy of the export was deleted.' });
  }, 'Couldn’t delete the export.');

  return (
    <Section title="Your data">
      <ListCard>
        <DataRow
          title="Imported statements"
          icon={FilesIcon}
          onPress={() => navigation.navigate('ImportedStatements')}
        />
        <DataRow
          title="Export JSON"
          icon={ShareIcon}
          isBusy={exporting.isRunning}
          onPress={() => exporting.run()}
        />
        <RestoreFlow
          renderTrigger={(startRestore, isBusy) => (
            <DataRow
              title="Restore from an export"
              icon={ArchiveRestoreIcon}
              isBusy={isBusy}
              onPress={startRestore}
            />
          )}
        />
      </ListCard>
      {exportResult && (
        <ConfirmSheet
          {...EXPORT_RESULT_TEXTS[exportResult]}
          confirmLabel="Delete the export"
          confirmVariant="danger"
          onConfirm={() => deletingExport.run()}
          declineLabel="Done"
          onClose={() => setExportResult(null)}
        />
      )}
    </Section>
  );
}

interface DataRowProps {
  title: string;
  icon: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

function DataRow({ title, icon: Icon, isBusy, onPress }: DataRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      leading={<Icon size={19} color={colors.link} />}
      trailing={isBusy ? <ActivityIndicator color={colors.link} /> : undefined}
      onPress={onPress}
    />
  );
}
