import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  size: number;
  children: ReactNode;
}

/** Centres a decorative picture on a soft circle of light. */
export function Glow({ color, size, children }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 2 2" style={styles.light}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={color} stopOpacity={0.22} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="1" cy="1" r="1" fill={`url(#${gradientId})`} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  light: { position: 'absolute' },
});
