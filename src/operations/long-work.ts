import { holdDraft } from '@/context/drafts';
import { useLongWork, type RunningWork, type WorkSlot } from '@/context/long-work';
import type { MessageKey } from '@/lib/text/problem';
import { between, Cancelled, type Progress } from '@/transfer/progress';

/** Names a step, and the part of the bar that it fills. */
type PhaseOf = (phase: MessageKey, from?: number, to?: number) => Progress;

/** Names the step that rolls the work back. It empties the bar, and cannot be cancelled. */
type RollbackOf = (phase: MessageKey) => Progress;

export type Work<Result> = (phaseOf: PhaseOf, rollbackOf: RollbackOf) => Promise<Result>;

export interface WorkOptions {
  count?: number;
  slot?: WorkSlot;
  cancellable?: boolean;
}

const SHOW_AFTER_MS = 150;
const REDRAW_MS = 200;

/** Runs work and shows its progress. Returns undefined if it was cancelled, or if other work has the slot. */
export async function runLongWork<Result>(
  title: MessageKey,
  work: Work<Result>,
  { slot = 'foreground', cancellable = true, count = 0 }: WorkOptions = {},
): Promise<Result | undefined> {
  const current = (): RunningWork | null => useLongWork.getState()[slot];
  if (current()) return undefined;
  const update = (change: Partial<RunningWork>): void =>
    useLongWork.setState({ [slot]: current() && { ...current(), ...change } });
  let cancelled = false;
  let drawn = { at: 0, share: 0 };
  const cancel = (): void => {
    cancelled = true;
    update({ cancel: undefined });
  };

  const phaseOf: PhaseOf = (phase, from = 0, to = 1) => {
    if (current()?.phase === title) update({ phase });
    const report: Progress = (share) => {
      if (cancelled) throw new Cancelled();
      if (current()?.phase === phase && performance.now() - drawn.at < REDRAW_MS) return;
      drawn = { at: performance.now(), share };
      update({ phase, share });
    };
    return between(report, from, to);
  };
  const rollbackOf: RollbackOf = (phase) => (share) =>
    update({ phase, share: drawn.share * (1 - share), cancel: undefined });

  useLongWork.setState({
    [slot]: { title, phase: title, count, share: 0, shown: false, ...(cancellable && { cancel }) },
  });
  const allowReload = holdDraft();
  const timer = setTimeout(() => update({ shown: true }), SHOW_AFTER_MS);
  try {
    return await work(phaseOf, rollbackOf);
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    throw error;
  } finally {
    clearTimeout(timer);
    allowReload();
    useLongWork.setState({ [slot]: null });
  }
}
