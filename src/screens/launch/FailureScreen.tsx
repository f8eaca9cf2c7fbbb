import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { LucideIcon } from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { HeaderlessScreen, ScrollColumn } from '../../components/Screen';
import { colors } from '../../theme/colors';

interface FailureScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ icon, title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <HeaderlessScreen>
      <ScrollColumn isCentered>
        <MessageView
          picture={<GlowingIcon icon={icon} color={colors.flag} />}
          title={title}
          message={message}
        >
          <Button label="Try again" onPress={onRetry} />
        </MessageView>
      </ScrollColumn>
    </HeaderlessScreen>
  );
}
