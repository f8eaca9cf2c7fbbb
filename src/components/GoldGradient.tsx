import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from '../theme/colors';

/** Defines the brand gradient for an SVG whose viewBox is 100 by 100. */
export function GoldGradient({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1="16" y1="8" x2="84" y2="93">
        <Stop offset="0" stopColor={colors.goldLight} />
        <Stop offset="0.5" stopColor={colors.gold} />
        <Stop offset="1" stopColor={colors.goldDark} />
      </LinearGradient>
    </Defs>
  );
}
