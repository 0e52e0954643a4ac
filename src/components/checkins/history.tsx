import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContextMenu } from '@/components/menus/context-menu';
import { Card, Chip, Column, EmptyState, Icon, Row, Text, Touchable } from '@/components/ui';
import { knownIcon } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { grown, useLayout } from '@/context/layout';
import { useCalendar, useFormatContext, useT, useTheme } from '@/hooks';
import { describeMoment } from '@/lib/capture/moments';
import { entryFor, trackersOfVisit, type Checkin } from '@/lib/checkins/checkins';
import { describeEntry } from '@/lib/entries/describe';
import { deleteSessionOperation } from '@/operations/checkins';
import { openSession } from '@/operations/open-checkin';
import { perform } from '@/operations/perform';

import { SessionPages, type ListedVisit } from './session-pages';

function VisitRow({ checkin, visit }: { checkin: Checkin; visit: ListedVisit }): ReactNode {
  const app = useApp();
  const theme = useTheme();
  const format = useFormatContext();
  const { wide } = useLayout();
  const { session, entries, attachments } = visit;
  const when = describeMoment(format, session, useCalendar());
  const logged = trackersOfVisit(format.catalog, checkin, entries).flatMap((tracker) => {
    const entry = entryFor(entries, tracker);
    return entry ? { tracker, value: describeEntry(format, tracker, entry) } : [];
  });
  const attached = attachments > 0 && format.t('checkins.past.attachments', { count: attachments });
  const facts = [when, ...logged.map(({ tracker, value }) => `${tracker.name}: ${value}`), attached, session.note];
  const handlers = {
    'session.open': () => openSession(session.id),
    'session.delete': () => void perform(app, deleteSessionOperation(session.id)),
  };
  return (
    <ContextMenu kind="onCheckin" target={{ handlers }}>
      <Touchable
        role="link"
        label={facts.filter(Boolean).join(', ')}
        pressedScale={0.985}
        onPress={handlers['session.open']}
        style={styles.row}
      >
        <Column fill gap="sm" style={wide && styles.sideBySide}>
          <Text variant="strong" style={wide && styles.when}>
            {when}
          </Text>
          <Column fill={wide} gap="sm">
            <Row wrap gap="xs">
              {logged.map(({ tracker, value }) => (
                <Chip
                  key={tracker.id}
                  text={value}
                  icon={knownIcon(tracker.icon)}
                  accent={theme.accent(tracker.color)}
                />
              ))}
              {attached && <Chip icon="attach" text={attached} />}
              {logged.length === 0 && <Chip text={format.t('checkins.past.noEntries')} />}
            </Row>
            {session.note !== null && (
              <Text variant="small" tone="supporting" numberOfLines={2}>
                {session.note}
              </Text>
            )}
          </Column>
        </Column>
        <Icon name="chevron-forward" size={18} color={theme.faint} />
      </Touchable>
    </ContextMenu>
  );
}

/** Rows are compared deeply, because each commit reloads the whole page but changes few of them. */
const MemoizedVisitRow = memo(VisitRow, dequal);

export function History({ checkin }: { checkin: Checkin }): ReactNode {
  const t = useT();
  const empty = (
    <Card>
      <EmptyState compact icon="time-outline" title={t('checkins.past.none')} text={t('checkins.past.noneText')} />
    </Card>
  );
  return (
    <SessionPages checkinId={checkin.id} empty={empty}>
      {(visit) => <MemoizedVisitRow key={visit.session.id} checkin={checkin} visit={visit} />}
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
  sideBySide: { flexDirection: 'row' },
  when: { width: grown(200) },
});
