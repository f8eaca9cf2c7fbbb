import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { background: colors.action, border: colors.action, text: colors.text },
  secondary: { background: colors.raised, border: colors.border, text: colors.text },
  gold: { background: colors.gold, border: colors.gold, text: colors.onGold },
  danger: {
    background: applyOpacity(colors.danger, 0.12),
    border: applyOpacity(colors.danger, 0.4),
    text: colors.danger,
  },
};

export type ButtonVariant = keyof typeof PALETTES;

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends Omit<LinkButtonProps, 'accessibilityLabel'> {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { background, border, text } = PALETTES[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.content,
        styles.button,
        { backgroundColor: background, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        Icon && <Icon size={19} color={text} />
      )}
      <AppText variant="heading" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function LinkButton({
  label,
  onPress,
  icon: Icon,
  accessibilityLabel,
  style,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={[styles.content, style]}>
      {Icon && <Icon size={16} color={colors.link} />}
      <AppText
        variant="strong"
        color={colors.link}
        align="center"
        style={[styles.label, styles.linkLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.content, isDisabled && styles.disabled]}
    >
      <Icon size={22} color={isDisabled ? colors.textDisabled : colors.link} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: {
    minHeight: metrics.buttonHeight,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: metrics.controlRadius,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  linkLabel: { fontSize: 14 },
  disabled: { opacity: 0.45 },
});
