import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '../theme/metrics';

/** Returns the side padding that centres a column of at most `maxWidth`, clear of any notch. */
export function useColumnPadding(maxWidth: number = metrics.columnMaxWidth): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.max(metrics.gutter + Math.max(insets.left, insets.right), (width - maxWidth) / 2);
}
