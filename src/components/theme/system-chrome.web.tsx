import { useLayoutEffect, type ReactNode } from 'react';

import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks/use-theme';

import './page.css';

export function SystemChrome(): ReactNode {
  const theme = useTheme();
  const { language } = useLocale();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', theme.dark ? 'dark' : 'light');
    style.setProperty('background', theme.page);
    style.setProperty('--focus', theme.tint.graphic);
    style.setProperty('--scrollbar', theme.strongLine);
  }, [theme]);

  useLayoutEffect(() => {
    if (language) document.documentElement.lang = language;
  }, [language]);

  return <meta name="theme-color" content={theme.card} />;
}
