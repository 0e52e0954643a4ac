import type { ReactNode } from 'react';

import { useT } from '@/hooks';

import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';

interface ProgressSheetProps {
  title: string;
  /** What is being done now. */
  phase: string;
  /** From 0 to 1. */
  share: number;
  /** Left out once the work can no longer be stopped. Closing the sheet cancels too. */
  onCancel?(): void;
}

export function ProgressSheet({ title, phase, share, onCancel }: ProgressSheetProps): ReactNode {
  const t = useT();
  return (
    <Sheet title={title} width={420} onClose={() => onCancel?.()}>
      <Column gap="sm">
        <ProgressBar label={title} share={share} />
        <Text variant="small" tone="supporting" aria-live="polite">
          {phase}
        </Text>
      </Column>
      <Button kind="outlined" label={t('common.cancel')} disabled={!onCancel} onPress={onCancel} />
    </Sheet>
  );
}
