import { extent } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWidth } from '@/components/charts/use-width';
import { ContextMenu } from '@/components/menus/context-menu';
import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import type { SessionResults } from '@/db/repos/session-results';
import { themedStyles, useFormatContext, useLiveQuery, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { trackersOfPastCheckin, type Checkin } from '@/lib/checkins/checkins';
import { describeAggregate } from '@/lib/entries/describe';
import { inputsLoggedTogether } from '@/lib/formulas/calculation';
import { hasFormula, isLoggable } from '@/lib/kinds';
import { dayOf } from '@/lib/time/days';
import { onShow } from '@/lib/trackers/groups';
import { sessionResultsQuery } from '@/queries/checkins';

import type { ListedPastCheckin } from './session-pages';
import { usePastCheckin } from './use-past-checkin';
import { PastCheckinCell } from './past-checkin-cell';

const WIDTHS = { when: 176, value: 92, note: 130 };

interface PastCheckinLineProps {
  checkin: Checkin;
  pastCheckin: ListedPastCheckin;
  columns: readonly Tracker[];
  hasNotes: boolean;
  results: SessionResults | undefined;
}

function PastCheckinLine({ checkin, pastCheckin, columns, hasNotes, results }: PastCheckinLineProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormatContext();
  const { when, label, handlers } = usePastCheckin(checkin, pastCheckin);
  const [editing, setEditing] = useState<Tracker>();
  const { session, attachments } = pastCheckin;
  const editable = columns.filter(isLoggable);
  return (
    <Row role="row" style={[styles.line, editing && styles.raised]}>
      <Box role="rowheader" style={styles.when}>
        <ContextMenu kind="onCheckin" target={{ handlers }}>
          <Touchable role="link" label={label} pressedScale={1} onPress={handlers['session.open']} style={styles.link}>
            <Text tabular numberOfLines={1}>
              {when}
            </Text>
          </Touchable>
        </ContextMenu>
      </Box>
      {columns.map((tracker) => (
        <Box key={tracker.id} role="cell" style={[styles.value, editing?.id === tracker.id && styles.raised]}>
          {isLoggable(tracker) ? (
            <PastCheckinCell
              pastCheckin={pastCheckin}
              tracker={tracker}
              when={when}
              editing={editing?.id === tracker.id}
              onEdit={(steps) => setEditing(steps === null ? undefined : editable[editable.indexOf(tracker) + steps])}
            />
          ) : (
            <Text tone="supporting" tabular numberOfLines={2} style={styles.words}>
              {describeAggregate(format, tracker, results?.get(tracker.id)?.get(session.id) ?? null)}
            </Text>
          )}
        </Box>
      ))}
      {hasNotes && (
        <Row role="cell" gap="xs" style={styles.note}>
          {attachments > 0 && <Icon name="attach" size={16} color={theme.faint} />}
          <Text tone="faint" fill numberOfLines={1} style={styles.words}>
            {session.note}
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** A row for each time and a column for each tracker. */
export function PastCheckinTable({
  checkin,
  pastCheckins,
}: {
  checkin: Checkin;
  pastCheckins: readonly ListedPastCheckin[];
}): ReactNode {
  const styles = useStyles();
  const { t, catalog } = useFormatContext();
  const { textScale } = useLayout();
  const showHidden = usePreference(SHOW_HIDDEN);
  const [width, measured] = useWidth();
  const logged = pastCheckins.flatMap(({ entries }) => entries);
  const shown = onShow(trackersOfPastCheckin(catalog, checkin, logged), showHidden);
  const columns = shown.filter((tracker) => isLoggable(tracker) || inputsLoggedTogether(catalog, tracker));
  const [from = 0, to = 0] = extent(pastCheckins, ({ session }) => dayOf(session, catalog.dayStart));
  const results = useLiveQuery(sessionResultsQuery(columns.filter(hasFormula), { from, to })).last?.data;
  const hasNotes = pastCheckins.some(({ session, attachments }) => session.note !== null || attachments > 0);
  const needed = (WIDTHS.when + columns.length * WIDTHS.value + (hasNotes ? WIDTHS.note : 0)) * textScale;

  const heading = (key: string, title: string, style: object): ReactNode => (
    <Box key={key} role="columnheader" style={style}>
      <Text variant="label" tone="faint" numberOfLines={2} style={styles.words}>
        {title}
      </Text>
    </Box>
  );
  const table = (
    <Box role="table" aria-label={t('checkins.past.title')} style={needed > width && width > 0 && { width: needed }}>
      <Row role="row" style={styles.head}>
        {heading('when', t('sets.table.when'), styles.when)}
        {columns.map(({ id, name }) => heading(id, name, styles.value))}
        {hasNotes && heading('note', t('table.columns.note'), styles.note)}
      </Row>
      {pastCheckins.map((pastCheckin) => (
        <PastCheckinLine key={pastCheckin.session.id} {...{ checkin, pastCheckin, columns, hasNotes, results }} />
      ))}
    </Box>
  );
  return (
    <Card style={styles.card}>
      <View {...measured}>{needed > width && width > 0 ? <ScrollView horizontal>{table}</ScrollView> : table}</View>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
  head: { minHeight: 40 },
  line: { borderTopWidth: 1, borderColor: theme.line },
  raised: { zIndex: 1 },
  when: { width: grown(WIDTHS.when) },
  link: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    outlineOffset: -2,
  },
  value: { flex: 1, minWidth: 0 },
  note: { flex: WIDTHS.note / WIDTHS.value, minWidth: 0 },
  words: { paddingHorizontal: SPACE.sm },
}));
