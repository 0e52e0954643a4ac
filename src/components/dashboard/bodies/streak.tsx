import type { ReactNode } from 'react';

import { useStreak } from '@/components/charts/use-streak';
import { Loaded } from '@/components/ui/loaded';
import { Skeleton } from '@/components/ui/skeleton';
import { ON_FILL } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks/use-format-context';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/numbers/format';

import { DayDots } from './day-dots';
import { Headline } from './headline';
import { CardColumn, CardHeader, UnderHeader } from './parts';
import type { CardBodyProps } from './types';

const HEIGHT_OF_WORDS = 124;

export function StreakCardBody({ card, width, height }: CardBodyProps): ReactNode {
  const theme = useTheme();
  const { t, locale } = useFormatContext();
  const { textScale } = useLayout();
  const [tracker] = card.trackers;
  const live = useStreak(tracker);
  const best = live.data?.best ? t(`charts.streak.length.${live.data.span}`, { count: live.data.best }) : undefined;
  const colors = { kept: theme.accent(tracker.color).fill, tick: ON_FILL, missed: theme.line, label: theme.faint };
  return (
    <CardColumn height={height}>
      <CardHeader card={card} width={width} detail={best ? t('dashboard.best', { best }) : t('charts.types.streak')} />
      <Loaded live={live} loading={<Skeleton height={height / 2} />}>
        {(streak) => (
          <>
            <UnderHeader>
              <Headline
                parts={{
                  figure: formatNumber(streak.current, locale),
                  unit: t(`charts.streak.inARow.${streak.span}`, { count: streak.current }),
                }}
                width={width}
              />
            </UnderHeader>
            <DayDots streak={streak} width={width} height={height - HEIGHT_OF_WORDS * textScale} colors={colors} />
          </>
        )}
      </Loaded>
    </CardColumn>
  );
}
