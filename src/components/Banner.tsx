import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { applyOpacity, colors } from '../theme/colors';
import { AppText } from './AppText';
import { LinkButton } from './Button';
import { Card } from './Card';
import type { LucideIcon } from './icons';
import { Column, Row } from './Stack';

interface BannerProps {
  icon: LucideIcon;
  color: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  /** Screen readers announce the banner when it appears. */
  isAlert?: boolean;
}

export function Banner({
  icon: Icon,
  color,
  title,
  message,
  action,
  isAlert,
}: BannerProps): ReactElement {
  useAnnouncement(isAlert ? `${title}. ${message}` : undefined);
  return (
    <Card
      accentColor={color}

      style={{ backgroundColor: applyOpacity(color, 0.06) }}
    >
      <Column gap={4}>
        <Row gap={8}>
          <Icon size={17} color={color} />
          <AppText variant="strong" color={color} style={styles.title}>
            {title}
          </AppText>
          {action && <LinkButton {...action} style={styles.action} />}
        </Row>
        <AppText color={colors.text} style={styles.message}>
          {message}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -12, maxWidth: '45%' },
  message: { fontSize: 14, lineHeight: 20, pointerEvents: 'none' },
});
