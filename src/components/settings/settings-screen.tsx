import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFound } from '@/components/nav/not-found';
import { PurchaseList } from '@/components/purchases/purchase-list';
import { SyncSettings } from '@/components/sync/sync-settings';
import { UnitSettings } from '@/components/units/unit-settings';
import type { SettingsTab } from '@/constants/destinations';

import { GeneralSettings } from './general-settings';
import { LanguageSettings } from './language-settings';
import { SettingsPage } from './settings-page';

const PANELS: Record<SettingsTab, ComponentType> = {
  general: GeneralSettings,
  units: UnitSettings,
  sync: SyncSettings,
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
