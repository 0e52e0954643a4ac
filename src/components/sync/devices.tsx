import { useState, type ReactNode } from 'react';

import { Card, EmptyState, ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useApp } from '@/context/app';
import { setPreference, usePreference } from '@/context/preferences';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import { cleanName, nameProblem } from '@/lib/text/names';
import { DEVICE_NAME, deviceName, syncNow } from '@/operations/sync';
import type { OtherDevice } from '@/sync/status';

import { ClockWarnings } from './clock-warnings';
import { useAgo } from './use-ago';

export function ThisDevice(): ReactNode {
  const t = useT();
  const app = useApp();
  const saved = usePreference(DEVICE_NAME) ?? deviceName(app);
  const [draft, setDraft] = useState<string>();
  const name = draft ?? saved;
  const problem = nameProblem(name, []);

  const rename = (typed: string): void => {
    setDraft(typed);
    if (!nameProblem(typed, [])) setPreference(DEVICE_NAME, cleanName(typed));
  };

  return (
    <Section title={t('sync.device.title')}>
      <Card>
        <TextField
          label={t('sync.device.name')}
          hint={t('sync.device.hint')}
          error={problem}
          value={name}
          onChangeText={rename}
          onBlur={() => void syncNow(app)}
          enterKeyHint="done"
        />
      </Card>
    </Section>
  );
}

export function DeviceRow({ device: { name, platform, changedAt } }: { device: OtherDevice }): ReactNode {
  const t = useT();
  const ago = useAgo();
  return (
    <ListRow
      icon={platform === 'web' ? 'desktop' : 'phone-portrait'}
      title={name}
      detail={t('sync.device.lastChange', { when: ago(changedAt) })}
    />
  );
}

export function OtherDevices(): ReactNode {
  const t = useT();
  const { devices, checkedAt } = useSync();
  if (devices.length === 0 && checkedAt === null) return null;
  return (
    <Section title={t('sync.device.others')}>
      <ClockWarnings />
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        {devices.length === 0 && (
          <EmptyState
            compact
            icon="phone-portrait-outline"
            title={t('sync.device.noneTitle')}
            text={t('sync.device.noneText')}
          />
        )}
      </ListCard>
    </Section>
  );
}
