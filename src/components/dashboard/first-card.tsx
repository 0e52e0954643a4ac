import type { ReactNode } from 'react';

import { Button, EmptyState, FailureBanner } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext } from '@/hooks';
import { useSave } from '@/hooks/use-save';
import { checkinsOf } from '@/lib/checkins/checkins';
import type { CardDraft } from '@/lib/dashboard/cards';
import { checkinCard, suggestedCards } from '@/lib/dashboard/offers';
import { spendingCards } from '@/lib/dashboard/split-offers';
import { trackersOnShow } from '@/lib/trackers/groups';
import { addCardsOperation } from '@/operations/cards';

import { dashboardPart } from './bundle';

const CardOffers = dashboardPart('CardOffers');

export function FirstCard({ addCard }: { addCard(): void }): ReactNode {
  const { t, catalog } = useFormatContext();
  const { saveAndStay, failure } = useSave();
  const trackers = trackersOnShow(catalog, usePreference(SHOW_HIDDEN));
  const suggested = [
    ...suggestedCards(catalog, trackers),
    ...spendingCards(catalog, trackers).slice(0, 1),
    ...checkinsOf(catalog).slice(0, 2).map(checkinCard),
  ];
  const add = (drafts: readonly CardDraft[]): void => saveAndStay(addCardsOperation(drafts), () => undefined);
  return (
    <>
      <EmptyState icon="grid-outline" title={t('dashboard.empty.title')} text={t('dashboard.empty.text')}>
        <Button kind="main" icon="sparkles" label={t('dashboard.empty.addSuggested')} onPress={() => add(suggested)} />
        <Button kind="plain" label={t('dashboard.empty.choose')} onPress={addCard} />
      </EmptyState>
      <FailureBanner failure={failure} />
      <Section title={t('dashboard.suggested')}>
        <CardOffers drafts={suggested} onAdd={(draft) => add([draft])} />
      </Section>
    </>
  );
}
