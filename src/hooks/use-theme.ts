import { use } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeContext } from '@/context/theme';
import type { Theme } from '@/lib/theme/palette';

export const useTheme = (): Theme => use(ThemeContext)!;

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
