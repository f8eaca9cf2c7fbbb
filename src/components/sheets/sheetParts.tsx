import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';

// Screen readers announce the library's own background and handle as sliders that do nothing.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

export function ClosingBackdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'none' },
): ReactElement {
  return (
    <BottomSheetBackdrop
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      {...props}
    />
  );
}

export function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <ClosingBackdrop {...props} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: 6 },
  handleIndicator: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.textDisabled },
});
