import type { App } from '@/context/app';
import { remember, type Reversal, type UndoItem } from '@/context/history';
import { translate } from '@/context/language';
import { notify } from '@/context/notices';
import type { ImportReceipt } from '@/db/repos/jobs';
import type { MessageKey } from '@/lib/text/problem';
import { countWritten, type Plan } from '@/transfer/import/outcome';
import { runImport } from '@/transfer/import/run';
import { redoImport, undoImport } from '@/transfer/import/undo';
import type { Progress } from '@/transfer/progress';

import { jobs, runInBackground, settleAndSync } from './jobs';
import type { Work } from './long-work';
import { showRefusal } from './refusals';
import { offerUndo } from './undo';

function undoOf(app: App, receipt: ImportReceipt): Reversal {
  const { store } = app;
  const { count } = receipt;
  const run = <Result>(phase: MessageKey, work: (progress: Progress) => Promise<Result>): Promise<Result | undefined> =>
    runInBackground('import', (phaseOf) => jobs(app).import.run(() => work(phaseOf(phase))), { count });
  const undo: Reversal = async () => {
    const undone = await run('importing.job.takingBack', (progress) => undoImport(store, receipt, progress));
    return async () => {
      await run('importing.job.importing', (progress) => redoImport(store, receipt, undone!, progress));
      return undo;
    };
  };
  return undo;
}

/** Imports in the background, as one step of Undo. Returns whether the import was completed. */
export async function startImport(app: App, plan: Plan): Promise<boolean> {
  const [count, skipped] = [countWritten(plan), plan.badRows.count];
  const work: Work<ImportReceipt> = (phaseOf, rollbackOf) =>
    runImport(jobs(app).import, plan, phaseOf('importing.job.importing'), rollbackOf('importing.job.takingBack'));
  try {
    const receipt = await runInBackground('import', work, { count, cancellable: true });
    if (!receipt) {
      notify({ text: translate('importing.job.cancelled') });
      return false;
    }
    const step: UndoItem = { name: { key: 'importing.job.step', params: { count } }, reverse: undoOf(app, receipt) };
    const facts = [translate('importing.job.done', { count })];
    if (skipped > 0) facts.push(translate('importing.summary.skipped', { count: skipped }));
    remember(step);
    offerUndo(app, step, facts.join(' · '));
    app.services.haptics('success');
    return true;
  } catch (error) {
    showRefusal(error);
    return false;
  } finally {
    settleAndSync(app, 'import');
  }
}
