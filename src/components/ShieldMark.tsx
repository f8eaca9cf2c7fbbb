import { useId, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { GoldGradient } from './GoldGradient';

export function ShieldMark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <GoldGradient id={gradientId} />
      <G
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M50 8 L84 20 V48 C84 70 69 85 50 93 C31 85 16 70 16 48 V20 Z" />
        <Path d="M32 38 L41 65 L50 46 L59 65 L68 38" />
      </G>
    </Svg>
  );
}
