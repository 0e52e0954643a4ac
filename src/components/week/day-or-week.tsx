import type { ReactNode } from 'react';

import { IconButton, Segmented } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCalendar, useT } from '@/hooks';
import type { Day } from '@/lib/time/days';
import { openDay } from '@/operations/open-day';
import { openWeek } from '@/operations/open-week';

const VIEWS = ['day', 'week'] as const;

/** Switches between Today's two views, keeping to the same day. On a phone the week is a page beyond the day. */
export function DayOrWeek({ view, day }: { view: (typeof VIEWS)[number]; day: Day }): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const earlier = day < useCalendar().today ? day : undefined;
  if (!wide)
    return (
      view === 'day' && <IconButton icon="apps-outline" label={t('week.title')} onPress={() => openWeek(earlier)} />
    );
  return (
    <Segmented
      label={t('week.views.label')}
      choices={VIEWS.map((value) => ({ value, label: t(`week.views.${value}`) }))}
      value={view}
      onChange={(next) => next !== view && (next === 'week' ? openWeek : openDay)(earlier)}
    />
  );
}
