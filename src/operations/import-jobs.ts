import type { App } from '@/context/app';
import { holdDraft } from '@/context/drafts';
import { remember, type Reversal, type UndoItem } from '@/context/history';
import { translate } from '@/context/language';
import { useImportJob, type Job } from '@/context/long-work';
import { notify, notifyFailure } from '@/context/notices';
import { untilItWorks } from '@/lib/async/retry';
import { Problem, type Message } from '@/lib/text/problem';
import { redoImport, runImport, settleImport, undoImport, type Receipt } from '@/transfer/import/job';
import { countWritten, type Plan } from '@/transfer/import/outcome';
import { clearRuns } from '@/transfer/import/sorter';
import { Cancelled, type Progress } from '@/transfer/progress';

import { showRefusal } from './refusals';
import { syncNow } from './sync';
import { offerUndo } from './undo';

const TAKING_BACK: Message = { key: 'importing.job.takingBack' };
const importing = (count: number): Message => ({ key: 'importing.job.importing', params: { count } });

const update = (change: Partial<Job>): void =>
  useImportJob.setState(({ job }) => ({ job: job && { ...job, ...change } }));

const show: Progress = (share) => share < 1 && update({ share });

async function asJob<Result>({ services }: App, job: Omit<Job, 'share'>, work: () => Promise<Result>): Promise<Result> {
  if (useImportJob.getState().job) throw new Problem('importing.problem.busy');
  useImportJob.setState({ job: { ...job, share: null } });
  const allowReload = holdDraft();
  try {
    return await work();
  } finally {
    // Any plan is out of date after a job.
    await clearRuns(services.files.scratch);
    allowReload();
    useImportJob.setState({ job: null });
  }
}

function undoOf(app: App, receipt: Receipt): Reversal {
  const { store } = app;
  const undo: Reversal = async () => {
    const undone = await asJob(app, { title: TAKING_BACK }, () => undoImport(store, receipt, show));
    return async () => {
      await asJob(app, { title: importing(receipt.count) }, () => redoImport(store, receipt, undone, show));
      return undo;
    };
  };
  return undo;
}

/** Imports behind whatever the user does next, as one step of Undo. Says whether it was done. */
export async function startImport(app: App, plan: Plan): Promise<boolean> {
  const [count, skipped] = [countWritten(plan), plan.badRows.count];
  let cancelled = false;
  const writing: Progress = (share) => {
    if (cancelled) throw new Cancelled();
    show(share);
  };
  const cancel = (): void => {
    cancelled = true;
    update({ title: TAKING_BACK, share: 0, cancel: undefined });
  };
  try {
    const receipt = await asJob(app, { title: importing(count), cancel }, () =>
      runImport(app.store, plan, writing, show),
    );
    const step: UndoItem = { name: { key: 'importing.job.step', params: { count } }, reverse: undoOf(app, receipt) };
    const facts = [translate('importing.job.done', { count })];
    if (skipped > 0) facts.push(translate('importing.summary.skipped', { count: skipped }));
    remember(step);
    offerUndo(app, step, facts.join(' · '));
    app.services.haptics('success');
    return true;
  } catch (error) {
    if (error instanceof Cancelled) notify({ text: translate('importing.job.cancelled') });
    else showRefusal(error);
    return false;
  } finally {
    // Letting go of held records changes none of them, so sync wouldn't hear of it.
    untilItWorks(() =>
      asJob(app, { title: TAKING_BACK }, () => settleImport(app.store, show)).then(() => syncNow(app)),
    );
  }
}

export async function settleAfterCrash(app: App): Promise<void> {
  if (useImportJob.getState().job) return;
  const settling = asJob(app, { title: TAKING_BACK }, () => settleImport(app.store, show));
  if (await settling.catch(notifyFailure)) notify({ text: translate('importing.job.interrupted'), failure: true });
}
