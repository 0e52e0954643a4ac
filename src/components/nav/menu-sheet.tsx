import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { MENU_DESTINATIONS } from '@/constants/destinations';
import { setPreference, SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useT } from '@/hooks';
import { goBack } from '@/operations/navigation';

export function MenuSheet(): ReactNode {
  const t = useT();
  const showHidden = usePreference(SHOW_HIDDEN);
  return (
    <Sheet isRoute title={t('common.menu')} onClose={() => goBack()}>
      <Column>
        <ListRow icon="ribbon-outline" title={t('recap.title')} onPress={() => router.replace('/review')} />
        {MENU_DESTINATIONS.map(({ href, title, icon }) => (
          <ListRow key={href} icon={icon} title={t(title)} onPress={() => router.replace(href)} />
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
