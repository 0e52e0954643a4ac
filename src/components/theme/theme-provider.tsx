import { use, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AppContext, useServices } from '@/context/app';
import { ThemeContext } from '@/context/theme';
import { currentLook, DEFAULT_LOOK, iconOf, type Look } from '@/lib/theme/looks';
import { buildTheme } from '@/lib/theme/palette';

import { SystemChrome } from './system-chrome';

/** Draws its children in a look, which need not be the one in use. */
export function InLook({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  const system = useColorScheme();
  const dark = (look.mode === 'system' ? system : look.mode) === 'dark';
  const theme = useMemo(() => buildTheme(look, dark), [look, dark]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

const neverChanges = (): (() => void) => () => undefined;

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appIcon } = useServices();
  // There is no store on the error screen shown when the database won't open.
  const store = use(AppContext)?.store;
  const look = useSyncExternalStore(store?.subscribe ?? neverChanges, () =>
    store ? currentLook(store.catalog) : DEFAULT_LOOK,
  );
  const icon = store && iconOf(look);

  // Phones can't change the icon while the app is in the background. The next start tries again.
  useEffect(() => void (icon && appIcon.show(icon).catch(() => undefined)), [appIcon, icon]);

  return (
    <InLook look={look}>
      <SystemChrome />
      {children}
    </InLook>
  );
}
