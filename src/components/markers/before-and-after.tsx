import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Figure, Icon, Loaded, Row, Skeleton, Text } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { daysName } from '@/lib/charts/period-words';
import { sidesOf } from '@/lib/markers';
import { sideParts, type Side } from '@/lib/markers/sides';
import type { Day } from '@/lib/time/days';
import { sidesQuery } from '@/queries/markers';

const HEIGHT = { inline: 22, stacked: 60 };

interface BeforeAndAfterProps {
  tracker: Tracker;
  marker: { day: Day; id?: string };
  /** On one line, without the dates. */
  inline?: boolean;
}

interface SideFigureProps extends Pick<BeforeAndAfterProps, 'tracker' | 'inline'> {
  side: Side;
  name: 'before' | 'after';
}

function SideFigure({ tracker, side, name, inline }: SideFigureProps): ReactNode {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { cramped } = useLayout();
  const align = name === 'after' && !cramped && styles.right;
  const label = format.t(`markers.${name}`, { count: side.days });
  const parts = sideParts(format, tracker, side);
  if (inline) {
    return (
      <Row gap="xs" accessible>
        <Text variant="fine">{label}</Text>
        <Figure parts={parts} />
      </Row>
    );
  }
  return (
    <Column fill={!cramped} accessible>
      <Text variant="fine" tone="supporting" style={align}>
        {label}
      </Text>
      <Figure variant="title" numberOfLines={3} parts={parts} style={align} />
      <Text variant="fine" style={align}>
        {side.from <= side.to ? daysName({ ...format, calendar }, side) : ''}
      </Text>
    </Column>
  );
}

/** A tracker's figures on each side of a marker, which need not be saved yet. */
export function BeforeAndAfter({ tracker, marker, inline }: BeforeAndAfterProps): ReactNode {
  const { catalog } = useFormatContext();
  const calendar = useCalendar();
  const stacks = useLayout().cramped && !inline;
  const live = useLiveQuery(sidesQuery(tracker, sidesOf(catalog, tracker, marker, calendar.today), calendar));
  return (
    <Loaded live={{ ...live, data: live.last }} loading={<Skeleton height={HEIGHT[inline ? 'inline' : 'stacked']} />}>
      {({ data: [before, after], args: [shown] }) => (
        <Row gap="sm" wrap={inline} style={[styles.within, stacks && styles.stacked]}>
          <SideFigure tracker={shown} side={before} name="before" inline={inline} />
          {!stacks && <Icon name="arrow-forward" size={18} />}
          <SideFigure tracker={shown} side={after} name="after" inline={inline} />
        </Row>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  within: { maxWidth: '100%' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  right: { textAlign: 'right' },
});
