import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors } from '../theme/colors';
import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 92;
const ACTION_NAME = 'swipeAction';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  /** Runs when the row is swiped left and released, or from a screen reader's actions menu. */
  onAction: () => void;
}

interface SwipeRowProps {
  accessibilityLabel: string;
  onPress: () => void;
  action: SwipeAction;
  children: ReactNode;
}

export function SwipeRow({
  accessibilityLabel,
  onPress,
  action,
  children,
}: SwipeRowProps): ReactElement {
  const { label: actionLabel, icon: Icon, onAction } = action;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  const handleOpen = (): void => {
    // The list recycles this row for another debit, so it must not stay open.
    swipeableRef.current?.reset();
    // Only close() turns off the open row's tap gesture, which would swallow every press.
    swipeableRef.current?.close();
    isSwipingRef.current = false;
    onAction();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.surface}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon size={18} color={colors.onGold} />
          <AppText variant="captionStrong" color={colors.onGold} maxFontSizeMultiplier={1.4}>
            {actionLabel}
          </AppText>
        </View>
      )}
    >
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => !isSwipingRef.current && onPress()}
        accessibilityActions={[{ name: ACTION_NAME, label: actionLabel }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === ACTION_NAME && onAction()
        }
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.card },
  action: {
    width: ACTION_WIDTH,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
  },
});
