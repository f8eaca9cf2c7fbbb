import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LinkButton } from '../../components/Button';
import { FileSearchIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollColumn, StackScreen } from '../../components/Screen';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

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
          {/* The spinner runs on the UI thread, so it keeps moving while a save blocks JavaScript. */}
          {onCancel ? (
            <LinkButton label="Cancel" onPress={onCancel} />
          ) : (
            <ActivityIndicator color={colors.link} style={styles.spinner} />
          )}
        </MessageView>
      </ScrollColumn>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { height: metrics.touchTarget },
});
