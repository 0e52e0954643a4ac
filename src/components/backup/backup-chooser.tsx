import type { ReactNode } from 'react';

import { Banner, Button, ListCard, Skeleton, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/context/app';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import { closeRestoring, offerRestore, pickBackupFile } from '@/operations/restoring';
import { DAYS_OF_BACKUPS_KEPT } from '@/transfer/backup/daily';
import { SAFETY_BACKUPS_KEPT } from '@/transfer/backup/safety';

import { useBackupTime } from './use-backup-time';
import { useKeptBackups, type KeptKind } from './use-kept-backups';

// A safety backup replaces everything, since undoing a restore must remove what the restore added.
const KINDS = {
  safety: { icon: 'arrow-undo', kept: SAFETY_BACKUPS_KEPT, mode: 'replace' },
  daily: { icon: 'calendar', kept: DAYS_OF_BACKUPS_KEPT, mode: 'keep' },
} as const;

function KeptList({ kind }: { kind: KeptKind }): ReactNode {
  const t = useT();
  const app = useApp();
  const timeOf = useBackupTime();
  const backups = useKeptBackups(kind);
  const { icon, kept, mode } = KINDS[kind];
  if (backups === 'unreadable') return <Banner tone="warning" text={t(`backup.${kind}.unreadable`)} />;
  if (!backups) return kind === 'daily' && <Skeleton />;
  if (backups.length === 0) return null;
  return (
    <Section title={t(`backup.${kind}.title`)} note={t(`backup.${kind}.note`, { kept })}>
      <ListCard>
        {backups.map(({ name, createdAt, open }) => (
          <ListRow
            key={name}
            icon={icon}
            title={timeOf(createdAt)}
            onPress={() => void offerRestore(app, open, mode)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function BackupChooser(): ReactNode {
  const t = useT();
  const app = useApp();
  const hasFolder = useSync(({ folderName }) => folderName !== null);
  return (
    <Sheet title={t('backup.restore')} onClose={closeRestoring}>
      <Text tone="supporting">{t('backup.chooseText')}</Text>
      <Button
        kind="main"
        icon="folder-open-outline"
        label={t('backup.chooseFile')}
        dataSet={{ autofocus: true }}
        onPress={() => void pickBackupFile(app)}
      />
      <KeptList kind="safety" />
      {hasFolder && <KeptList kind="daily" />}
    </Sheet>
  );
}
