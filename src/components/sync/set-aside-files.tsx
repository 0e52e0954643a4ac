import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { NAMED_COLORS } from '@/constants/colors';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import { MAX_FILE_MEGABYTES } from '@/sync/limits';

const FILES_SHOWN = 20;

export function SetAsideFiles(): ReactNode {
  const t = useT();
  const files = useSync((state) => state.setAside);
  if (files.length === 0) return null;
  return (
    <Section title={t('sync.setAside.title')} note={t('sync.setAside.note')}>
      <ListCard>
        {files.slice(0, FILES_SHOWN).map(({ name, reason }) => (
          <ListRow
            key={name}
            icon={reason === 'stray' ? 'document' : 'warning'}
            color={reason === 'stray' ? NAMED_COLORS.gray : NAMED_COLORS.orange}
            title={name}
            detail={t(`sync.setAside.${reason}`, { limit: MAX_FILE_MEGABYTES })}
          />
        ))}
        {files.length > FILES_SHOWN && (
          <ListRow title={t('sync.setAside.more', { count: files.length - FILES_SHOWN })} />
        )}
      </ListCard>
    </Section>
  );
}
