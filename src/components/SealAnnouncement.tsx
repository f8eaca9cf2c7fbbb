import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { sealsSeen } from '../state/appSlice';
import { metrics } from '../theme/metrics';
import { EarnedSealCard } from './EarnedSealCard';
import { SEAL_PRESENTATIONS } from './sealPresentation';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 3500;

/** Shows newly earned seals over the current screen for a moment, with a haptic. */
export function SealAnnouncement(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const sealIds = useAppSelector((state) => state.unseenSealIds);

  useEffect(() => {
    if (sealIds.length === 0) return;
    const names = sealIds.map((id) => SEAL_PRESENTATIONS[id].name).join(', ');
    AccessibilityInfo.announceForAccessibility(`Seal earned: ${names}`);
    device.playHaptic('success');
    const timeoutId = setTimeout(() => dispatch(sealsSeen()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [sealIds, device, dispatch]);

  if (sealIds.length === 0) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + 8 }]}>
      <Animated.View entering={FadeInUp} style={styles.column}>
        <Touchable
          accessibilityHint="Closes this message"
          onPress={() => dispatch(sealsSeen())}
          style={styles.cards}
        >
          {sealIds.map((sealId) => (
            <EarnedSealCard key={sealId} sealId={sealId} />
          ))}
        </Touchable>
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
  column: { width: '100%', maxWidth: 420 },
  cards: { gap: 8 },
});
