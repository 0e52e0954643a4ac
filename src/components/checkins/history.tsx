import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContextMenu } from '@/components/menus/context-menu';
import { Card, Column, EmptyState, Icon, ListCard, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { SessionFilter } from '@/db/repos/sessions';
import { useCalendar, useFormatContext, useT, useTheme } from '@/hooks';
import type { Checkin } from '@/lib/checkins/checkins';
import { describeLogged } from '@/lib/checkins/logged';
import { dayOf } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { formatTime } from '@/lib/time/format';

import { SessionPages, type ListedPastCheckin } from './session-pages';
import { usePastCheckin } from './use-past-checkin';
import { PastCheckinTable } from './past-checkin-table';

function PastCheckinRow({ checkin, pastCheckin }: { checkin: Checkin; pastCheckin: ListedPastCheckin }): ReactNode {
  const theme = useTheme();
  const format = useFormatContext();
  const calendar = useCalendar();
  const { session, attachments } = pastCheckin;
  const { logged, label, handlers } = usePastCheckin(checkin, pastCheckin);
  const [first, ...others] = logged.map((one) => describeLogged(format, one));
  return (
    <ContextMenu kind="onCheckin" target={{ handlers }}>
      <Touchable role="link" label={label} pressedScale={0.985} onPress={handlers['session.open']} style={styles.row}>
        <Column fill>
          <Text variant="strong" tone={first ? 'text' : 'faint'} numberOfLines={3}>
            {first ?? format.t(pastCheckin.entries.length > 0 ? 'trackers.hidden' : 'checkins.past.noEntries')}
          </Text>
          {others.length > 0 && (
            <Text variant="small" tone="supporting" numberOfLines={4}>
              {others.join(' · ')}
            </Text>
          )}
          {session.note !== null && (
            <Text variant="fine" numberOfLines={2}>
              {session.note}
            </Text>
          )}
        </Column>
        {attachments > 0 && <Icon name="attach" size={18} color={theme.faint} />}
        <Column style={styles.when}>
          <Text variant="label" tone="supporting">
            {describeDay(format, dayOf(session, calendar.dayStart), calendar.today)}
          </Text>
          <Text variant="fine">{formatTime(session, format.locale)}</Text>
        </Column>
      </Touchable>
    </ContextMenu>
  );
}

/** Rows are compared deeply, because each commit reloads the whole page but changes few of them. */
const MemoizedPastCheckinRow = memo(PastCheckinRow, dequal);

export function History({ checkin, filter }: { checkin: Checkin; filter: SessionFilter }): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const isFiltered = filter.days !== undefined || filter.split?.only !== undefined;
  const empty = (
    <Card>
      <EmptyState
        compact
        icon="time-outline"
        title={t(isFiltered ? 'sets.table.noMatch' : 'checkins.past.none')}
        text={t(isFiltered ? 'sets.table.noMatchText' : 'checkins.past.noneText')}
      />
    </Card>
  );
  return (
    <SessionPages
      key={[filter.days?.from, filter.split?.only].join()}
      checkinId={checkin.id}
      filter={filter}
      empty={empty}
    >
      {(pastCheckins) =>
        wide ? (
          <PastCheckinTable checkin={checkin} pastCheckins={pastCheckins} />
        ) : (
          <ListCard>
            {pastCheckins.map((pastCheckin) => (
              <MemoizedPastCheckinRow key={pastCheckin.session.id} checkin={checkin} pastCheckin={pastCheckin} />
            ))}
          </ListCard>
        )
      }
    </SessionPages>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    marginHorizontal: -SPACE.md,
    borderRadius: RADIUS.control,
  },
  when: { alignItems: 'flex-end', maxWidth: '45%' },
});
