import { Platform, type TextStyle } from 'react-native';

/** The most that the system's text size setting grows text by. */
export const MOST_GROWTH = 2;

const USUAL_BROWSER_SIZE = 16;

/** A phone grows text by itself. A browser's font size setting leaves pixel sizes alone, so the app applies it. */
export const BROWSER_GROWTH =
  Platform.OS === 'web'
    ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_SIZE)
    : 1;

/** Sizes that follow the system's setting. `most` is the text's `maxFontSizeMultiplier`. */
export function textSize(size: number, lineHeight?: number, most = MOST_GROWTH): TextStyle {
  const growth = Math.min(BROWSER_GROWTH, most);
  return { fontSize: size * growth, ...(lineHeight && { lineHeight: lineHeight * growth }) };
}
