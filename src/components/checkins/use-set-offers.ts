import { useState } from 'react';

import type { TrackerForm } from '@/components/editor/use-tracker-form';
import { knownIcon } from '@/constants/icons';
import { useFormatContext } from '@/hooks';
import { describeSetOffer, setOffersFor, type SetOffer } from '@/lib/library/set-offers';

/** Adds the sets that a new tracker's name may mean to its form's readings, and gives the one that is chosen. */
export function useSetOffers(form: TrackerForm): [TrackerForm, SetOffer | undefined] {
  const format = useFormatContext();
  // A set's title, or null once the user has chosen a single tracker.
  const [picked, setPicked] = useState<string | null>();
  if (form.text === '' && picked !== undefined) setPicked(undefined);
  const sets = form.saved ? [] : setOffersFor(form.text, format, form.bestLine);
  if (sets.length === 0) return [form, undefined];

  const chosen =
    picked === null ? undefined : (sets.find(({ title }) => title === picked) ?? sets.find(({ leads }) => leads));
  const { readings, onChoose } = form.offered;
  const all = sets[0].leads ? [...sets, ...readings.keys()] : [...readings.keys(), ...sets];
  const offered: TrackerForm['offered'] = {
    readings: all.map((one) =>
      typeof one === 'number'
        ? readings[one]
        : { icon: knownIcon(one.icon), title: one.title, detail: describeSetOffer(format, one) },
    ),
    chosen: all.indexOf(chosen ?? form.offered.chosen),
    onChoose(index) {
      const one = all[index];
      setPicked(typeof one === 'number' ? null : one.title);
      if (typeof one === 'number') onChoose(one);
    },
  };
  const trackAs: TrackerForm['trackAs'] = (metric) => {
    setPicked(null);
    form.trackAs(metric);
  };
  // What the line would set on a single tracker doesn't apply to a set.
  const unmarked = chosen && { chips: [], line: { ...form.line, highlights: [] } };
  return [{ ...form, ...unmarked, offered, trackAs }, chosen];
}
