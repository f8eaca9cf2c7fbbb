export const metrics = {
  gutter: 16,
  gap: 12,
  cardRadius: 14,
  cardPadding: 14,
  controlRadius: 12,
  pillRadius: 999,
  buttonHeight: 50,
  touchTarget: 44,
  columnMaxWidth: 680,
  wideMaxWidth: 1080,
  /** The window width from which screens use their tablet layout. */
  wideBreakpoint: 760,
  maxFontScale: 2,
} as const;
