import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  return (
    <Row
      justify="space-between"
      style={[styles.header, Boolean(accessory) && styles.accessoryHeader]}
    >
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 8, paddingHorizontal: 2 },
  // A 44 pt accessory brings its own vertical space.
  accessoryHeader: { minHeight: 44, paddingTop: 0, paddingBottom: 0, marginTop: -8 },
  title: { flexShrink: 1 },
});
