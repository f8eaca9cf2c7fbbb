import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SealBadge } from '../../components/SealBadge';
import { SEAL_PRESENTATIONS } from '../../components/sealPresentation';
import { Column, Row } from '../../components/Stack';
import { formatTimestampDate } from '../../domain/dateFormat';
import type { Seal, SealProgress } from '../../domain/seals';
import { colors } from '../../theme/colors';

interface SealTileProps {
  seal: Seal;
  progress: SealProgress;
  badgeSize: number;
}

export function SealTile({
  seal,
  progress: { count, target },
  badgeSize,
}: SealTileProps): ReactElement {
  const { name, criterion, icon } = SEAL_PRESENTATIONS[seal.id];
  const earnedDate = seal.earnedAt && formatTimestampDate(seal.earnedAt);
  const accentColor = earnedDate ? colors.gold : undefined;
  const status = earnedDate ? `Earned ${earnedDate}` : `Locked, ${count} of ${target}`;
  return (
    <Card
      accessible
      aria-label={`${name}. ${criterion}. ${status}`}
      accentColor={accentColor}
      glowColor={accentColor}
      style={[styles.tile, { paddingVertical: badgeSize / 5 }]}
    >
      <SealBadge icon={icon} size={badgeSize} isEarned={Boolean(earnedDate)} />
      <Column style={styles.text}>
        <AppText variant="strong" align="center">
          {name}
        </AppText>
        <AppText variant="fine" align="center">
          {criterion}
        </AppText>
      </Column>
      {earnedDate ? (
        <AppText variant="chip" color={colors.gold} align="center">
          {earnedDate}
        </AppText>
      ) : (
        <Row gap={8} style={styles.progress}>
          <Column fill>
            <ProgressBar fraction={count / target} accessibilityLabel={`${name} progress`} />
          </Column>
          <AppText variant="fine">{`${count}/${target}`}</AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  text: { flexGrow: 1 },
  progress: { alignSelf: 'stretch', paddingHorizontal: 12 },
});
