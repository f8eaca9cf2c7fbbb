import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { applyOpacity, colors } from '../theme/colors';
import { GoldGradient } from './GoldGradient';
import type { LucideIcon } from './icons';

const SCALLOP_COUNT = 16;
const POINT_COUNT = SCALLOP_COUNT * 10;

const SCALLOPED_OUTLINE = Array.from({ length: POINT_COUNT }, (_, index) => {
  const angle = (index / POINT_COUNT) * 2 * Math.PI;
  const radius = 46.5 + 3 * Math.cos(angle * SCALLOP_COUNT);
  return `${(50 + radius * Math.cos(angle)).toFixed(1)},${(50 + radius * Math.sin(angle)).toFixed(1)}`;
}).join(' ');

interface SealBadgeProps {
  icon: LucideIcon;
  size: number;
  isEarned?: boolean;
}

export function SealBadge({ icon: Icon, size, isEarned = true }: SealBadgeProps): ReactElement {
  const gradientId = useId();
  const inkColor = isEarned ? colors.onGold : colors.textDisabled;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <GoldGradient id={gradientId} />
        <Polygon
          points={SCALLOPED_OUTLINE}
          fill={isEarned ? `url(#${gradientId})` : colors.border}
        />
        <Circle
          cx="50"
          cy="50"
          r="34"
          fill="none"
          stroke={applyOpacity(inkColor, 0.35)}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon size={size * 0.4} color={inkColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
