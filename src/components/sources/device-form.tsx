import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';

import { AggregationField } from '@/components/editor/aggregation-field';
import { Fact } from '@/components/ui/fact';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { SegmentedField } from '@/components/ui/segmented-field';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/context/app';
import { asProblem } from '@/context/notices';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { accessTo } from '@/lib/purchases';
import type { DeviceConfig } from '@/lib/records/sources';
import { sourceProblems, type SourceDraft } from '@/lib/sources/draft';
import { SOURCE_MEASURES, usualUnitId } from '@/lib/sources/measures';
import { capitalised } from '@/lib/text/letters';
import { freeNameAmong } from '@/lib/text/names';
import { Problem, type Message } from '@/lib/text/problem';
import { describeUnit } from '@/lib/units/describe';
import { askForAccess, originKey } from '@/operations/source-access';

import { FreeTryNote, SourceIntro } from './form-parts';
import { ListChoice } from './list-choice';
import { useSourceSave } from './use-source-save';

export function DeviceForm({ config, saved }: { config: DeviceConfig; saved?: Tracker }): ReactNode {
  const format = useFormatContext();
  const services = useServices();
  const { t, catalog, locale } = format;
  const { measure } = config;
  const { aggregation, unitIds } = SOURCE_MEASURES[measure];
  const title = t(`sources.measures.${measure}.name`);

  const [untouched] = useState<SourceDraft & { config: DeviceConfig }>({
    config,
    name: saved?.name ?? freeNameAmong(title, catalog.trackers),
    aggregation: saved?.aggregation ?? aggregation,
    unitId: saved ? saved.unitId : usualUnitId(measure, locale.region),
  });
  const [draft, setDraft] = useState(untouched);
  const [refusal, setRefusal] = useState<Message>();
  const saving = useSourceSave(saved, !dequal(draft, untouched));

  const set = (change: Partial<typeof draft>): void => {
    saving.clear();
    setDraft({ ...draft, ...change });
  };
  const withAccess = <Result,>(work: () => Result | Promise<Result>): Promise<Result | undefined> => {
    setRefusal(undefined);
    return askForAccess(services, measure)
      .then((allowed) => (allowed ? work() : Promise.reject(new Problem('sources.problem.refused'))))
      .catch((error: unknown) => void setRefusal(asProblem(error)));
  };
  const submit = (): void => {
    // Don't prompt for permission if the save is going to be refused anyway.
    const willBeRefused =
      accessTo(catalog, 'connected') === 'locked' || Object.values(sourceProblems(catalog, draft)).some(Boolean);
    if (saved || willBeRefused) saving.save(draft);
    else void withAccess(() => saving.save(draft));
  };
  const lists = services.deviceSources[measure]?.lists;

  return (
    <FormScreen
      title={saved ? t('sources.form.settings') : title}
      subtitle={t('sources.form.from', { origin: t(originKey(services, measure)) })}
      back="/sources"
      width={540}
      saveLabel={saved ? undefined : t('sources.form.connect')}
      onSave={submit}
      failure={refusal ?? saving.failure}
    >
      <FormGroup>
        <SourceIntro measure={measure}>
          <Fact icon="time-outline" text={t('sources.form.history')} />
          <Fact icon="lock-closed-outline" text={t('sources.form.local')} />
        </SourceIntro>
      </FormGroup>
      <FormGroup>
        <TextField
          label={t('sources.form.name')}
          value={draft.name}
          error={saving.errors.name}
          onChangeText={(name) => set({ name })}
          onSubmitEditing={submit}
        />
        {unitIds.length > 1 && (
          <SegmentedField<string | null>
            label={t('sources.form.shownIn')}
            choices={unitIds.map((unitId) => ({
              value: unitId,
              label: capitalised(describeUnit(format, { unitId })?.name ?? unitId),
            }))}
            value={draft.unitId}
            onChange={(unitId) => set({ unitId })}
          />
        )}
        {lists && (
          <ListChoice
            label={t(measure === 'reminders' ? 'sources.form.reminders' : 'sources.form.calendar')}
            load={() => withAccess(lists)}
            skippedIds={draft.config.skippedListIds}
            onChange={(skippedListIds) => set({ config: { measure, skippedListIds } })}
          />
        )}
        <AggregationField value={draft.aggregation} onChange={(chosen) => set({ aggregation: chosen })} />
      </FormGroup>
      <FreeTryNote />
    </FormScreen>
  );
}
