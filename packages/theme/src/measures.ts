export const space = { xs: 4, s: 8, m: 12, l: 18, xl: 24, xxl: 32 } as const;

export const radius = { small: 10, card: 16, hero: 22, sheet: 30, pill: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  touch: 44,
  /** Buttons, fields and grouped rows. */
  control: 52,
  tabBar: 62,
} as const;

/** In milliseconds. */
export const duration = { quick: 120, normal: 220 } as const;
