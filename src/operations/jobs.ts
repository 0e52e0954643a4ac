import { perApp, type App } from '@/context/app';
import { translate } from '@/context/language';
import { useLongWork } from '@/context/long-work';
import { asProblem, notify, notifyFailure } from '@/context/notices';
import { JOB_NAMES, readJournal, type JobName } from '@/db/repos/jobs';
import { recordOf } from '@/lib/collections';
import { Problem, type MessageKey } from '@/lib/text/problem';
import { MINUTE } from '@/lib/time/days';
import { dropUnfinishedBackups } from '@/transfer/backup/safety';
import { Job } from '@/transfer/job';

import { backupDevice } from './backups';
import { runLongWork, type Work, type WorkOptions } from './long-work';
import { syncNow } from './sync';

const TEXTS: Record<JobName, Record<'title' | 'rollingBack' | 'interrupted', MessageKey>> = {
  import: {
    title: 'importing.title',
    rollingBack: 'importing.job.takingBack',
    interrupted: 'importing.job.interrupted',
  },
  restore: { title: 'backup.restoring', rollingBack: 'backup.steps.takingBack', interrupted: 'backup.interrupted' },
};

export const jobs = perApp(({ store, services }) =>
  recordOf(JOB_NAMES, (name) => new Job(name, store, services.media)),
);

/** Runs work while the app stays in use. Returns undefined if it was cancelled. */
export async function runInBackground<Result>(
  name: JobName,
  work: Work<Result>,
  options?: WorkOptions,
): Promise<Result | undefined> {
  if (useLongWork.getState().background) throw new Problem('importing.problem.busy');
  return runLongWork(TEXTS[name].title, work, { slot: 'background', cancellable: false, ...options });
}

/** Returns whether an unfinished job was rolled back. */
async function settle(app: App, name: JobName): Promise<boolean | undefined> {
  if (!(await app.store.read(({ sql }) => readJournal(sql, name)))) return false;
  return runInBackground(name, (phaseOf) => jobs(app)[name].settle(phaseOf(TEXTS[name].rollingBack)));
}

/**
 * Follows every job. Settling needs free space, so on a full device it is retried until there is some. Sync is then
 * started here, because releasing held records is not a change that it hears of.
 */
export function settleAndSync(app: App, name: JobName): void {
  settle(app, name).then(
    () => syncNow(app),
    () => setTimeout(() => settleAndSync(app, name), MINUTE),
  );
}

/** Clears up whatever the last run left half done. It runs once, and never rejects. */
export const recoverFromCrash = perApp(async (app): Promise<void> => {
  await dropUnfinishedBackups(backupDevice(app)).catch(asProblem);
  await app.services.files.removeObsolete?.().catch(asProblem);
  for (const name of JOB_NAMES)
    if (await settle(app, name).catch(notifyFailure))
      notify({ text: translate(TEXTS[name].interrupted), failure: true });
});
