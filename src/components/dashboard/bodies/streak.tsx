import type { ReactNode } from 'react';

import { Loaded, Skeleton } from '@/components/ui';
import { ON_FILL } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery, useTheme } from '@/hooks';
import type { ShownCard } from '@/lib/dashboard/cards';
import { streakParts } from '@/lib/goals/words';
import type { Streak } from '@/lib/stats/streaks';
import { streakQuery } from '@/queries/charts';
import type { Query } from '@/queries/define';

import { DayDots } from './day-dots';
import { Headline } from './headline';
import { CardColumn, CardHeader, UnderHeader } from './parts';
import type { CardBodyProps, CardPage } from './types';

const HEIGHT_OF_WORDS = 124;

export const streakCardQuery = ({ trackers }: ShownCard, { calendar }: Pick<CardPage, 'calendar'>): Query<Streak> =>
  streakQuery(trackers.at(0) ?? null, calendar);

export function StreakCardBody({ card, width, height }: CardBodyProps): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const { t } = format;
  const { textScale } = useLayout();
  const [tracker] = card.trackers;
  const live = useLiveQuery(streakCardQuery(card, { calendar: useCalendar() }));
  const best = live.data?.best ? t(`charts.streak.length.${live.data.unit}`, { count: live.data.best }) : undefined;
  const colors = { kept: theme.accent(tracker.color).fill, tick: ON_FILL, missed: theme.line, label: theme.faint };
  return (
    <CardColumn height={height}>
      <CardHeader card={card} width={width} detail={best ? t('dashboard.best', { best }) : t('charts.types.streak')} />
      <Loaded live={live} loading={<Skeleton height={height / 2} />}>
        {(streak) => (
          <>
            <UnderHeader>
              <Headline parts={streakParts(format, streak)} width={width} />
            </UnderHeader>
            <DayDots streak={streak} width={width} height={height - HEIGHT_OF_WORDS * textScale} colors={colors} />
          </>
        )}
      </Loaded>
    </CardColumn>
  );
}
