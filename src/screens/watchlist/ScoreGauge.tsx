import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { MAX_SCORE } from '../../domain/protectionScore';
import { colors } from '../../theme/colors';

/** Three quarters of a circle of radius 45, open at the bottom. */
const ARC_PATH = 'M18.18 81.82 A45 45 0 1 1 81.82 81.82';
const ARC_LENGTH = 1.5 * Math.PI * 45;
const ARC_STYLE = { d: ARC_PATH, fill: 'none', strokeWidth: 9, strokeLinecap: 'round' } as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function ScoreGauge({ score, size }: { score: number | null; size: number }): ReactElement {
  const dashOffset = useDerivedValue(() =>
    withTiming(ARC_LENGTH * (1 - (score ?? 0) / MAX_SCORE), { duration: 500 }),
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path {...ARC_STYLE} stroke={colors.border} />
        {Boolean(score) && (
          <AnimatedPath
            {...ARC_STYLE}
            stroke={colors.gold}
            strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <View style={styles.value}>
        <AppText variant="figure" allowFontScaling={false} style={{ fontSize: size * 0.33 }}>
          {score ?? '—'}
        </AppText>
      </View>
      <AppText variant="fine" align="center" allowFontScaling={false} style={styles.scale}>
        of {MAX_SCORE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scale: { position: 'absolute', left: 0, right: 0, bottom: -2 },
});
