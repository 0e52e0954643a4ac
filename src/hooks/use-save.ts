import { useEffect, useRef, useState } from 'react';

import { useApp } from '@/context/app';
import { reportClosing, reportUnchanged } from '@/context/dialogs';
import { asProblem } from '@/context/notices';
import { Locked } from '@/lib/purchases';
import { InvalidInput, type FieldMessages, type Problem } from '@/lib/text/problem';
import { commit, type Operation } from '@/operations/perform';
import { openPurchases } from '@/operations/refusals';

/** An operation, or a function that asks the user first and returns undefined if they cancel. */
export type Intent<Result> = Operation<Result> | (() => Promise<Operation<Result> | undefined>);

type Save = <Result>(intent: Intent<Result>, onSaved: (result: Result) => void) => void;

export interface Saving {
  /** For a form that `onSaved` closes. Further saves are ignored while it is closing. */
  save: Save;
  saveAndStay: Save;
  /** To show beside each field. */
  errors: FieldMessages;
  /** What went wrong, where no field is at fault. */
  failure: Problem | undefined;
  clear(): void;
}

const NO_ERRORS: FieldMessages = {};

/** A double press saves once. On a refusal the form stays as it was typed. */
export function useSave(): Saving {
  const app = useApp();
  const [problem, setProblem] = useState<Problem>();
  const busy = useRef(false);

  // Clear a refusal like "That tracker was deleted" on the next commit, since sync may have resolved it.
  useEffect(() => {
    if (!problem || problem.cause || problem instanceof InvalidInput) return undefined;
    return app.store.subscribe(() => setProblem(undefined));
  }, [app, problem]);

  const refuse = (error: unknown): void => {
    if (error instanceof Locked) return openPurchases(error.productId);
    app.services.haptics('warning');
    setProblem(asProblem(error));
  };

  const attempt = <Result>(intent: Intent<Result>, onSaved: (result: Result) => void, closes: boolean): void => {
    if (busy.current) return;
    busy.current = true;
    setProblem(undefined);
    const run = async (): Promise<void> => {
      if (closes) reportClosing();
      const operation = typeof intent === 'function' ? await intent() : intent;
      // A question is a dialog of its own, so the form has to report again once it is answered.
      if (operation && closes) reportClosing();
      else reportUnchanged();
      if (operation) onSaved(await commit(app, operation));
      busy.current = closes && operation !== undefined;
    };
    run().catch((error: unknown) => {
      busy.current = false;
      reportUnchanged();
      refuse(error);
    });
  };

  return {
    save: (intent, onSaved) => attempt(intent, onSaved, true),
    saveAndStay: (intent, onSaved) => attempt(intent, onSaved, false),
    errors: problem instanceof InvalidInput ? problem.fields : NO_ERRORS,
    failure: problem instanceof InvalidInput ? undefined : problem,
    clear: () => setProblem(undefined),
  };
}
