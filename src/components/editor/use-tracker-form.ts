import { dequal } from 'dequal';
import { useState } from 'react';

import { useLocale } from '@/context/language';
import { useCatalog } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { plainLine, readTrackerLine, type Part, type TrackerLine } from '@/lib/phrases/tracker-line';
import type { FormatContext } from '@/lib/text/format-context';
import { checkForm, type CheckedForm } from '@/lib/tracker-form/draft';
import {
  activeParts,
  newValues,
  partsRuledOut,
  savedValues,
  type ByHand,
  type FormValues,
} from '@/lib/tracker-form/values';

export interface TrackerForm {
  /** The tracker being edited. */
  saved: Tracker | undefined;
  /** What the Name field holds. */
  text: string;
  line: TrackerLine;
  chips: Part[];
  values: FormValues;
  checked: CheckedForm;
  edited: boolean;
  type(text: string): void;
  dismiss(part: Part): void;
  set(values: ByHand): void;
  reset(): void;
}

function readForm(
  saved: Tracker | undefined,
  { text, dismissed, byHand }: { text: string; dismissed: Part[]; byHand: ByHand },
  context: Pick<FormatContext, 'catalog' | 'locale'>,
): Pick<TrackerForm, 'line' | 'chips' | 'values' | 'checked'> & { changed: boolean } {
  const whole = saved ? plainLine(text) : readTrackerLine(text, context, dismissed);
  const ruledOut = saved ? [] : partsRuledOut(whole, byHand);
  const line = ruledOut.length > 0 ? readTrackerLine(text, context, [...dismissed, ...ruledOut]) : whole;
  const savedUnit = { unitId: saved?.unitId ?? null };
  const values = saved
    ? { ...savedValues(saved, byHand.unit ?? savedUnit, context), name: line.name, ...byHand }
    : newValues(line, byHand, context);
  const untouched = saved ? savedValues(saved, savedUnit, context) : newValues(plainLine(''), {}, context);
  const checked = checkForm(values, context, saved?.id);
  return { line, chips: activeParts(line, byHand), values, checked, changed: !dequal(values, untouched) };
}

/** Stores only the user's edits. The rest derives from the typed line or the saved tracker, which sync may change. */
export function useTrackerForm(saved: Tracker | undefined, firstLine: string): TrackerForm {
  const catalog = useCatalog();
  const locale = useLocale();
  const [typed, setTyped] = useState<string>();
  const [dismissed, setDismissed] = useState<Part[]>([]);
  const [byHand, setByHand] = useState<ByHand>({});

  const text = typed ?? saved?.name ?? firstLine;
  const { changed, ...read } = readForm(saved, { text, dismissed, byHand }, { catalog, locale });

  return {
    ...read,
    saved,
    text,
    edited: (typed !== undefined || Object.keys(byHand).length > 0) && changed,
    type: (next) => {
      setTyped(next);
      if (!next) setDismissed([]);
    },
    dismiss: (part) => setDismissed((parts) => [...parts, part]),
    set: (changes) => setByHand((earlier) => ({ ...earlier, ...changes })),
    reset: () => {
      setTyped('');
      setDismissed([]);
      setByHand({});
    },
  };
}
