import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type Toast } from '../hooks/useToast';
import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { LinkButton } from './Button';

const DISPLAY_DURATION_MS = 6000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const handleUndo = (): void => {
    setToast(null);
    toast?.onUndo?.();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Animated.View entering={FadeInDown.duration(200)} style={styles.toast}>
            <AppText numberOfLines={3} style={styles.message}>
              {toast.message}
            </AppText>
            {toast.onUndo && <LinkButton label="Undo" onPress={handleUndo} />}
          </Animated.View>
        </View>
      )}
    </ToastContext>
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
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: metrics.cardPadding,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.border,
  },
  message: { flex: 1, paddingVertical: 13 },
});
