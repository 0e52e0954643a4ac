import { holdDraft } from '@/context/drafts';
import { useLongWork, type RunningWork } from '@/context/long-work';
import type { MessageKey } from '@/lib/text/problem';
import { between, Cancelled, type Progress } from '@/transfer/progress';

/** Names a step, and the stretch of the bar that it fills. */
export type PhaseOf = (phase: MessageKey, from?: number, to?: number) => Progress;

const UNSHOWN_MS = 150;
const REDRAW_MS = 200;

const update = (change: Partial<RunningWork>): void =>
  useLongWork.setState(({ work }) => ({ work: work && { ...work, ...change } }));

/** For taking back what the running work has done: the bar empties from where it stopped. */
export function retreat(phase: MessageKey): Progress {
  let reached: number | undefined;
  return (share) => {
    reached ??= useLongWork.getState().work?.share ?? 0;
    update({ phase, share: reached * (1 - share), cancel: undefined });
  };
}

/** Runs work behind a progress sheet. It gives undefined if it was cancelled, or if other work is running. */
export async function runLongWork<Result>(
  title: MessageKey,
  work: (phaseOf: PhaseOf) => Promise<Result>,
): Promise<Result | undefined> {
  if (useLongWork.getState().work) return undefined;
  let cancelled = false;
  let drawnAt = 0;
  const cancel = (): void => {
    cancelled = true;
    update({ cancel: undefined });
  };
  useLongWork.setState({ work: { title, phase: title, share: 0, shown: false, cancel } });
  const allowReload = holdDraft();
  const timer = setTimeout(() => update({ shown: true }), UNSHOWN_MS);

  const phaseOf: PhaseOf = (phase, from = 0, to = 1) => {
    if (useLongWork.getState().work?.phase === title) update({ phase });
    const report: Progress = (share) => {
      if (cancelled) throw new Cancelled();
      if (useLongWork.getState().work?.phase === phase && performance.now() - drawnAt < REDRAW_MS) return;
      drawnAt = performance.now();
      update({ phase, share });
    };
    return between(report, from, to);
  };

  try {
    return await work(phaseOf);
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    throw error;
  } finally {
    clearTimeout(timer);
    allowReload();
    useLongWork.setState({ work: null });
  }
}
