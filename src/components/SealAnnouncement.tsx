import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { sealsSeen } from '../state/appSlice';
import { EarnedSealCard } from './EarnedSealCard';
import { FloatingView } from './FloatingView';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 3500;

/** Shows newly earned seals over the current screen for a moment, with a haptic. */
export function SealAnnouncement(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const sealIds = useAppSelector((state) => state.unseenSealIds);

  useEffect(() => {
    if (sealIds.length === 0) return;
    device.playHaptic('success');
    const timeoutId = setTimeout(() => dispatch(sealsSeen()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [sealIds, device, dispatch]);

  if (sealIds.length === 0) return null;
  return (
    <FloatingView edge="top">
      <Touchable
        accessibilityHint="Closes this message"
        onPress={() => dispatch(sealsSeen())}
        style={styles.cards}
      >
        {sealIds.map((sealId) => (
          <EarnedSealCard key={sealId} sealId={sealId} />
        ))}
      </Touchable>
    </FloatingView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
});
