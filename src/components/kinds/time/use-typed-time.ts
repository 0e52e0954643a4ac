import { useState } from 'react';

import type { ControlProps } from '@/components/kinds/types';
import { useLocale } from '@/context/language';
import { usualTime } from '@/lib/kinds/time';
import { closestTime, readTimes } from '@/lib/time/read-time';
import { formatTimeOfDay, isoTimeOfDay } from '@/lib/time/time-of-day';

interface TypedTime {
  /** What the field shows. */
  text: string;
  type(text: string): void;
  /** The time as it was read, where the field doesn't already say so. */
  reading: string | undefined;
  /** The other time that a bare hour could mean. */
  other: string | undefined;
}

/** Keeps what was typed in the field, and reports the one time that it means, so that nothing else has to guess. */
export function useTypedTime({
  tracker,
  input,
  onInput,
  last,
}: Pick<ControlProps, 'tracker' | 'input' | 'onInput' | 'last'>): TypedTime {
  const locale = useLocale();
  const [typed, setTyped] = useState<{ text: string; input: string }>();
  const written = (time: number | undefined): string | undefined =>
    time === undefined ? undefined : formatTimeOfDay(time, locale);
  const chosen = readTimes(input).at(0);
  const text = typed?.input === input ? typed.text : (written(chosen) ?? input);
  return {
    text,
    type(next) {
      const times = readTimes(next);
      const time = closestTime(times, usualTime(tracker, { last, locale }, times[0]));
      const exact = time === undefined ? next : isoTimeOfDay(time);
      setTyped({ text: next, input: exact });
      onInput(exact);
    },
    reading: text === written(chosen) ? undefined : written(chosen),
    other: typed?.input === input ? written(readTimes(text).find((time) => time !== chosen)) : undefined,
  };
}
