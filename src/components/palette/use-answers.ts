import { useEffect } from 'react';
import { create } from 'zustand';

import { useApp } from '@/context/app';
import { asProblem } from '@/context/notices';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext, useLiveQuery, useOverviews } from '@/hooks';
import { useAtOpening } from '@/hooks/use-at-opening';
import { memberIdsOf } from '@/lib/catalog/values';
import { readLogDays } from '@/lib/phrases/log-days';
import { loadDateReader, readLogLine, type DateReader } from '@/lib/phrases/log-line';
import type { ValueContext } from '@/lib/phrases/log-values';
import type { Problem } from '@/lib/text/problem';
import { trackersOnShow } from '@/lib/trackers/groups';
import { sessionSearchQuery } from '@/queries/checkins';
import { once } from '@/queries/define';
import { entrySearchQuery } from '@/queries/entries';

import { answer } from './providers';
import { MOST_NOTES } from './providers/checkins';
import { gatherCommands } from './providers/commands';
import { MOST_ENTRIES } from './providers/entries';
import type { PaletteGroup } from './types';

interface Answers {
  groups: PaletteGroup[];
  /** False while more may yet arrive for this line. */
  settled: boolean;
  failure: Problem | undefined;
}

const useDateReader = create<{ dates?: DateReader; failure?: Problem }>(() => ({}));

export function useAnswers(line: string): Answers {
  const app = useApp();
  const format = useFormatContext();
  const calendar = useCalendar();
  const showHidden = usePreference(SHOW_HIDDEN);
  const overviews = useOverviews().data;
  const commands = useAtOpening(() => gatherCommands(app));
  const { dates, failure } = useDateReader();

  const query = line.trim();
  // The date parser is large, so it loads on the first keystroke to keep the palette quick to open.
  const needsDates = query !== '' && !dates;
  useEffect(() => {
    if (!needsDates) return;
    loadDateReader().then(
      (loaded) => useDateReader.setState({ dates: loaded, failure: undefined }),
      (error: unknown) => useDateReader.setState({ failure: asProblem(error) }),
    );
  }, [needsDates]);

  const trackers = trackersOnShow(format.catalog, showHidden);
  const trackerIds = memberIdsOf(trackers);
  // Don't rerun the search on commits, or a save from the palette would wait for a search of every note.
  const found = useLiveQuery(once(entrySearchQuery(query, trackerIds, MOST_ENTRIES)));
  const entries = found.last?.data ?? [];
  const noted = useLiveQuery(sessionSearchQuery(query, MOST_NOTES));
  const sessions = noted.last?.data ?? [];
  const lastOf: ValueContext['lastOf'] = ({ id }) => overviews?.get(id)?.latest?.value;
  const logContext = dates && { ...format, clock: app.services.clock, dates, lastOf };
  // In a line for several days, "last 3 days" must not be read as a note.
  const readings = logContext && !readLogDays(query, logContext)?.readings.length ? readLogLine(query, logContext) : [];

  return {
    groups: answer({
      query,
      app,
      format,
      calendar,
      trackers,
      overviews,
      commands,
      logContext,
      readings,
      entries,
      sessions,
    }),
    settled: (!needsDates || failure !== undefined) && [found, noted].every(({ data, error }) => data ?? error),
    failure: failure ?? found.error ?? noted.error,
  };
}
