import { useLayoutEffect, type ReactNode } from 'react';

import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks';
import type { Look } from '@/lib/theme/looks';
import { neutralsOf } from '@/lib/theme/neutrals';

import './page.css';

const pagesOfBothModes = (look: Look): string =>
  `light-dark(${neutralsOf(look, false).page}, ${neutralsOf(look, true).page})`;

export function SystemChrome(): ReactNode {
  const theme = useTheme();
  const { language } = useLocale();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', theme.dark ? 'dark' : 'light');
    style.setProperty('background', theme.page);
    // public/last-backdrop.js paints this before the app has loaded.
    localStorage.setItem(
      'notchbook.backdrop',
      theme.look.mode === 'system' ? pagesOfBothModes(theme.look) : theme.page,
    );
    style.setProperty('--focus', theme.tint.graphic);
    style.setProperty('--hover', theme.hover);
    style.setProperty('--scrollbar', theme.strongLine);
  }, [theme]);

  useLayoutEffect(() => {
    if (language) document.documentElement.lang = language;
  }, [language]);

  return <meta name="theme-color" content={theme.card} />;
}
