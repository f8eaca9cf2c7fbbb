import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { metrics } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: number;
  /** The gap between wrapped lines of a row. Defaults to `gap`. */
  rowGap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 0,
  rowGap = gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    columnGap: gap,
    rowGap,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  gap = metrics.gap,
  align = 'center',
  style,
  ...props
}: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
