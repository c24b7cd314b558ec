export const INSETS = { screen: 20, player: 22, bar: 14, card: 16, highlight: 10 } as const;

export const GAPS = { chip: 8, tile: 10, row: 12, grid: 14 } as const;

export const RADII = {
  badge: 7,
  artwork: 11,
  field: 16,
  cover: 18,
  card: 22,
  sheet: 28,
  capsule: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  cardRow: 52,
  rowArtwork: 48,
  mosaic: 54,
  playbackBar: 58,
  tabBar: 62,
} as const;

export const DISABLED_OPACITY = 0.45;

/** The limit on text scaling where a control cannot grow, such as the floating bars. */
export const COMPACT_FONT_SCALE = 1.3;

/** The limit on text scaling for titles and buttons, beyond which their words would break. */
export const LABEL_FONT_SCALE = 1.6;
