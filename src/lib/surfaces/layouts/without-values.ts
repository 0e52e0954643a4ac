import { SPACE } from '@/constants/tokens';
import { listedName } from '@/lib/checkins/pairs';
import type { SubjectWithTrackers, WidgetKind } from '@/lib/surfaces/subjects';
import type { WidgetLayout } from '@/lib/surfaces/tree';

import { blankLayout } from './blank';
import { buttonRows } from './log';
import { column, linkTo, SPACER, trackerHeading, type WidgetContext } from './parts';

/** Any widget, for a user who wants no values outside the app. It is given no entries, so it can't show any. */
export function layoutWithoutValues(
  context: WidgetContext,
  kind: WidgetKind,
  subject: SubjectWithTrackers,
): WidgetLayout {
  const { t, theme, catalog } = context;
  const blank = blankLayout(context, 'values');
  if (catalog.records.checkin.has(subject.id)) return { ...blank, link: linkTo('/run/', subject.id) };
  if (kind !== 'log') return blank;
  const [tracker] = subject.trackers;
  const link = linkTo('/log/', tracker.id);
  const buttons = column({ gap: SPACE.xs }, ...buttonRows(context, tracker, link));
  const heading = trackerHeading(context, tracker, t('lock.outside.widget.title'));
  return {
    ground: theme.card,
    link,
    label: listedName(catalog, tracker),
    content: column({ grow: true }, heading, SPACER, buttons),
  };
}
