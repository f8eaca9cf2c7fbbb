import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, MONOGRAM_COLORS } from '../theme/colors';
import { AppText } from './AppText';
import type { LucideIcon } from './icons';

const DEFAULT_TILE_SIZE = 40;

export function IconTile({
  icon: Icon,
  color,
  size = DEFAULT_TILE_SIZE,
}: {
  icon: LucideIcon;
  color: string;
  size?: number;
}): ReactElement {
  return (
    <Tile color={color} size={size}>
      <Icon size={size / 2} color={color} />
    </Tile>
  );
}

interface MonogramProps {
  name: string;
  size?: number;
  /** Defaults to a colour derived from `name`. */
  color?: string;
}

export function Monogram({
  name,
  size = DEFAULT_TILE_SIZE,
  color = getMonogramColor(name),
}: MonogramProps): ReactElement {
  const initial = /[A-Za-zÀ-ÿ0-9]/.exec(name)?.[0].toUpperCase() ?? '?';
  return (
    <Tile color={color} size={size}>
      <AppText
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
    </Tile>
  );
}

function Tile({
  color,
  size,
  children,
}: {
  color: string;
  size: number;
  children: ReactNode;
}): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {children}
    </View>
  );
}

function getMonogramColor(name: string): string {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_COLORS[codeSum % MONOGRAM_COLORS.length] ?? MONOGRAM_COLORS[0];
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
