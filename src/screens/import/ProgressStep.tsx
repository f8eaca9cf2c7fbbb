import type { ReactElement } from 'react';

import { LinkButton } from '../../components/Button';
import { FileSearchIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { colors } from '../../theme/colors';

interface ProgressStepProps {
  title: string;
  fileName: string;
  progress: number;
  onCancel?: () => void;
}

export function ProgressStep({
  title,
  fileName,
  progress,
  onCancel,
}: ProgressStepProps): ReactElement {
  return (
    <StackScreen>
      <ScrollColumn isCentered>
        <MessageView
          picture={<GlowingIcon icon={FileSearchIcon} color={colors.link} />}
          title={title}
          message={fileName}
        >
          <ProgressBar fraction={progress} accessibilityLabel={title} />
          {onCancel && <LinkButton label="Cancel" onPress={onCancel} />}
        </MessageView>
      </ScrollColumn>
    </StackScreen>
  );
}
