import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InfoIcon } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/countFormat';
import { formatRand } from '../../domain/money';
import { useAppSelector } from '../../hooks/useStore';
import { selectForecast, selectProtectionScore, selectWatchlistItems } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { ScoreBreakdownSheet } from './ScoreBreakdownSheet';
import { ScoreGauge } from './ScoreGauge';

const NARROW_WINDOW_WIDTH = 360;

export function ScoreCard(): ReactElement {
  const score = useAppSelector(selectProtectionScore);
  const items = useAppSelector(selectWatchlistItems);
  const { outflowCents } = useAppSelector((state) => selectForecast(state, 30));
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const { width } = useWindowDimensions();
  const gauge = <ScoreGauge score={score.value} size={width < NARROW_WINDOW_WIDTH ? 84 : 102} />;

  if (score.value === null) {
    return (
      <Card accessible aria-label="Protection score: none yet">
        <Row gap={18}>
          {gauge}
          <Column fill gap={2}>
            <AppText variant="heading">Protection score</AppText>
            <AppText variant="caption">Appears once your debits are found.</AppText>
          </Column>
        </Row>
      </Card>
    );
  }

  const needsLookCount = items.filter(({ openFlags }) => openFlags.length > 0).length;
  const lockedCount = items.filter(({ debit }) => debit.state === 'locked').length;
  const advice = getAdvice(needsLookCount, score.unlockedCount);
  return (
    <>
      <Touchable
        aria-label={`Protection score ${score.value} of 100. ${advice}`}
        accessibilityHint="Shows how to raise it"
        onPress={() => setIsBreakdownOpen(true)}
      >
        <Card glowColor={colors.summaryGlow}>
          <Row gap={18}>
            {gauge}
            <Column fill gap={2}>
              <Row gap={6}>
                <AppText variant="caption" style={styles.label}>
                  Protection score
                </AppText>
                <InfoIcon size={13} color={colors.textSecondary} />
              </Row>
              <AppText variant="heading" style={styles.advice}>
                {advice}
              </AppText>
              <Row gap={18} rowGap={4} wrap style={styles.figures}>
                <Column>
                  <AppText variant="amount">{formatRand(outflowCents)}</AppText>
                  <AppText variant="fine">next 30 days</AppText>
                </Column>
                <Column>
                  <AppText variant="amount" color={colors.gold}>
                    {lockedCount}
                  </AppText>
                  <AppText variant="fine">in the vault</AppText>
                </Column>
              </Row>
            </Column>
          </Row>
        </Card>
      </Touchable>
      {isBreakdownOpen && (
        <ScoreBreakdownSheet score={score} onClose={() => setIsBreakdownOpen(false)} />
      )}
    </>
  );
}

function getAdvice(needsLookCount: number, unlockedCount: number): string {
  if (needsLookCount > 0) {
    return `${formatCount(needsLookCount, 'debit')} ${needsLookCount === 1 ? 'needs' : 'need'} a look`;
  }
  return unlockedCount > 0
    ? 'Lock the debits you trust to raise it'
    : 'Everything is accounted for';
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  advice: { fontSize: 17 },
  figures: { marginTop: 8 },
});
