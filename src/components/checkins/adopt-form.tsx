import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { adopt } from '@/actions/adopt';
import { addFirstCard } from '@/actions/cards';
import { Banner, ListCard, PAST_ICON, Text } from '@/components/ui';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useLayout } from '@/context/layout';
import { useFormatContext, useT } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { planAdoption, type Adoption, type Plan, type TrackerOverride } from '@/lib/checkins/adoption';
import { catalogOf } from '@/lib/checkins/definition';
import { trackersOf } from '@/lib/checkins/checkins';
import { FREE_TRACKER_LIMIT, freeTrackerSlots, type Locked } from '@/lib/purchases';
import { addCheckinOperation } from '@/operations/checkins';
import { showNewCheckin } from '@/operations/open-checkin';
import { openPurchases } from '@/operations/refusals';

import { FormPreview } from './form-preview';
import { PlannedRow } from './planned-row';

interface AdoptFormProps extends Pick<Adoption, 'definition' | 'templateId' | 'reuses'> {
  about: string;
  saveLabel: string;
  back: Href;
  /** A field that changes the unit of the definition's tracker of this id. */
  unitField?(trackerId: string): ReactNode;
}

/** Warns if the plan needs a purchase or would use up a free try. */
function PurchaseWarnings({ plan: { excess, gated } }: { plan: Plan }): ReactNode {
  const t = useT();
  const warning = (text: string, productId: Locked['productId']): ReactNode => (
    <Banner
      tone="warning"
      text={text}
      action={{ label: t('checkins.adopt.purchases'), onPress: () => openPurchases(productId) }}
    />
  );
  const spendsTry = gated.access === 'freeTry' && gated.count === 1;
  return (
    <>
      {excess > 0 && warning(t('checkins.adopt.over', { count: excess, limit: FREE_TRACKER_LIMIT }), 'unlimited')}
      {spendsTry && <Banner text={t('checkins.adopt.spendsTry')} />}
      {!spendsTry &&
        gated.count > 0 &&
        gated.access !== 'owned' &&
        warning(t(`checkins.adopt.calculated.${gated.access}`), 'calculated')}
    </>
  );
}

/** Shows what a template or a shared file would add, and lets the user change that before anything is written. */
export function AdoptForm({ about, saveLabel, back, unitField, ...source }: AdoptFormProps): ReactNode {
  const { definition } = source;
  const { t, catalog } = useFormatContext();
  const { wide } = useLayout();
  const { save, errors, failure, clear } = useSave();
  const [name, setName] = useState<string>();
  const [wishes, setWishes] = useState<ReadonlyMap<string, TrackerOverride>>(new Map());
  const allowLeaving = useLeaveGuard([{ name }, ...wishes.values()].some((wish) => wish.name !== undefined));

  const adoption = { ...source, name, wishes };
  const plan = planAdoption(catalog, adoption);
  const planned = catalogOf({
    units: definition.units,
    trackers: plan.rows.map((row) => ({ ...row.tracker, name: row.name || row.tracker.name })),
  });
  const kept = trackersOf(planned, definition.checkin).filter(({ id }) =>
    plan.rows.some((row) => row.tracker.id === id && row.fate !== 'leave'),
  );
  const room = freeTrackerSlots(catalog);
  const adds = plan.added === 0 ? t('checkins.adopt.addsNone') : t('checkins.adopt.adds', { count: plan.added });
  const tally = plan.added === 0 || room === Infinity ? adds : `${adds} · ${t('checkins.adopt.room', { count: room })}`;
  const preview = <FormPreview trackers={kept} units={planned.units} />;

  const submit = (): void =>
    save(
      addCheckinOperation((tx) => addFirstCard(tx).then(() => adopt(tx, adoption))),
      ({ id }) => {
        allowLeaving();
        showNewCheckin(id);
      },
    );

  return (
    <FormScreen
      title={definition.checkin.name}
      back={back}
      width={900}
      saveLabel={saveLabel}
      failure={failure ?? errors.items ?? errors.name}
      onSave={submit}
      aside={preview}
      footer={
        <Text variant="fine" fill={wide} center={!wide} role="status">
          {tally}
        </Text>
      }
    >
      <Text tone="supporting">{about}</Text>
      <PurchaseWarnings plan={plan} />
      <FormGroup>
        <TextField
          label={t('checkins.adopt.name')}
          value={plan.name}
          hint={plan.isSecondUse ? t('sets.secondUse') : undefined}
          error={errors.name}
          onChangeText={(typed) => {
            setName(typed);
            clear();
          }}
        />
      </FormGroup>
      <Section title={t('common.pages.trackers')}>
        <ListCard inset={PAST_ICON}>
          {plan.rows.map((row) => {
            const { id } = row.tracker;
            const wish = (change: TrackerOverride): void => {
              setWishes(new Map(wishes).set(id, { ...wishes.get(id), ...change }));
              clear();
            };
            return (
              <PlannedRow
                key={id}
                row={row}
                planned={planned}
                onForm={definition.checkin.trackerIds.includes(id)}
                unitField={unitField?.(id)}
                onWish={wish}
              />
            );
          })}
        </ListCard>
      </Section>
      {!wide && preview}
    </FormScreen>
  );
}
