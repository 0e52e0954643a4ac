import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Switch } from '@/components/ui/switch';
import { useT } from '@/hooks';
import { firstFew } from '@/lib/text/letters';
import type { Answers } from '@/transfer/import/questions';
import type { CheckinTarget } from '@/transfer/import/trackers/checkins';

const MOST_NAMED = 6;

interface CheckinListProps {
  checkins: readonly CheckinTarget[];
  given: Answers | undefined;
  onAnswer(answers: Answers): void;
}

export function CheckinList({ checkins, given, onAnswer }: CheckinListProps): ReactNode {
  const t = useT();
  if (checkins.length === 0) return null;
  return (
    <Section title={t('importing.checkins.title')} note={t('importing.checkins.hint')}>
      <ListCard>
        {checkins.map(({ id, name, included, existing, targets }) => {
          const title = t(`importing.checkins.${existing ? 'existing' : 'new'}`, { name });
          return (
            <ListRow
              key={id}
              title={title}
              detail={firstFew(
                targets.map(({ tracker }) => tracker.name),
                MOST_NAMED,
              )}
              trailing={
                <Switch
                  label={title}
                  value={given?.[id] ? given[id] === 'on' : included}
                  onChange={(on) => onAnswer({ [id]: on ? 'on' : 'off' })}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
