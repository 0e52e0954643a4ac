import { isLoggable } from '@/lib/kinds';
import { shownTrackers } from '@/lib/surfaces/subjects';
import type { FormatContext } from '@/lib/text/format-context';
import type { LauncherShortcut } from '@/platform/incoming/types';

import { linkQuery, PHONE_LOG_LINK } from './addresses';

/** Android 8 allows five shortcuts, and three are fixed. */
const TRACKER_SHORTCUTS = 2;

export const launcherShortcuts = ({ t, catalog }: FormatContext): LauncherShortcut[] =>
  shownTrackers(catalog)
    .filter(isLoggable)
    .slice(0, TRACKER_SHORTCUTS)
    .map(({ id, name }) => ({
      id,
      title: t('incoming.logTracker', { name }),
      link: `${PHONE_LOG_LINK}?${linkQuery({ tracker: id })}`,
    }));
