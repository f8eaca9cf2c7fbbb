export const colors = {
  background: '#050816',
  card: '#0B1020',
  raised: '#111827',
  sheet: '#0F1526',
  border: '#1F2937',
  text: '#F9FAFB',
  textSecondary: '#9CA3AF',
  textDisabled: '#6B7280',
  link: '#93C5FD',
  action: '#2563EB',
  gold: '#F5C451',
  goldLight: '#FFE7A3',
  goldDark: '#D4941C',
  onGold: '#1A1405',
  flag: '#F59E0B',
  danger: '#F97373',
  success: '#22C55E',
  chartBar: '#2C3A60',
  summaryGlow: '#6078F0',
} as const;

export const MONOGRAM_COLORS = [
  '#A78BFA',
  '#38BDF8',
  '#34D399',
  '#F472B6',
  '#FB923C',
  '#60A5FA',
  '#F87171',
  '#2DD4BF',
] as const;

/** Appends `opacity` (0 to 1) to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
