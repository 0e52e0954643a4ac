import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { OneTapButton } from '@/components/trackers/one-tap-button';
import { Column, Figure, IconTile, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery, useOverview } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import type { Tracker } from '@/lib/catalog/types';
import { listedName, pairLedBy } from '@/lib/checkins/pairs';
import { isQuitting } from '@/lib/goals';
import type { AgendaItem } from '@/lib/goals/agenda';
import { describeAgendaItem } from '@/lib/goals/agenda-words';
import { isAsNeeded } from '@/lib/goals/schedule';
import { streakParts } from '@/lib/goals/words';
import { isLoggable } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { isolated } from '@/lib/text/direction';
import { oneDay } from '@/lib/time/days';
import { describeLastTime } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';
import { openTracker } from '@/operations/open-tracker';
import { streakQuery } from '@/queries/charts';

export const ROW_HEIGHT = 60;
const SHORTEST_STREAK = 2;

/** It reads all of a tracker's history, so it follows a moment after its row. */
function StreakFact({ tracker }: { tracker: Tracker }): ReactNode {
  const format = useFormatContext();
  const streak = useLiveQuery(streakQuery(tracker, useCalendar())).data;
  return streak && streak.current >= SHORTEST_STREAK ? ` · ${joinParts(streakParts(format, streak))}` : null;
}

interface AgendaRowProps extends Omit<AgendaItem, 'section'> {
  /** All of the day's entries, latest first. */
  entries: readonly Entry[];
}

export function AgendaRow({ tracker, judgement, entries }: AgendaRowProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { cramped, narrow } = useLayout();
  const overview = useOverview(tracker);
  const now = useMinute();
  const { day } = judgement;
  const isToday = day === calendar.today;
  const lastTime = isToday ? overview && describeLastTime(format, tracker, overview, calendar, now) : undefined;
  const { status, facts, figure } = describeAgendaItem(
    format,
    { tracker, judgement, entries, lastTime },
    calendar.today,
  );
  const target = { trackerId: tracker.id, inAgenda: true, day: isToday ? undefined : day };
  const stacks = cramped || (narrow && isQuitting(tracker));
  // A pair with no set days may be logged again at any time.
  const isOpenPair = pairLedBy(format.catalog, tracker) !== undefined && isAsNeeded(judgement.schedule);
  const hasButton = isLoggable(tracker) && (!figure || isOpenPair);
  const showsStreak = isToday && judgement.verdict === 'met' && !judgement.isLeft && !isAsNeeded(judgement.schedule);

  return (
    <ContextMenu kind="onTracker" target={target} style={styles.row}>
      <Touchable
        role="link"
        label={null}
        accessibilityActions={[{ name: 'more', label: format.t('common.more') }]}
        onAccessibilityAction={() => openMenu('onTracker', target)}
        pressedScale={0.985}
        onPress={() => openTracker(tracker.id, !isToday && judgement.entries > 0 ? oneDay(day) : undefined)}
        style={styles.link}
      >
        {!cramped && <IconTile icon={tracker.icon} color={tracker.color} />}
        <Column fill>
          <Text variant="strong">{listedName(format.catalog, tracker)}</Text>
          {(status || facts.length > 0) && (
            <Text variant="fine">
              {status && (
                <Text variant="fine" tone={status.tone}>
                  {status.text}
                </Text>
              )}
              {facts.map((fact, index) => (status || index > 0 ? ` · ${isolated(fact)}` : isolated(fact))).join('')}
              {showsStreak && <StreakFact tracker={tracker} />}
            </Text>
          )}
          {stacks && figure && <Figure parts={figure} numberOfLines={2} />}
        </Column>
        {!stacks && figure && <Figure parts={figure} variant="subheading" numberOfLines={2} style={styles.figure} />}
      </Touchable>
      {hasButton && <OneTapButton tracker={tracker} judgement={judgement} style={styles.button} />}
    </ContextMenu>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that its hover shade has room around the content.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.md, borderRadius: RADIUS.control },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  figure: { maxWidth: '45%', textAlign: 'right' },
  button: { marginRight: SPACE.sm },
});
