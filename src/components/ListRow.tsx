import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { ChevronRightIcon, ChevronsUpDownIcon } from './icons';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface RowFrameProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  onPress?: () => void;
  children: ReactNode;
}

/** The padding and target size of a row in a card. It is a button when it has `onPress`. */
export function RowFrame({
  onPress,
  children,
  ...accessibilityProps
}: RowFrameProps): ReactElement {
  if (!onPress) return <View style={styles.frame}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={styles.frame} {...accessibilityProps}>
      {children}
    </Touchable>
  );
}

interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...frameProps
}: ListRowProps): ReactElement {
  return (
    <RowFrame aria-label={subtitle ? `${title}, ${subtitle}` : title} {...frameProps}>
      {leading}
      <Column fill>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </Column>
      {trailing ??
        (frameProps.onPress && <ChevronRightIcon size={18} color={colors.textSecondary} />)}
    </RowFrame>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: string;
  onPress: () => void;
  /** Shows the up and down arrows of a choice, in place of the chevron. */
  isChoice?: boolean;
}

export function ValueRow({
  label,
  value,
  valueColor,
  onPress,
  isChoice,
}: ValueRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress} aria-label={`${label}, ${value}`}>
      <AppText color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="strong"
        color={valueColor}
        align="right"

        style={styles.value}
      >
        {value}
      </AppText>
      {isChoice ? (
        <ChevronsUpDownIcon size={17} color={colors.link} />
      ) : (
        <ChevronRightIcon size={18} color={colors.textSecondary} />
      )}
    </RowFrame>
  );
}

export function ControlRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.frame, styles.controlFrame]}>
      <AppText color={colors.textSecondary} style={styles.value}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: metrics.gap,
    minHeight: 46,
    paddingHorizontal: metrics.cardPadding,
    paddingVertical: 11,
  },
  controlFrame: { paddingVertical: 1 },
  label: { maxWidth: '50%' },
  value: { flex: 1, marginRight: -4 },
});
