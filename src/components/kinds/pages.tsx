// What each kind adds to a tracker's page. It is apart from the kinds' forms so that a start doesn't load those.

import type { ComponentType, ReactNode } from 'react';

import type { EntryProps } from '@/components/entries/entry-value';
import { deferred } from '@/components/startup/deferred';
import { Icon } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isUnconverted } from '@/lib/entries/facts';
import { isQuitting } from '@/lib/goals/kinds';
import type { TrackerKind } from '@/lib/records/trackers';
import type { DayRange } from '@/lib/time/days';

import { RatingCounts } from './rating/counts';

interface PeriodProps {
  tracker: Tracker;
  range: DayRange;
}

interface KindPage {
  /** Goes before an entry's value. */
  Mark?: ComponentType<EntryProps>;
  /** At the top of the page, under a period's figures, and where other kinds list their entries. */
  Status?: ComponentType<{ tracker: Tracker }>;
  Breakdown?: ComponentType<PeriodProps>;
  History?: ComponentType<PeriodProps & { days: DayRange | undefined; name: string }>;
}

function UnconvertedMark({ format, tracker, entry }: EntryProps): ReactNode {
  const { warning } = useTheme();
  return isUnconverted(format.catalog, tracker, entry) && <Icon name="warning" size={15} color={warning.graphic} />;
}

function AnswerMark({ tracker, entry }: EntryProps): ReactNode {
  const theme = useTheme();
  if (Boolean(entry.value) === isQuitting(tracker))
    return <Icon name="close-circle-outline" size={18} color={theme.faint} />;
  return <Icon name="checkmark-circle" size={18} color={theme.accent(tracker.color).graphic} />;
}

function StarMark({ tracker }: EntryProps): ReactNode {
  return <Icon name="star" size={15} color={useTheme().accent(tracker.color).graphic} />;
}

function ColorMark({ entry }: EntryProps): ReactNode {
  const styles = useStyles();
  return entry.color !== null && <Box style={[styles.mark, { backgroundColor: entry.color }]} />;
}

const BY_NAME: Record<TrackerKind, KindPage> = {
  number: { Mark: UnconvertedMark },
  yesno: { Mark: AnswerMark },
  rating: { Mark: StarMark, Breakdown: RatingCounts },
  choice: {},
  time: {},
  color: { Mark: ColorMark },
  note: {},
  calculated: { Status: deferred('FormulaCard'), History: deferred('PeriodInputs') },
  connected: { Mark: UnconvertedMark, Status: deferred('SourceCard') },
};

export const pageOf = ({ kind }: Pick<Tracker, 'kind'>): KindPage => BY_NAME[kind];

const useStyles = themedStyles((theme) => ({
  mark: { width: 16, height: 16, borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.strongLine },
}));
