import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PeriodSheet } from '@/components/charts/period-sheet';
import { useApp } from '@/context/app';
import { PERIOD, usePreference } from '@/context/preferences';
import { useCalendar, useCatalog } from '@/hooks';
import { rangeOf } from '@/lib/time/periods';
import { withoutShift } from '@/lib/time/shift';
import { changeCardOperation } from '@/operations/cards';
import { goBack } from '@/operations/navigation';
import { perform } from '@/operations/perform';

/** Holds a card to any two dates. */
export function CardDatesSheet(): ReactNode {
  const app = useApp();
  const calendar = useCalendar();
  const usual = usePreference(PERIOD);
  const { card: id = '' } = useLocalSearchParams<{ card?: string }>();
  const own = useCatalog().records.card.get(id)?.period;
  return (
    <PeriodSheet
      isRoute
      period={own && own !== 'day' ? own : undefined}
      range={rangeOf(own ?? usual, calendar.today, calendar.weekStart)}
      onPick={(period, shift) =>
        void perform(app, changeCardOperation(id, { period: withoutShift({ period, shift }, calendar) }))
      }
      onClose={() => goBack('/')}
    />
  );
}
