import { useState } from 'react';

import { useCalendar, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog/types';
import type { Part } from '@/lib/phrases/tracker-line';
import type { Metric } from '@/lib/topics/metrics';
import { withGoalOfDose } from '@/lib/trackers/form/dose';
import { describeOffer } from '@/lib/trackers/form/offers';
import {
  newTrackerState,
  savedTrackerState,
  withPick,
  type FormInput,
  type FormState,
} from '@/lib/trackers/form/state';
import type { ByHand } from '@/lib/trackers/form/values';
import { withSettingsConverted } from '@/lib/units/typed-settings';

import type { ReadingListProps } from './reading-list';

export interface TrackerForm extends Pick<FormState, 'line' | 'bestLine' | 'chips' | 'values' | 'checked'> {
  /** The tracker being edited. */
  saved: Tracker | undefined;
  /** What the Name field holds. */
  text: string;
  offered: ReadingListProps;
  edited: boolean;
  type(text: string): void;
  dismiss(part: Part): void;
  trackAs(metric: Metric): void;
  set(values: ByHand): void;
  reset(): void;
}

const UNTOUCHED = { dismissed: [], byHand: {} };

/** Holds only what the user did. The rest follows from the line, or from the saved tracker as sync changes it. */
export function useTrackerForm(saved: Tracker | undefined, firstLine: string): TrackerForm {
  const format = useFormatContext();
  const { today } = useCalendar();
  const [typed, setTyped] = useState<string>();
  const [choices, setChoices] = useState<Omit<FormInput, 'text'>>(UNTOUCHED);

  const text = typed ?? saved?.name ?? firstLine;
  const input = { ...choices, text };
  const { changed, offers, chosen, ...state } = saved
    ? savedTrackerState(saved, input, format)
    : newTrackerState(input, { ...format, today });
  const trackAs = (metric: Metric): void => setChoices((earlier) => withPick(earlier, metric));

  return {
    ...state,
    saved,
    text,
    offered: {
      readings: offers.map(({ checked }) => describeOffer(format, checked)),
      chosen,
      onChoose: (index) => index !== chosen && trackAs(offers[index].metric),
    },
    edited: (typed !== undefined || choices !== UNTOUCHED) && changed,
    type: (next) => {
      setTyped(next);
      if (!next) setChoices((earlier) => ({ ...earlier, dismissed: [] }));
    },
    dismiss: (part) => setChoices(({ dismissed, byHand }) => ({ dismissed: [...dismissed, part], byHand })),
    trackAs,
    set: (changes) =>
      setChoices((earlier) => ({
        ...earlier,
        byHand: saved
          ? withSettingsConverted(saved, earlier.byHand, withGoalOfDose(saved, changes, format), format)
          : { ...earlier.byHand, ...changes },
      })),
    reset: () => {
      setTyped('');
      setChoices(UNTOUCHED);
    },
  };
}
