import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { colors } from '../../theme/colors';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={8} style={styles.heading}>
      <AppText variant="title" align="center" role="heading" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 10, paddingHorizontal: 8 },
});
