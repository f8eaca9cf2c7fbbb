import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { typography, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'fine', 'overline'];

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={metrics.maxFontScale}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
