import type { ReactNode } from 'react';

import { Button, Card, Divider, EmptyState, ListCard, type IconName } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { NAMED_COLORS } from '@/constants/colors';
import { useApp } from '@/context/app';
import { useT } from '@/hooks';
import type { MessageKey } from '@/lib/text/problem';
import { chooseFolder } from '@/operations/sync';
import type { Device } from '@/platform/device/types';

interface Provider {
  name: MessageKey;
  icon: IconName;
  color: string;
  guidance: Partial<Record<Device['platform'], MessageKey>>;
}

const PROVIDERS: Provider[] = [
  {
    name: 'sync.providers.icloud.name',
    icon: 'logo-apple',
    color: NAMED_COLORS.sky,
    guidance: { web: 'sync.providers.icloud.web', ios: 'sync.providers.icloud.ios' },
  },
  {
    name: 'sync.providers.own.name',
    icon: 'git-network',
    color: NAMED_COLORS.teal,
    guidance: { web: 'sync.providers.own.web', android: 'sync.providers.own.android', ios: 'sync.providers.own.ios' },
  },
  {
    name: 'sync.providers.google.name',
    icon: 'logo-google',
    color: NAMED_COLORS.orange,
    guidance: {
      web: 'sync.providers.google.web',
      android: 'sync.providers.google.android',
      ios: 'sync.providers.google.ios',
    },
  },
  {
    name: 'sync.providers.others.name',
    icon: 'logo-dropbox',
    color: NAMED_COLORS.indigo,
    guidance: {
      web: 'sync.providers.others.web',
      android: 'sync.providers.others.android',
      ios: 'sync.providers.others.ios',
    },
  },
];

/** Settings → Sync before there is a folder. */
export function SyncIntro(): ReactNode {
  const t = useT();
  const app = useApp();
  const { device, syncFolders } = app.services;
  const iCloud = device.platform === 'ios';

  if (!syncFolders.supported) {
    return (
      <Card>
        <EmptyState
          compact
          icon="cloud-offline-outline"
          title={t('sync.unsupported.title')}
          text={t('sync.unsupported.text')}
        />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <EmptyState
          compact
          icon="cloud-outline"
          title={t('sync.intro.title')}
          text={t(iCloud ? 'sync.intro.textICloud' : 'sync.intro.text')}
        >
          <Button
            kind="main"
            icon={iCloud ? 'cloud' : 'folder-open'}
            label={t(iCloud ? 'sync.useICloud' : 'sync.choose')}
            onPress={() => void chooseFolder(app, iCloud ? 'iCloud' : 'picker')}
          />
          {iCloud && (
            <Button
              icon="folder-open"
              label={t('sync.chooseInFiles')}
              onPress={() => void chooseFolder(app, 'picker')}
            />
          )}
        </EmptyState>
        <Divider />
        <Fact icon="git-merge-outline" text={t('sync.intro.merges')} />
        <Fact icon="lock-open-outline" text={t('sync.intro.privacy')} />
      </Card>
      <Section title={t('sync.providers.title')} note={t('sync.providers.pairs')}>
        <ListCard>
          {PROVIDERS.map(({ name, icon, color, guidance }) => {
            const advice = guidance[device.platform];
            return advice && <ListRow key={name} icon={icon} color={color} title={t(name)} detail={t(advice)} />;
          })}
        </ListCard>
      </Section>
    </>
  );
}
