import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { useColumnPadding } from '../../hooks/useColumnPadding';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';

const STEP_LABELS = ['Choose file', 'Check columns', 'Summary'];

export function StepIndicator({ currentIndex }: { currentIndex: number }): ReactElement {
  const paddingHorizontal = useColumnPadding();
  return (
    <Row
      gap={6}
      align="flex-start"
      accessible
      aria-label={`Step ${currentIndex + 1} of ${STEP_LABELS.length}: ${STEP_LABELS[currentIndex]}`}
      style={[styles.steps, { paddingHorizontal }]}
    >
      {STEP_LABELS.map((label, index) => (
        <Column key={label} fill gap={5}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText
            variant="chip"
            color={index === currentIndex ? colors.link : colors.textSecondary}
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { paddingTop: 4, paddingBottom: metrics.gap },
  bar: { height: 3, borderRadius: 2, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.action },
});
