import { sum } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { mergeTrackers } from '@/actions/combine-trackers';
import { Banner, Button, EmptyState, FailureBanner } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { choiceOf } from '@/components/ui/picker';
import { RadioList } from '@/components/ui/radio-list';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { useSave } from '@/hooks/use-save';
import type { Tracker } from '@/lib/catalog';
import { describeTracker } from '@/lib/trackers/describe';
import { mergeCandidates, mergeCaution, mergeProblem, twinOf } from '@/lib/trackers/merging';
import { goBack } from '@/operations/navigation';
import { entryCountsQuery } from '@/queries/entry-lists';

const close = (): void => goBack('/trackers');

interface SurvivorChoiceProps {
  pair: [Tracker, Tracker];
  kept: Tracker;
  onChange(id: string): void;
}

function SurvivorChoice({ pair, kept, onChange }: SurvivorChoiceProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const counts = useLiveQuery(entryCountsQuery(pair)).data;
  const count = counts && sum(counts.values());
  const other = kept === pair[0] ? pair[1] : pair[0];
  const caution = counts?.get(other.id) ? mergeCaution(catalog, kept, other) : undefined;
  const choices = pair.map((tracker) => {
    const entries = counts ? [t('common.entries', { count: counts.get(tracker.id) ?? 0 })] : [];
    return {
      value: tracker.id,
      label: tracker.name,
      detail: [describeTracker(format, tracker), ...entries].join(' · '),
    };
  });
  return (
    <>
      <Field
        label={t('trackers.merge.keep')}
        hint={count === undefined ? undefined : t('trackers.merge.outcome', { count })}
      >
        <RadioList label={t('trackers.merge.keep')} choices={choices} value={kept.id} onChange={onChange} />
      </Field>
      {caution && <Banner tone="warning" text={t(caution.key, caution.params)} />}
    </>
  );
}

/** Merges tracker `a` with `b`, which can be chosen here. */
export function MergeSheet(): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const { a, b } = useLocalSearchParams<{ a?: string; b?: string }>();
  const { save, failure } = useSave();
  const [secondId, setSecondId] = useState(b);
  const [keptId, setKeptId] = useState(a);

  const find = (id = ''): Tracker | undefined => catalog.trackers.find(({ memberIds }) => memberIds.includes(id));
  const first = find(a);
  const candidates = first ? mergeCandidates(catalog, first) : [];
  const named = find(secondId) ?? (candidates.length === 1 ? candidates[0] : first && twinOf(catalog, first));
  const problem = first && named && mergeProblem(first, named);
  const second = problem ? undefined : named;
  const [kept, other] = second && second.id === keptId ? [second, first] : [first, second];

  const merge = (): void => {
    if (!kept || !other) return;
    save(
      {
        name: { key: 'trackers.operations.merge' },
        write: (tx) => mergeTrackers(tx, kept.id, other.id),
        notice: ({ name }) => t('trackers.notices.merged', { name }),
      },
      close,
    );
  };

  const canChoose = first && candidates.length > 0;
  return (
    <Sheet
      isRoute
      title={t('trackers.merge.title')}
      subtitle={t('trackers.merge.subtitle')}
      onClose={close}
      onSubmit={merge}
      footer={
        canChoose ? (
          <Button
            kind="main"
            size="large"
            icon="git-merge"
            label={t('trackers.merge.action')}
            disabled={!second}
            dataSet={{ autofocus: true }}
            onPress={merge}
          />
        ) : undefined
      }
    >
      {canChoose ? (
        <>
          <FailureBanner failure={failure ?? problem} />
          <SelectField
            focusFirst={!second}
            label={t('trackers.merge.partner', { name: first.name })}
            placeholder={t('trackers.merge.choose')}
            choices={candidates.map((tracker) => ({
              ...choiceOf(tracker),
              detail: describeTracker(format, tracker),
            }))}
            value={second?.id}
            onChange={setSecondId}
          />
          {second && kept && <SurvivorChoice pair={[first, second]} kept={kept} onChange={setKeptId} />}
        </>
      ) : (
        <EmptyState
          compact
          icon="git-merge-outline"
          title={t('trackers.merge.nothing')}
          text={t(first ? (problem?.key ?? 'trackers.merge.problem.kinds') : 'entries.problem.trackerGone')}
        />
      )}
    </Sheet>
  );
}
