import { use, useEffect, useState } from 'react';

import { useApp } from '@/context/app';
import { asProblem } from '@/context/notices';
import type { Catalog, Tracker } from '@/lib/catalog';
import { movesWithTime, readsEntriesOf } from '@/lib/formulas/calculation';
import type { RecordType } from '@/lib/records';
import type { Problem } from '@/lib/text/problem';
import { watchTime } from '@/lib/time/watch';
import { readTogether, TabShownContext, watchChanges, type Changed, type LiveReader } from '@/queries/live-reads';
import { answerAhead } from '@/queries/read-ahead';

import { useStable } from './use-stable';

export interface Watch {
  /** Run again when these trackers' entries, or the way they are read, change. */
  trackers?: readonly Tracker[] | 'all';
  types?: readonly RecordType[];
}

export interface Live<Data, Args = unknown> {
  /** The answer for the present arguments, or undefined until there is one. */
  data: Data | undefined;
  /** The last answer with the arguments it was for, to keep on screen while the next one loads. */
  last: { data: Data; args: Args } | undefined;
  error: Problem | undefined;
  retry(): void;
}

/** A tab that isn't on show catches up after the one that is. */
const HIDDEN_TAB_DELAY_MS = 250;

const SHAPES_READINGS: readonly RecordType[] = [
  'unit',
  'relabel',
  'merge',
  'setting',
  'tracker',
  'connectedTracker',
  'option',
];

function touches(catalog: Catalog, { types, trackerIds }: Changed, watch: Watch): boolean {
  if (watch.types?.some((type) => types.has(type))) return true;
  if (!watch.trackers) return false;
  if (SHAPES_READINGS.some((type) => types.has(type))) return true;
  if (watch.trackers === 'all') return trackerIds.size > 0;
  return watch.trackers.some((tracker) => readsEntriesOf(catalog, tracker, trackerIds));
}

/**
 * Runs a query now and again after each commit that it watches, local or synced.
 * `load` must be a module's own function; `args` and `watch` are compared by content.
 */
export function useLive<Args extends unknown[], Data>(
  load: (reader: LiveReader, ...args: Args) => Promise<Data>,
  args: NoInfer<Args>,
  watch: Watch,
): Live<Data, Args> {
  const { store, services } = useApp();
  const isShown = use(TabShownContext);
  const [attempt, setAttempt] = useState(0);
  const query = useStable({ load, args, watch, attempt });
  const [answer, setAnswer] = useState<{ query: typeof query; data: Data; args: Args } | undefined>(() => {
    const data = answerAhead(load, args);
    return data === undefined ? undefined : { query, data, args };
  });
  const [failure, setFailure] = useState<{ query: typeof query; error: Problem }>();

  useEffect(() => {
    let wanted = true;
    let waiting = false;
    let later: ReturnType<typeof setTimeout> | undefined;
    const failed = (error: unknown) => () => setFailure({ query, error: asProblem(error) });
    const answered = (data: Data) => () => {
      setAnswer((last) => (last?.query === query && last.data === data ? last : { query, data, args: query.args }));
      setFailure(undefined);
    };
    const load = async (reader: LiveReader): Promise<Data> =>
      answerAhead(query.load, query.args) ?? query.load(reader, ...query.args);
    const run = (): void => {
      later = undefined;
      // A run that is still waiting its turn will see this commit too.
      if (waiting) return;
      waiting = true;
      readTogether(store, async (reader) => {
        waiting = false;
        const show = wanted && (await load(reader).then(answered, failed));
        await reader.together();
        if (wanted && show) show();
      });
    };
    run();
    const unsubscribe = watchChanges(store, (commit) => {
      if (!touches(store.catalog, commit, query.watch)) return;
      if (isShown()) run();
      else if (!later) later = setTimeout(run, HIDDEN_TAB_DELAY_MS);
    });
    const watched = query.watch.trackers === 'all' ? [] : (query.watch.trackers ?? []);
    const formulas = watched.filter(({ kind }) => kind === 'calculated');
    const keepTime = (): unknown => formulas.some((tracker) => movesWithTime(store.catalog, tracker)) && run();
    const stopClock = formulas.length > 0 ? watchTime(services, keepTime) : undefined;
    return () => {
      stopClock?.();
      wanted = false;
      clearTimeout(later);
      unsubscribe();
    };
  }, [store, services, query, isShown]);

  return {
    data: answer?.query === query ? answer.data : undefined,
    last: answer,
    error: failure?.query === query ? failure.error : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
