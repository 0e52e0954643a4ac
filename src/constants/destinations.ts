import type { MessageKey } from '@/lib/text/problem';

import type { IconName } from './icons';

interface Page {
  href: string;
  title: MessageKey;
  icon: IconName;
  routeName?: string;
}

/** The four tabs, which head the sidebar in a wide window. */
export const SECTIONS = [
  { href: '/', routeName: 'index', title: 'common.pages.dashboard', icon: 'grid' },
  { href: '/trackers', routeName: 'trackers', title: 'common.pages.trackers', icon: 'list' },
  { href: '/checkins', routeName: 'checkins', title: 'common.pages.checkins', icon: 'checkbox' },
  { href: '/charts', routeName: 'charts', title: 'common.pages.charts', icon: 'stats-chart' },
] as const satisfies Page[];

/** The pages listed under the menu button and at the bottom of the sidebar. */
export const MENU_DESTINATIONS = [
  { href: '/library', title: 'common.pages.library', icon: 'library-outline' },
  { href: '/sources', title: 'common.pages.sources', icon: 'link-outline' },
  { href: '/automations', title: 'common.pages.automations', icon: 'flash-outline' },
  { href: '/deleted', title: 'common.pages.deleted', icon: 'trash-outline' },
  { href: '/settings/general', title: 'common.pages.settings', icon: 'settings-outline' },
] as const satisfies Page[];

export type Destination = (typeof SECTIONS | typeof MENU_DESTINATIONS)[number];

export const SETTINGS_TABS = [
  { name: 'general', icon: 'options-outline' },
  { name: 'theme', icon: 'color-palette-outline' },
  { name: 'units', icon: 'scale-outline' },
  { name: 'sync', icon: 'cloud-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'data', icon: 'swap-vertical-outline' },
  { name: 'weather', icon: 'partly-sunny-outline' },
  { name: 'widgets', icon: 'apps-outline' },
  { name: 'links', icon: 'mic-outline' },
  { name: 'purchases', icon: 'bag-handle-outline' },
  { name: 'language', icon: 'language-outline' },
] as const satisfies { name: string; icon: IconName }[];

export type SettingsTab = (typeof SETTINGS_TABS)[number]['name'];
