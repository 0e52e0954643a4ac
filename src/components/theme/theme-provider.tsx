import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_TINT } from '@/constants/tokens';
import { ThemeContext } from '@/context/theme';
import { buildTheme } from '@/lib/theme/palette';

import { SystemChrome } from './system-chrome';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(DEFAULT_TINT, dark), [dark]);
  return (
    <ThemeContext value={theme}>
      <SystemChrome />
      {children}
    </ThemeContext>
  );
}
