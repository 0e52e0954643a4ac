import { useState, type ReactNode } from 'react';

import { Banner, EmptyState, ListCard } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useT } from '@/hooks';
import { FREE_TRACKER_LIMIT } from '@/lib/purchases';
import { openPurchases } from '@/operations/refusals';
import type { Plan } from '@/transfer/import/outcome';
import type { Choices } from '@/transfer/import/plan';
import type { Target, TargetChoice } from '@/transfer/import/trackers/targets';

import { TargetRow } from './target-row';
import { TargetSheet } from './target-sheet';

interface TargetListProps {
  plan: Plan;
  choices: Choices['targets'];
  onChange(choices: Choices['targets']): void;
}

export function TargetList({ plan, choices, onChange }: TargetListProps): ReactNode {
  const t = useT();
  const [edited, setEdited] = useState<Target | null>(null);
  const outcomes = [...plan.outcomes];
  const refused = outcomes.filter(([, outcome]) => outcome.refused > 0).length;
  const change = ({ profile: { series } }: Target, more: TargetChoice): void =>
    onChange(new Map(choices).set(series.id, { ...choices?.get(series.id), ...more }));

  if (outcomes.length === 0) {
    return (
      <EmptyState compact icon="file-tray-outline" title={t('importing.nothingNew')} text={t('importing.noRows')} />
    );
  }
  return (
    <Section title={t('common.pages.trackers')}>
      {refused > 0 && (
        <Banner
          tone="warning"
          title={t('importing.limit.title', { count: refused })}
          text={t('importing.limit.text', { limit: FREE_TRACKER_LIMIT })}
          action={{ label: t('importing.limit.unlock'), onPress: () => openPurchases('unlimited') }}
        />
      )}
      <ListCard>
        {outcomes.map(([target, outcome]) => (
          <TargetRow
            key={target.profile.series.id}
            target={target}
            outcome={outcome}
            included={choices?.get(target.profile.series.id)?.included ?? target.included}
            onInclude={(included) => change(target, { included })}
            onEdit={() => setEdited(target)}
          />
        ))}
      </ListCard>
      {edited && (
        <TargetSheet
          target={edited}
          newNames={outcomes.flatMap(([{ isNew, profile, tracker }]) =>
            isNew && profile.series.id !== edited.profile.series.id ? tracker.name : [],
          )}
          onChange={(choice) => change(edited, choice)}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
