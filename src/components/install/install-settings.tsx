import type { ReactNode } from 'react';

import { Button, ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { NAMED_COLORS } from '@/constants/colors';
import { useT } from '@/hooks';
import type { Installation } from '@/platform/installation/types';

import { useInstallationState } from './use-installation';

export function InstallSettings({ installation }: { installation: Installation }): ReactNode {
  const t = useT();
  const { installed, canInstall, storageKept } = useInstallationState(installation);
  const storage = storageKept ? 'kept' : 'notKept';
  return (
    <Section title={t('install.settings.title')}>
      <ListCard>
        <ListRow
          icon="desktop"
          title={t(installed ? 'install.settings.installed' : 'install.settings.inBrowser')}
          detail={canInstall ? t('install.settings.inBrowserText') : undefined}
          stacks
          trailing={
            canInstall && (
              <Button
                size="small"
                label={t('install.offer.accept')}
                spokenLabel={t('install.command')}
                onPress={installation.install}
              />
            )
          }
        />
        <ListRow
          icon={storageKept ? 'shield-checkmark' : 'shield-half'}
          color={storageKept ? NAMED_COLORS.green : NAMED_COLORS.orange}
          title={t(`install.settings.${storage}`)}
          detail={t(`install.settings.${storage}Text`, installed ? { context: 'installed' } : undefined)}
        />
      </ListCard>
    </Section>
  );
}
