import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext, type Toast } from '../hooks/useToast';
import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { LinkButton } from './Button';
import { FloatingView } from './FloatingView';

const DISPLAY_DURATION_MS = 6000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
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
        <FloatingView edge="bottom">
          <View style={styles.toast}>
            <AppText numberOfLines={3} style={styles.message}>
              {toast.message}
            </AppText>
            {toast.onUndo && <LinkButton label="Undo" onPress={handleUndo} />}
          </View>
        </FloatingView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,

    paddingHorizontal: metrics.cardPadding,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.border,
  },
  message: { flex: 1, paddingVertical: 13 },
});
