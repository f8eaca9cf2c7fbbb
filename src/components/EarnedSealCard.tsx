import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { SealId } from '../domain/seals';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import { SealBadge } from './SealBadge';
import { SEAL_PRESENTATIONS } from './sealPresentation';
import { Column, Row } from './Stack';

export function EarnedSealCard({ sealId }: { sealId: SealId }): ReactElement {
  const { name, earnedMessage, icon } = SEAL_PRESENTATIONS[sealId];
  useAnnouncement(`Seal earned: ${name}`);
  return (
    <Card accentColor={colors.gold} glowColor={colors.gold}>
      <Row>
        <Animated.View entering={ZoomIn.duration(400)}>
          <SealBadge icon={icon} size={44} />
        </Animated.View>
        <Column fill>
          <AppText variant="strong">Seal earned: {name}</AppText>
          <AppText variant="caption">{earnedMessage}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
