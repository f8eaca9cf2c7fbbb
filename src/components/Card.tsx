import {
  Children,
  Fragment,
  isValidElement,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { applyOpacity, colors } from '../theme/colors';
import { metrics } from '../theme/metrics';

interface CardProps extends ViewProps {
  /** Colours the border. */
  accentColor?: string;
  /** Fades in from the top left corner. */
  glowColor?: string;
}

export function Card({
  accentColor,
  glowColor,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const accentStyle = accentColor ? { borderColor: applyOpacity(accentColor, 0.35) } : null;
  return (
    <View style={[styles.card, accentStyle, style]} {...viewProps}>
      {glowColor && <CornerGlow color={glowColor} />}
      {children}
    </View>
  );
}

/** A card whose children are rows, with a divider between each pair. */
export function ListCard({
  children,
  accentColor,
}: {
  children: ReactNode;
  accentColor?: string;
}): ReactElement {
  return (
    <Card accentColor={accentColor} style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

function CornerGlow({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.15} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: metrics.cardRadius,
    padding: metrics.cardPadding,
    overflow: 'hidden',
  },
  listCard: { padding: 0 },
  divider: { height: 1, marginHorizontal: metrics.cardPadding, backgroundColor: colors.border },
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
