import { useRef, useState } from 'react';

import { useApp } from '@/context/app';
import { asProblem } from '@/context/notices';
import { commit, type Deed } from '@/context/perform';
import { openPurchases } from '@/context/refusals';
import { InvalidInput, type FieldMessages, type Problem } from '@/lib/problem';
import { Locked } from '@/lib/purchases';

export interface Saving {
  /** Calls `onSaved` after the commit. On a refusal the form stays as it was typed. */
  save<Result>(deed: Deed<Result>, onSaved: (result: Result) => void): void;
  /** To show beside each field. */
  errors: FieldMessages;
  /** What went wrong, where no field is at fault. */
  failure: Problem | undefined;
  clear(): void;
}

const NO_ERRORS: FieldMessages = {};

export function useSave(): Saving {
  const app = useApp();
  const [problem, setProblem] = useState<Problem>();
  const underWay = useRef(false);

  const refuse = (error: unknown): void => {
    if (error instanceof Locked) return openPurchases(error.productId);
    app.services.haptics('warning');
    setProblem(asProblem(error));
  };

  const save: Saving['save'] = (deed, onSaved) => {
    // A double press saves once.
    if (underWay.current) return;
    underWay.current = true;
    setProblem(undefined);
    void commit(app, deed)
      .then(onSaved, refuse)
      .finally(() => {
        underWay.current = false;
      });
  };

  return {
    save,
    errors: problem instanceof InvalidInput ? problem.fields : NO_ERRORS,
    failure: problem instanceof InvalidInput ? undefined : problem,
    clear: () => setProblem(undefined),
  };
}
