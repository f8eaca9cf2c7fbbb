import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CsvInstructions } from '../../components/CsvInstructions';
import { FileUpIcon, FileXIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { getBankLabel } from '../../domain/banks';
import type { FileRefusal } from '../../domain/statement/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectBank } from '../../state/selectors';
import { colors } from '../../theme/colors';

interface ChooseFileStepProps {
  refusal?: FileRefusal;
  onChooseFile: () => void;
}

export function ChooseFileStep({ refusal, onChooseFile }: ChooseFileStepProps): ReactElement {
  const bank = useAppSelector(selectBank);
  useAnnouncement(refusal && `${refusal.message} ${refusal.detail}`);
  return (
    <StackScreen
      footer={
        <Button
          label={refusal ? 'Choose another file' : 'Choose a file'}
          icon={FileUpIcon}
          onPress={onChooseFile}
        />
      }
    >
      <ScrollColumn>
        {refusal ? (
          <MessageView
            picture={<GlowingIcon icon={FileXIcon} color={colors.danger} />}
            title={refusal.message}
            message={refusal.detail}
          />
        ) : (
          <MessageView
            picture={<GlowingIcon icon={FileUpIcon} color={colors.link} />}
            title="Choose a CSV statement"
            message="Wagter reads it on this phone, and saves nothing until you’ve checked it."
          />
        )}

        <Section title={`Getting a CSV from ${getBankLabel(bank)}`}>
          <CsvInstructions />
        </Section>
      </ScrollColumn>
    </StackScreen>
  );
}
