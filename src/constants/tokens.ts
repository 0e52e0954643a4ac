export const ON_FILL = '#ffffff';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { xs: 6, sm: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const WIDTHS = { cramped: 280, narrow: 340, roomy: 480, column: 640, sidebar: 900, split: 1100 } as const;

/** Until the user drags its edge. */
export const SIDEBAR_WIDTH = 236;

/** The minimum size of a touch target, in points. */
export const TOUCH_TARGET = 44;
export const FLOATING_BUTTON = 58;

export const SHADOW = {
  low: '0 2px 6px rgba(15, 23, 42, 0.06)',
  middle: '0 6px 14px rgba(15, 23, 42, 0.08)',
  high: '0 10px 24px rgba(15, 23, 42, 0.16)',
} as const;

export const DURATION = { press: 120, quick: 180, slide: 260, arrive: 380 } as const;
