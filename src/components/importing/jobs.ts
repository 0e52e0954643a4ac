import { create } from 'zustand';

import type { App } from '@/context/app';
import { holdDraft } from '@/context/drafts';
import { offerUndo, remember, type Reversal, type Step } from '@/context/history';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { showRefusal } from '@/context/refusals';
import { syncNow } from '@/context/sync';
import { Problem, type Message } from '@/lib/problem';
import { redoImport, runImport, settleInterrupted, undoImport, type Receipt } from '@/transfer/import/job';
import { Cancelled, type Watcher } from '@/transfer/import/pace';
import type { Plan } from '@/transfer/import/plan';

export interface Job {
  title: Message;
  /** Null until there is progress worth showing, which a small job never has. */
  share: number | null;
  cancel?(): void;
}

/** The import, or the undoing of one, that is under way. There is one at a time. */
export const useImportJob = create<{ job: Job | null }>(() => ({ job: null }));

const TAKING_BACK: Message = { key: 'importing.job.takingBack' };
const importing = (count: number): Message => ({ key: 'importing.job.importing', params: { count } });

const update = (change: Partial<Job>): void =>
  useImportJob.setState(({ job }) => ({ job: job && { ...job, ...change } }));

async function asJob<Result>(job: Omit<Job, 'share'>, work: (watcher: Watcher) => Promise<Result>): Promise<Result> {
  if (useImportJob.getState().job) throw new Problem('importing.problem.busy');
  useImportJob.setState({ job: { ...job, share: null } });
  const allowReload = holdDraft();
  try {
    return await work({ onProgress: (share) => share < 1 && update({ share }) });
  } finally {
    allowReload();
    useImportJob.setState({ job: null });
  }
}

function undoOf({ store }: App, receipt: Receipt): Reversal {
  const undo: Reversal = async () => {
    const undone = await asJob({ title: TAKING_BACK }, (watcher) => undoImport(store, receipt, watcher));
    return async () => {
      await asJob({ title: importing(receipt.count) }, (watcher) => redoImport(store, receipt, undone, watcher));
      return undo;
    };
  };
  return undo;
}

/** Imports behind whatever the user does next, as one step of Undo. */
export async function startImport(app: App, plan: Plan): Promise<void> {
  const [count, skipped] = [plan.places.length, plan.badRows.count];
  const stop = new AbortController();
  const cancel = (): void => {
    stop.abort();
    update({ title: TAKING_BACK, share: 0, cancel: undefined });
  };
  try {
    const receipt = await asJob({ title: importing(count), cancel }, (watcher) =>
      runImport(app.store, plan, { ...watcher, signal: stop.signal }),
    );
    const step: Step = { name: { key: 'importing.job.step', params: { count } }, reverse: undoOf(app, receipt) };
    const facts = [translate('importing.job.done', { count })];
    if (skipped > 0) facts.push(translate('importing.summary.skipped', { count: skipped }));
    remember(step);
    offerUndo(app, step, facts.join(' · '));
    app.services.haptics('success');
  } catch (error) {
    if (error instanceof Cancelled) notify({ text: translate('importing.job.cancelled') });
    else showRefusal(error);
  }
  // Letting go of held records changes none of them, so sync wouldn't hear of it.
  void syncNow();
}

export async function settleAfterCrash({ store }: App): Promise<void> {
  if (useImportJob.getState().job) return;
  const settling = asJob({ title: TAKING_BACK }, (watcher) => settleInterrupted(store, watcher));
  if (await settling.catch(notifyFailure)) notify({ text: translate('importing.job.interrupted'), failure: true });
}
