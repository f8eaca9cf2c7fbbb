import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '../theme/metrics';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

/** Slides a short message in over the current screen, without blocking the touches around it. */
export function FloatingView({
  edge,
  children,
}: {
  edge: 'top' | 'bottom';
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const position =
    edge === 'top' ? { top: insets.top + 8 } : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.overlay, position]}>
      <Animated.View entering={edge === 'top' ? FadeInUp : FadeInDown} style={styles.column}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: metrics.gutter,
    right: metrics.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: metrics.columnMaxWidth },
});
