import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { use, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { XIcon } from '../icons';
import { Row } from '../Stack';
import { OpenSheetCountContext } from './SheetHost';

const MAX_SHEET_WIDTH = 560;

export interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Called once the sheet has slid into view. */
  onOpened?: () => void;
  /** A drag or a tap outside does not close the sheet, so typed text is not lost by accident. */
  isPersistent?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  message,
  onClose,
  onOpened,
  isPersistent = false,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setOpenSheetCount = use(OpenSheetCountContext);
  const modalRef = useRef<BottomSheetModal>(null);
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    setOpenSheetCount((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      setOpenSheetCount((count) => count - 1);
    };
  }, [setOpenSheetCount]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={isPersistent ? 'none' : 'close'}
      />
    ),
    [isPersistent],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports the end of its exit animation, after this component has unmounted.
      onDismiss={() => modalRef.current && onClose()}
      onChange={(index) => index === 0 && onOpened?.()}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={!isPersistent}
      enableContentPanningGesture={!isPersistent}
      topInset={insets.top + metrics.gutter}
      backdropComponent={renderBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + metrics.gutter }}
      >
        <Row style={styles.header}>
          <AppText variant="headline" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={XIcon} accessibilityLabel="Close" onPress={onClose} />
        </Row>
        {message && (
          <AppText color={colors.textSecondary} style={styles.message}>
            {message}
          </AppText>
        )}
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.sheet,
    borderRadius: 22,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: { width: 36, backgroundColor: colors.textDisabled },
  content: { gap: metrics.gap, paddingHorizontal: metrics.gutter },
  header: { marginRight: -10, marginBottom: -6 },
  title: { flex: 1 },
  message: { marginTop: -2, marginBottom: 4 },
});
