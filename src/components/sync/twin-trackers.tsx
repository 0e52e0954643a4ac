import type { ReactNode } from 'react';

import { Button, ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useCatalog, useT } from '@/hooks';

import { openMerge, twinsIn } from './twins';

export function TwinTrackers(): ReactNode {
  const t = useT();
  const all = twinsIn(useCatalog());
  if (all.length === 0) return null;
  return (
    <Section title={t('sync.twins.title')} note={t('sync.twins.note')}>
      <ListCard>
        {all.map(([first, second]) => {
          const names = { first: first.name, second: second.name };
          return (
            <ListRow
              key={second.id}
              icon={first.icon}
              color={first.color}
              title={t('sync.twins.pair', names)}
              stacks
              trailing={
                <Button
                  size="small"
                  kind="outlined"
                  label={t('sync.twins.merge')}
                  spokenLabel={t('sync.twins.mergePair', names)}
                  onPress={() => openMerge([first, second])}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
