import type { ReactNode } from 'react';

import { ProgressSheet } from '@/components/ui/progress-sheet';
import { useRestoreStage } from '@/context/backups';
import { useLongWork } from '@/context/long-work';
import { useT } from '@/hooks';

import { BackupChooser } from './backup-chooser';
import { RestoreFailure } from './restore-failure';
import { RestoreOffer } from './restore-offer';

export function BackupHost(): ReactNode {
  const t = useT();
  const work = useLongWork(({ foreground }) => foreground);
  const { stage } = useRestoreStage();

  if (work)
    return (
      work.shown && (
        <ProgressSheet title={t(work.title)} phase={t(work.phase)} share={work.share} onCancel={work.cancel} />
      )
    );
  if (stage?.name === 'offered') return <RestoreOffer offer={stage.offer} />;
  if (stage?.name === 'failed') return <RestoreFailure cause={stage.cause} untouched={stage.untouched} />;
  return stage && <BackupChooser />;
}
