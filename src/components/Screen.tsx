import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnPadding } from '../hooks/useColumnPadding';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** The frame of a screen without a navigation header: it keeps clear of the status bar. */
export function HeaderlessScreen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

interface StackScreenProps {
  /** Buttons that stay at the bottom. They make way for the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen without a tab bar: it keeps clear of the home bar. */
export function StackScreen({ footer, children }: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useColumnPadding();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={[styles.screen, { paddingBottom: isKeyboardVisible ? 0 : insets.bottom }]}>
      <Column fill>{children}</Column>
      {footer && (
        <View style={[styles.footer, { paddingHorizontal }, isKeyboardVisible && styles.hidden]}>
          {footer}
        </View>
      )}
    </View>
  );
}

interface ScrollColumnProps {
  maxWidth?: number;
  isCentered?: boolean;
  children: ReactNode;
}

export function ScrollColumn({ maxWidth, isCentered, children }: ScrollColumnProps): ReactElement {
  const paddingHorizontal = useColumnPadding(maxWidth);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.scrollContent,
        isCentered && styles.centered,
        { paddingHorizontal },
      ]}
    >
      {children}
    </ScrollView>
  );
}

interface TabScreenProps {
  title: string;
  subtitle: string;
  action?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of a tab. Its title and action stay in view while the content scrolls. */
export function TabScreen({
  title,
  subtitle,
  action,
  maxWidth,
  children,
}: TabScreenProps): ReactElement {
  const paddingHorizontal = useColumnPadding(maxWidth);
  return (
    <HeaderlessScreen>
      <Row style={[styles.title, { paddingHorizontal }]}>
        <Column fill>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
        </Column>
        {action}
      </Row>
      {children}
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingVertical: metrics.gap,
    gap: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hidden: { display: 'none' },
  scrollContent: { gap: metrics.gap, paddingBottom: metrics.gutter },
  centered: { flexGrow: 1, justifyContent: 'center' },
  title: { paddingVertical: metrics.gap },
});
