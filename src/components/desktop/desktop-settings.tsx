import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SINGLE_KEYS } from '@/commands/key-preferences';
import { runCommand } from '@/commands/run';
import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { useLayout } from '@/context/layout';
import { setPreference, usePreference } from '@/context/preferences';
import { useT } from '@/hooks';

export function SingleKeysSwitch(): ReactNode {
  const t = useT();
  const on = usePreference(SINGLE_KEYS);
  return (
    <SwitchRow
      label={t('desktop.settings.singleKeys')}
      detail={t('desktop.settings.singleKeysHint')}
      value={on}
      onChange={(value) => setPreference(SINGLE_KEYS, value)}
    />
  );
}

export function DesktopSettings(): ReactNode {
  const t = useT();
  const { wide, touch } = useLayout();
  if (Platform.OS !== 'web' || (touch && !wide)) return null;
  return (
    <Section title={t('desktop.settings.title')}>
      <ListCard>
        <SingleKeysSwitch />
        <ListRow title={t('desktop.shortcuts.title')} onPress={() => runCommand('help.shortcuts')} />
      </ListCard>
    </Section>
  );
}
