/** The colours offered for a tracker or a colour entry, by the name a screen reader gives them. */
export const NAMED_COLORS = {
  sky: '#0284c7',
  violet: '#7c3aed',
  orange: '#ea580c',
  indigo: '#6366f1',
  pink: '#db2777',
  brown: '#b45309',
  green: '#16a34a',
  teal: '#0d9488',
  red: '#dc2626',
  yellow: '#eab308',
  blue: '#2563eb',
  gray: '#64748b',
} as const;

export type ColorName = keyof typeof NAMED_COLORS;
export const COLOR_NAMES = Object.keys(NAMED_COLORS) as ColorName[];
