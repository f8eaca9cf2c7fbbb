import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface TextFieldOptions extends Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'autoComplete'
> {
  label: string;
}

interface TextFieldProps
  extends TextFieldOptions, Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'> {
  ref?: Ref<TextInput>;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <Column gap={6}>
      <AppText variant="captionStrong" color={colors.textSecondary} aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={metrics.maxFontScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText variant="caption" color={colors.danger}>
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: metrics.buttonHeight,
    paddingHorizontal: metrics.cardPadding,
    borderRadius: metrics.controlRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
});
