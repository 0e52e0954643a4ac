import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, FailureBanner, RadioGroup, radioProps } from '@/components/ui';
import { choiceOf } from '@/components/ui/picker';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { knownIcon } from '@/constants/icons';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { addedCards } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useTheme } from '@/hooks';
import { useSave } from '@/hooks/use-save';
import { checkinsOf } from '@/lib/checkins/checkins';
import type { CardDraft } from '@/lib/dashboard/cards';
import { cardsFor, checkinCard, PLACES_CARD, suggestedCards, TODAY_CARD } from '@/lib/dashboard/offers';
import { spendingCards, splitCardsFor } from '@/lib/dashboard/split-offers';
import { trackersOnShow } from '@/lib/trackers/groups';
import { addCardsOperation } from '@/operations/cards';
import { goBack } from '@/operations/navigation';

import { dashboardPart } from './bundle';

const CardOffers = dashboardPart('CardOffers');

const MOST_WRAPPED_CHIPS = 24;

export function AddCardSheet(): ReactNode {
  const app = useApp();
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const { wide } = useLayout();
  const { save, failure } = useSave();
  const [trackerId, setTrackerId] = useState<string>();
  const [versusId, setVersusId] = useState<string>();

  const trackers = trackersOnShow(catalog, usePreference(SHOW_HIDDEN));
  const tracker = trackers.find(({ id }) => id === trackerId);
  const others = trackers.filter((other) => other !== tracker);
  const versus = tracker && (others.find(({ id }) => id === versusId) ?? others.at(0));

  const add = (draft: CardDraft): void =>
    save(addCardsOperation([draft]), () => {
      router.dismissTo('/');
      addedCards(app).emit();
    });

  const targets = [undefined, ...trackers];
  const wraps = wide && targets.length <= MOST_WRAPPED_CHIPS;
  const chips = (
    <RadioGroup label={t('dashboard.cardOf')} style={[styles.chips, wraps && styles.wrapped]}>
      {targets.map((target, index) => (
        <Chip
          key={target?.id ?? ''}
          {...radioProps(index, targets.indexOf(tracker))}
          text={target?.name ?? t('dashboard.suggested')}
          icon={target ? knownIcon(target.icon) : 'sparkles'}
          accent={target !== tracker ? undefined : target ? theme.accent(target.color) : theme.tint}
          onPress={() => setTrackerId(target?.id)}
          style={styles.chip}
        />
      ))}
    </RadioGroup>
  );

  return (
    <Sheet
      isRoute
      title={t('dashboard.addCard')}
      width={920}
      onClose={() => goBack('/')}
      pinned={
        <>
          {wraps ? (
            chips
          ) : (
            <ScrollView horizontal showsHorizontalScrollIndicator={wide}>
              {chips}
            </ScrollView>
          )}
          <FailureBanner failure={failure} />
        </>
      }
    >
      <CardOffers
        key={tracker?.id}
        drafts={
          tracker
            ? [...splitCardsFor(catalog, tracker), ...cardsFor(tracker, versus)]
            : [
                TODAY_CARD,
                ...suggestedCards(catalog, trackers),
                ...spendingCards(catalog, trackers),
                ...checkinsOf(catalog).map(checkinCard),
                PLACES_CARD,
              ]
        }
        onAdd={add}
      />
      {versus && (
        <SelectField
          label={t('dashboard.versus')}
          choices={others.map(choiceOf)}
          value={versus.id}
          onChange={setVersusId}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
  wrapped: { flexWrap: 'wrap' },
  chip: { maxWidth: 220 },
});
