import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useApp } from '@/context/app';
import { useBackupStatus } from '@/context/backups';
import { useSync } from '@/context/sync';
import { useT, useTheme } from '@/hooks';
import { isFuture } from '@/lib/time/future';
import { backUpEncrypted } from '@/operations/backup-keys';
import { backUp } from '@/operations/backups';
import { chooseBackup } from '@/operations/restoring';

import { useBackupTime } from './use-backup-time';
import { useKeptBackups } from './use-kept-backups';

function DailyStatus({ folder }: { folder: string }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { clock } = useApp().services;
  const timeOf = useBackupTime();
  const backups = useKeptBackups('daily');
  const { dailyFailed } = useBackupStatus();
  const title = t('backup.daily.title');
  if (dailyFailed || backups === 'unreadable')
    return <ListRow icon="warning" color={theme.warning.graphic} title={title} detail={t('backup.daily.failed')} />;
  const latest = backups?.find(({ createdAt }) => !isFuture(createdAt, clock));
  const when = latest
    ? t('backup.daily.latest', { when: timeOf(latest.createdAt) })
    : backups && t('backup.daily.none');
  const detail = [t('backup.daily.on', { folder }), when].filter(Boolean).join(' · ');
  return <ListRow icon="shield-checkmark" color={theme.good.graphic} title={title} detail={detail} />;
}

export function BackupSection(): ReactNode {
  const t = useT();
  const app = useApp();
  const folderName = useSync((state) => state.folderName);
  return (
    <Section title={t('backup.title')} note={t('backup.privacy')}>
      <ListCard>
        <ListRow
          icon="archive"
          title={t('backup.make')}
          detail={t('backup.makeDetail')}
          onPress={() => void backUp(app)}
        />
        <ListRow
          icon="lock-closed"
          title={t('encryption.backup.title')}
          detail={t('encryption.backup.detail')}
          onPress={() => void backUpEncrypted(app)}
        />
        <ListRow icon="time" title={t('backup.restore')} detail={t('backup.restoreDetail')} onPress={chooseBackup} />
        {folderName !== null && <DailyStatus folder={folderName} />}
        {folderName === null && app.services.syncFolders.supported && (
          <ListRow
            icon="shield"
            title={t('backup.daily.title')}
            detail={t('backup.daily.off')}
            onPress={() => router.setParams({ tab: 'sync' })}
          />
        )}
      </ListCard>
    </Section>
  );
}
