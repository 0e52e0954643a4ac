import { useEffect, useState } from 'react';

import { useApp } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { useImportJob } from '@/context/long-work';
import { asProblem } from '@/context/notices';
import { useCatalog } from '@/hooks/use-catalog';
import type { Catalog } from '@/lib/catalog';
import type { Problem } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';
import { settleImport } from '@/transfer/import/job';
import { openImportFile } from '@/transfer/import/open';
import type { Plan } from '@/transfer/import/outcome';
import { planImport, type Choices } from '@/transfer/import/plan';
import { clearRuns } from '@/transfer/import/sorter';
import type { ImportFile } from '@/transfer/import/types';
import { Cancelled, type Progress } from '@/transfer/progress';

interface Planning {
  importFile?: ImportFile;
  /** The last one made. It stays on show while the next is worked out. */
  plan?: Plan;
  failure?: Problem;
  /** Whether the plan or the failure answers the present choices. */
  settled: boolean;
  share: number;
}

interface Result extends Pick<Planning, 'plan' | 'failure'> {
  madeFor?: { choices: Choices; catalog: Catalog; busy: boolean };
}

/** Settles when the last plan has stopped and given up its scratch files. */
let scratchIsFree: Promise<unknown> = Promise.resolve();

const isBusy = (): boolean => useImportJob.getState().job !== null;

/** Opens the input, and plans its import again whenever the choices or the user's data change. */
export function usePlan(input: IncomingFile | string | null, choices: Choices): Planning {
  const { store, services } = useApp();
  const { scratch } = services.files;
  const catalog = useCatalog();
  const locale = useLocale();
  const busy = useImportJob(({ job }) => job !== null);
  const [importFile, setSource] = useState<ImportFile>();
  const [{ madeFor, ...result }, setResult] = useState<Result>({});
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (input !== null)
      openImportFile(input, translate).then(setSource, (error) => setResult({ failure: asProblem(error) }));
  }, [input]);

  useEffect(() => {
    // A plan made during a job would be out of date at its end.
    if (!importFile || busy) return;
    let wanted = true;
    const progress: Progress = (done) => {
      if (!wanted) throw new Cancelled();
      setShare(done);
    };
    const settle = (outcome: () => Result): void => {
      if (!wanted) return;
      const next = { failure: undefined, ...outcome(), madeFor: { choices, catalog, busy } };
      setResult((last) => ({ ...last, ...next }));
      setShare(0);
    };
    const makePlan = async (): Promise<Plan> => {
      progress(0);
      // Rows that a failed import has yet to take back must not count as already here.
      if (!isBusy()) await settleImport(store);
      return planImport({ store, scratch }, importFile, choices, { t: translate, locale }, progress);
    };
    const planning = scratchIsFree.then(makePlan).then(
      (plan) => settle(() => ({ plan })),
      (error) => settle(() => ({ failure: asProblem(error) })),
    );
    return () => {
      wanted = false;
      // A job may be writing this plan, and clears up after itself.
      scratchIsFree = planning.then(() => (isBusy() ? undefined : clearRuns(scratch)));
    };
  }, [store, scratch, importFile, choices, locale, catalog, busy]);

  const settled = madeFor?.choices === choices && madeFor.catalog === catalog && !madeFor.busy && !busy;
  return { ...result, importFile, settled, share };
}
