import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OneTapButton } from '@/components/trackers/one-tap-button';
import { useGlance } from '@/components/trackers/use-glance';
import { Column, Icon, IconTile, Name, Skeleton, Text } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useT } from '@/hooks';
import { useSettledSections, useTodaysAgenda } from '@/hooks/use-agenda';
import { useMinute } from '@/hooks/use-minute';
import { listedName } from '@/lib/checkins/pairs';
import { bySection, describeDayTally, tallyAgenda, type AgendaItem } from '@/lib/goals/agenda';
import { isLoggable } from '@/lib/kinds';
import { capitalised } from '@/lib/text/letters';
import { formatDay } from '@/lib/time/format';
import { describeLastTime } from '@/lib/trackers/overview';
import { joinParts } from '@/lib/units/format';

import { CardHeader, PassThrough } from './parts';
import type { CardBodyProps } from './types';

const ROWS = { medium: 3, large: 6 };
const LEAST_COLUMN_WIDTH = 280;

function TodayRow({
  tracker,
  judgement,
  still,
  width,
}: AgendaItem & Pick<CardBodyProps, 'still' | 'width'>): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const calendar = useCalendar();
  const now = useMinute();
  const glance = useGlance(tracker);
  // Yesterday's "4 of 5" would read as today's progress.
  const lastTime = glance?.isBlank && describeLastTime(format, tracker, glance, calendar, now);
  const when = lastTime ? t('goals.status.last', { when: lastTime }) : glance?.when;
  const value = glance && !glance.isBlank && joinParts(glance.value);
  return (
    <View style={[styles.row, { width }]}>
      <PassThrough style={styles.words}>
        <IconTile icon={tracker.icon} color={tracker.color} size={36} />
        <Column fill>
          <Name variant="medium">{listedName(catalog, tracker)}</Name>
          <Text variant="fine" tone={glance?.standing?.tone} numberOfLines={2}>
            {glance?.standing?.text ?? [value, when].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </PassThrough>
      {!still && isLoggable(tracker) && <OneTapButton tracker={tracker} judgement={judgement} style={styles.button} />}
    </View>
  );
}

function TodayRows({ items, card, width, still }: CardBodyProps & { items: AgendaItem[] }): ReactNode {
  const t = useT();
  const { textScale } = useLayout();
  const ordered = useSettledSections(items).sort(bySection);
  const half = Math.floor((width - SPACE.xl) / 2);
  const inTwoColumns = ordered.length > ROWS.medium && half >= LEAST_COLUMN_WIDTH * textScale;
  const shown = ordered.slice(0, card.size === 'large' || inTwoColumns ? ROWS.large : ROWS.medium);
  const count = tallyAgenda(ordered.slice(shown.length)).left;
  return (
    <View style={styles.rows}>
      {shown.map((item) => (
        <TodayRow key={item.tracker.id} {...item} still={still} width={inTwoColumns ? half : width} />
      ))}
      {count > 0 && (
        <PassThrough>
          <Text variant="label" tone="tint">
            {t('today.more', { count })}
          </Text>
        </PassThrough>
      )}
    </View>
  );
}

/** The first things that are left to do, each with its one tap. */
export function TodayCardBody(props: CardBodyProps): ReactNode {
  const { t, locale } = useFormatContext();
  const { today } = useCalendar();
  const items = useTodaysAgenda();
  const tally = tallyAgenda(items ?? []);
  const detail = tally.total > 0 ? describeDayTally(t, tally) : capitalised(formatDay(today, 'long', locale));
  return (
    <View style={styles.body}>
      <CardHeader card={props.card} width={props.width} icon="today" detail={detail}>
        {!props.still && (
          <PassThrough>
            <Icon name="chevron-forward" size={18} />
          </PassThrough>
        )}
      </CardHeader>
      {items ? <TodayRows key={today} {...props} items={items} /> : <Skeleton height={TOUCH_TARGET} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, pointerEvents: 'box-none' },
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, pointerEvents: 'box-none' },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  button: { marginRight: -SPACE.xs },
});
