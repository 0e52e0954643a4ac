import type { ReactNode } from 'react';

import { Button, IconButton, Row } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { eraseIfSure, type Erasure } from '@/operations/erase';
import { perform, type Operation } from '@/operations/perform';

interface DeletedRowProps {
  look: { icon: string; color?: string };
  title: string;
  detail: string;
  restoring: Operation<unknown>;
  erasure: Erasure;
}

export function DeletedRow({ look, title, detail, restoring, erasure }: DeletedRowProps): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide } = useLayout();
  const buttons = (
    <Row gap="sm">
      <Button
        size="small"
        icon="arrow-undo-outline"
        iconOnly={!wide}
        label={t('trackers.deleted.restore')}
        spokenLabel={t('trackers.deleted.restoreNamed', { name: title })}
        onPress={() => void perform(app, restoring)}
      />
      <IconButton
        kind="danger"
        icon="trash-outline"
        label={t('trackers.deleted.eraseNamed', { name: title })}
        onPress={() => void eraseIfSure(app, erasure)}
      />
    </Row>
  );
  return <ListRow icon={look.icon} color={look.color} title={title} detail={detail} stacks trailing={buttons} />;
}
