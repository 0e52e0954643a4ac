import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LockSection } from '@/components/lock/lock-section';
import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { useApp } from '@/context/app';
import { HIDE_VALUES_OUTSIDE } from '@/context/lock';
import { setPreference, usePreference } from '@/context/preferences';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';

export function PrivacySettings(): ReactNode {
  const t = useT();
  const { supported } = useApp().services.syncFolders;
  const hidesValues = usePreference(HIDE_VALUES_OUTSIDE);
  const encryption = useSync(({ folderName, encrypted }) =>
    folderName === null ? 'noFolder' : encrypted ? 'on' : 'off',
  );
  return (
    <>
      <LockSection />
      <Section title={t('lock.outside.title')} note={t('lock.outside.note')}>
        <ListCard>
          <SwitchRow
            icon="eye-off"
            label={t('lock.outside.label')}
            detail={t('lock.outside.detail')}
            value={hidesValues}
            onChange={(hide) => setPreference(HIDE_VALUES_OUTSIDE, hide)}
          />
        </ListCard>
      </Section>
      <Section title={t('lock.more.title')}>
        <ListCard>
          {supported && (
            <ListRow
              icon="cloud"
              title={t('lock.more.encryption')}
              detail={t(`lock.more.${encryption}`)}
              onPress={() => router.setParams({ tab: 'sync' })}
            />
          )}
          <ListRow icon="document-text" title={t('privacyPolicy.title')} onPress={() => router.push('/privacy')} />
        </ListCard>
      </Section>
    </>
  );
}
