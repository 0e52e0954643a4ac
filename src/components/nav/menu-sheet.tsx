import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { MENU_DESTINATIONS } from '@/constants/destinations';
import { useLayout } from '@/context/layout';
import { setPreference, SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCatalog, useT } from '@/hooks';
import { useHasPast } from '@/hooks/use-has-past';
import { goBack, goToPage } from '@/operations/navigation';

import { useCloseThen } from './use-close-then';

export function MenuSheet(): ReactNode {
  const t = useT();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { wide } = useLayout();
  const hasWeek = useHasPast(useCatalog().trackers);
  const closeThen = useCloseThen();
  // Beside a sidebar, pages replace each other. On a phone they lie over the tabs.
  const open = (href: Href): void => (wide ? closeThen(() => goToPage(href)) : router.replace(href));
  return (
    <Sheet isRoute title={t('common.menu')} onClose={() => goBack()}>
      <Column>
        {hasWeek && <ListRow icon="ribbon-outline" title={t('recap.title')} onPress={() => open('/review')} />}
        {MENU_DESTINATIONS.map(({ href, title, icon }) => (
          <ListRow key={href} icon={icon} title={t(title)} onPress={() => open(href)} />
        ))}
        <SwitchRow
          icon="eye-outline"
          label={t('common.pages.showHidden')}
          value={showHidden}
          onChange={(show) => setPreference(SHOW_HIDDEN, show)}
        />
      </Column>
    </Sheet>
  );
}
