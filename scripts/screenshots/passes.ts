import { WIDTHS } from '@/constants/tokens';

export interface Pass {
  width: number;
  height: number;
  touch?: boolean;
  locale: string;
  scheme: 'light' | 'dark';
  /** The system's text size, which grows text and leaves boxes as they are. */
  textScale?: number;
  /** The browser's zoom, which grows everything. */
  zoom?: number;
  /** Starts the app afresh at every stop, which checks that each address works as a link. */
  restarts?: boolean;
}

const PHONE = { width: 390, height: 844, touch: true };
const TABLET_ON_ITS_SIDE = { width: 1180, height: 820, touch: true };
const DESKTOP = { width: 1440, height: 900 };

/** Each layout meets both languages and both modes. The tightest get Spanish, whose words are longer. */
export const PASSES: Record<string, Pass> = {
  phone: { ...PHONE, locale: 'en-US', scheme: 'light' },
  'phone-dark': { ...PHONE, locale: 'es-ES', scheme: 'dark' },
  'phone-small': { ...PHONE, width: 320, height: 568, locale: 'es-MX', scheme: 'light' },
  'phone-large-text': { ...PHONE, locale: 'en-US', scheme: 'dark', textScale: 1.35 },
  'phone-largest-text': { ...PHONE, locale: 'es-ES', scheme: 'light', textScale: 2 },
  tablet: { width: 820, height: 1180, touch: true, locale: 'en-GB', scheme: 'dark', restarts: true },
  'tablet-wide': { ...TABLET_ON_ITS_SIDE, locale: 'es-ES', scheme: 'light' },
  'tablet-large-text': { ...TABLET_ON_ITS_SIDE, locale: 'es-ES', scheme: 'dark', textScale: 1.25 },
  laptop: { width: 1280, height: 800, locale: 'en-US', scheme: 'light' },
  desktop: { ...DESKTOP, locale: 'en-US', scheme: 'light' },
  'desktop-dark': { ...DESKTOP, locale: 'es-ES', scheme: 'dark' },
  'desktop-small': { width: 900, height: 640, locale: 'es-ES', scheme: 'light', restarts: true },
  'desktop-huge': { width: 2560, height: 1440, locale: 'en-US', scheme: 'dark' },
  'desktop-large-text': { ...DESKTOP, locale: 'en-US', scheme: 'light', textScale: 1.5 },
  'desktop-zoomed': { ...DESKTOP, locale: 'en-US', scheme: 'dark', zoom: 2 },
};

export const hasSidebar = ({ width, zoom = 1, textScale = 1 }: Pass): boolean =>
  width / zoom / textScale >= WIDTHS.sidebar;
