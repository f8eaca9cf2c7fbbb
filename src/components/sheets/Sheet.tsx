import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { XIcon } from '../icons';
import { Row } from '../Stack';
import { SheetHostContext } from './SheetHost';
import { ClosingBackdrop, InertBackdrop, SheetBackground, SheetHandle } from './sheetParts';

const MAX_SHEET_WIDTH = 560;

export interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Called once the sheet has slid into view. */
  onOpened?: () => void;
  /** When given, Close and Back call this in place of `onClose`, and a drag or outside tap does nothing. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. It closes when its screen loses focus. */
export function Sheet({
  title,
  message,
  onClose,
  onOpened,
  onRequestClose,
  children,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { hostHeight, setOpenSheetIds } = use(SheetHostContext);
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const isDraggable = onRequestClose === undefined;
  const topInset = insets.top + metrics.gutter;

  useHardwareBack(onRequestClose ?? onClose);
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => {
      Keyboard.dismiss();
      setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
    };
  }, [sheetId, setOpenSheetIds]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports the end of its exit animation, after this component has unmounted.
      onDismiss={() => modalRef.current && onClose()}
      onChange={(index) => index === 0 && onOpened?.()}
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={isDraggable}
      enableContentPanningGesture={isDraggable}
      topInset={topInset}
      // The library ignores a move to position 0, which would leave a tall sheet behind the keyboard.
      maxDynamicContentSize={hostHeight === null ? undefined : hostHeight - topInset - 1}
      backdropComponent={isDraggable ? ClosingBackdrop : InertBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_SHEET_WIDTH) / 2),
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent sheetId={sheetId} paddingBottom={insets.bottom + metrics.gutter}>
          <Row style={styles.header}>
            <AppText variant="headline" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={XIcon}
              accessibilityLabel="Close"
              onPress={onRequestClose ?? onClose}
            />
          </Row>
          {message && (
            <AppText color={colors.textSecondary} style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

interface SheetContentProps {
  sheetId: string;
  paddingBottom: number;
  children: ReactNode;
}

/** The content outlives `Sheet` during the exit animation, and must not take a second tap then. */
function SheetContent({ sheetId, paddingBottom, children }: SheetContentProps): ReactElement {
  const isOpen = use(SheetHostContext).openSheetIds.includes(sheetId);
  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      style={[styles.content, { paddingBottom }, !isOpen && styles.closing]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: metrics.gap, paddingHorizontal: metrics.gutter },
  closing: { pointerEvents: 'none' },
  header: { marginRight: -10, marginBottom: -6 },
  title: { flex: 1 },
  message: { marginTop: -2, marginBottom: 4 },
});
