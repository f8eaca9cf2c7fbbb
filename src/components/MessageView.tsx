import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { AppText } from './AppText';
import { Glow } from './Glow';
import type { LucideIcon } from './icons';
import { Column } from './Stack';
import { IconTile } from './Tile';

interface MessageViewProps {
  picture: ReactNode;
  title: string;
  message?: string;
  /** The actions. */
  children?: ReactNode;
}

/** A centred picture, title and next step: the empty, error and success states. */
export function MessageView({ picture, title, message, children }: MessageViewProps): ReactElement {
  return (
    <Column gap={8} style={styles.frame}>
      {picture}
      <AppText variant="headline" align="center" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && (
        <Column gap={6} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function GlowingIcon({ icon, color }: { icon: LucideIcon; color: string }): ReactElement {
  return (
    <Glow color={color} size={120}>
      <IconTile icon={icon} color={color} size={60} />
    </Glow>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingBottom: 4 },
  text: { maxWidth: 320, alignSelf: 'center' },
  actions: { marginTop: 12 },
});
