import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Row } from './Stack';

export function Chip({
  label,
  icon: Icon,
  color,
}: {
  label: string;
  icon: LucideIcon;
  color: string;
}): ReactElement {
  return (
    <Row gap={5} style={[styles.chip, { backgroundColor: applyOpacity(color, 0.13) }]}>
      <Icon size={12} color={color} />
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: metrics.pillRadius,
  },
  label: { flexShrink: 1 },
});
