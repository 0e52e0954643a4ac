import { startTransition, useEffect, useState } from 'react';

import { useApp } from '@/context/app';
import { translate, useLocale } from '@/context/language';
import { useLongWork } from '@/context/long-work';
import { asProblem } from '@/context/notices';
import { useCatalog } from '@/hooks';
import type { Catalog } from '@/lib/catalog';
import type { Problem } from '@/lib/text/problem';
import { jobs } from '@/operations/jobs';
import type { IncomingFile } from '@/platform/file-picker/types';
import { openImportFile } from '@/transfer/import/open';
import type { Plan } from '@/transfer/import/outcome';
import { planImport, type Choices } from '@/transfer/import/plan';
import type { ImportFile } from '@/transfer/import/types';
import { Cancelled, type Progress } from '@/transfer/progress';

interface Planning {
  /** The last one made. It stays on show while the next is worked out. */
  plan?: Plan;
  failure?: Problem;
  /** Whether the plan or failure is up to date with the current choices. */
  settled: boolean;
  share: number;
}

interface Result extends Pick<Planning, 'plan' | 'failure'> {
  madeFor?: { choices: Choices; catalog: Catalog; busy: boolean };
}

/** Opens the input, and plans its import again whenever the choices or the user's data change. */
export function usePlan(input: IncomingFile | string | null, choices: Choices): Planning {
  const app = useApp();
  const catalog = useCatalog();
  const locale = useLocale();
  const busy = useLongWork(({ background }) => background !== null);
  const [importFile, setImportFile] = useState<ImportFile>();
  const [{ madeFor, ...result }, setResult] = useState<Result>({});
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (input !== null) openImportFile(input).then(setImportFile, (error) => setResult({ failure: asProblem(error) }));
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
      // The preview takes several frames to draw.
      startTransition(() => {
        setResult((last) => ({ ...last, ...next }));
        setShare(0);
      });
    };
    const makePlan = async (): Promise<Plan> => {
      // Finish rolling back any failed import first, so that its rows don't count as duplicates.
      await jobs(app).import.settle();
      return planImport(app.store, importFile, choices, { t: translate, locale }, progress);
    };
    makePlan().then(
      (plan) => settle(() => ({ plan })),
      (error) => settle(() => ({ failure: asProblem(error) })),
    );
    return () => {
      wanted = false;
    };
  }, [app, importFile, choices, locale, catalog, busy]);

  const settled = madeFor?.choices === choices && madeFor.catalog === catalog && !madeFor.busy && !busy;
  return { ...result, settled, share };
}
