import { getLinkingURL } from 'expo-linking';
import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { forgetLeftScreens } from '@/commands/screen-parts';
import { useApp } from '@/context/app';
import { noteShown, useCurrentPage } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { readPreference, setPreference, type Preference } from '@/context/preferences';
import { noteVisit } from '@/operations/page-trail';

const LAST_PAGE: Preference<string> = { name: 'lastPlace', initial: '/' };
const NOT_PAGES = ['(sheets)', '(forms)'];
const WINDOW_USED = 'notchbook.windowUsed';

export function PageKeeper(): ReactNode {
  const app = useApp();
  const path = usePathname();
  const [group]: string[] = useSegments();
  const params = useGlobalSearchParams<{ id?: string }>();
  const { id } = params;

  useEffect(() => {
    if (!NOT_PAGES.includes(group)) noteVisit(app, { path, id, params });
  }, [app, path, group, id, params]);

  useEffect(() => {
    noteShown(path, group === '(tabs)');
    if (NOT_PAGES.includes(group)) return;
    forgetLeftScreens(app);
    useCurrentPage.setState({ path, id, coversTabs: group !== '(tabs)' });
    if (group !== '+not-found')
      setPreference(LAST_PAGE, id && !path.includes(id) ? `${path}?id=${encodeURIComponent(id)}` : path);
  }, [app, path, group, id]);

  useEffect(() => {
    if (Platform.OS === 'web') sessionStorage.setItem(WINDOW_USED, 'yes');
  }, []);

  return null;
}

function openedByLink(): boolean {
  if (Platform.OS !== 'web') return getLinkingURL() !== null;
  // If this window has shown the app before, treat "/" as a link to the Dashboard.
  return location.pathname + location.search !== '/' || sessionStorage.getItem(WINDOW_USED) !== null;
}

/** Where a wide window was left, unless a link says where to start. Phones start on the Dashboard. */
export function pageToResume(): string | undefined {
  if (useLayout.getState().wide && !openedByLink()) return readPreference(LAST_PAGE);
  // Pass the URL explicitly, or the router would restore the initial fragment, which may hold a link's secret.
  return Platform.OS === 'web' ? location.pathname + location.search : undefined;
}
