import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { ON_FILL, RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery, useOverviews, useTheme } from '@/hooks';
import { tallyToday } from '@/lib/dashboard/today';
import { capitalised } from '@/lib/text/letters';
import { formatDay } from '@/lib/time/format';
import { openDay } from '@/operations/open-day';

import { DayDots } from './day-dots';
import { CardColumn, PassThrough } from './parts';
import { streakCardQuery } from './streak';
import type { CardBodyProps } from './types';

const SHADE = 'rgba(8, 15, 40, 0.24)';
const WIDTH_FOR_THREE_PANES = 420;
const WIDTH_FOR_LARGE_TYPE = 300;
const LEAST_PANE_WIDTH = 104;
const HEIGHT_FOR_DOTS = 200;

export function Pane({ label, value, opensToday }: { label: string; value: string; opensToday?: boolean }): ReactNode {
  const { textScale } = useLayout();
  const style = [styles.pane, { flexBasis: LEAST_PANE_WIDTH * textScale }];
  const words = (
    <>
      <Text variant="fine" tone="onFill">
        {label}
      </Text>
      <Text variant="subheading" tone="onFill">
        {value}
      </Text>
    </>
  );
  return opensToday ? (
    <Touchable role="link" label={`${label} ${value}`} pressedScale={0.97} onPress={() => openDay()} style={style}>
      {words}
    </Touchable>
  ) : (
    <PassThrough accessible style={style}>
      {words}
    </PassThrough>
  );
}

export function HeroCardBody({ card, width, height, still }: CardBodyProps): ReactNode {
  const theme = useTheme();
  const { t, locale, catalog } = useFormatContext();
  const { today } = useCalendar();
  const { textScale } = useLayout();
  const streaks = useLiveQuery(streakCardQuery(card, { calendar: useCalendar() }));
  const overviews = useOverviews();
  const data = streaks.data &&
    overviews.data && { streak: streaks.data, ...tallyToday(catalog.trackers, overviews.data) };

  return (
    <Loaded live={{ ...(streaks.error ? streaks : overviews), data }} loading={false}>
      {({ streak, entries, goals, goalsMet }) => {
        const panes = [
          { label: t('dashboard.hero.today'), value: t('common.entries', { count: entries }), opensToday: true },
          goals > 0 && {
            label: t('dashboard.hero.goals'),
            value: t('dashboard.hero.met', { met: goalsMet, goals }),
            opensToday: true,
          },
          { label: t('dashboard.hero.best'), value: t('charts.streak.length.day', { count: streak.best }) },
        ].filter((pane) => pane !== false);
        return (
          <CardColumn height={height}>
            <PassThrough style={styles.words}>
              <Text variant="label" tone="onFill">
                {capitalised(formatDay(today, 'long', locale))}
              </Text>
              <Text variant={width >= WIDTH_FOR_LARGE_TYPE * textScale ? 'figure' : 'heading'} tone="onFill" level={2}>
                {streak.current > 0 ? t('dashboard.hero.streak', { count: streak.current }) : t('dashboard.hero.start')}
              </Text>
            </PassThrough>
            {height >= HEIGHT_FOR_DOTS && (
              <DayDots
                streak={streak}
                width={width}
                height={0}
                colors={{ kept: ON_FILL, tick: theme.tint.fill, missed: SHADE, label: ON_FILL }}
              />
            )}
            <Box style={styles.panes}>
              {panes.slice(0, width >= WIDTH_FOR_THREE_PANES * textScale ? 3 : 2).map((pane) => (
                <Pane key={pane.label} {...pane} opensToday={pane.opensToday && !still} />
              ))}
            </Box>
          </CardColumn>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  words: { gap: SPACE.xs, marginBottom: SPACE.xs },
  panes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, pointerEvents: 'box-none' },
  pane: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACE.sm + 1,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: SHADE,
  },
});
