import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { WeatherSettings } from '@/components/auto-capture/weather-settings';
import { LinkSettings } from '@/components/incoming/link-settings';
import { NotFound } from '@/components/nav/not-found';
import { PrivacySettings } from '@/components/privacy/privacy-settings';
import { PurchaseList } from '@/components/purchases/purchase-list';
import { SyncSettings } from '@/components/sync/sync-settings';
import { ThemeSettings } from '@/components/theme/theme-settings';
import { UnitSettings } from '@/components/units/unit-settings';
import { WidgetGallery } from '@/components/widgets/widget-gallery';
import type { SettingsTab } from '@/constants/destinations';

import { DataSettings } from './data-settings';
import { GeneralSettings } from './general-settings';
import { LanguageSettings } from './language-settings';
import { SettingsPage } from './settings-page';

const PANELS: Record<SettingsTab, ComponentType> = {
  general: GeneralSettings,
  theme: ThemeSettings,
  units: UnitSettings,
  sync: SyncSettings,
  privacy: PrivacySettings,
  data: DataSettings,
  weather: WeatherSettings,
  widgets: WidgetGallery,
  links: LinkSettings,
  purchases: PurchaseList,
  language: LanguageSettings,
};

export function SettingsScreen(): ReactNode {
  const { tab } = useLocalSearchParams<{ tab: SettingsTab }>();
  if (!Object.hasOwn(PANELS, tab)) return <NotFound />;
  const Panel = PANELS[tab];
  return (
    <SettingsPage tab={tab}>
      <Panel />
    </SettingsPage>
  );
}
