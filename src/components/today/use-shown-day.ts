import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';

import { dayFromIso, isoDate, type Day } from '@/lib/time/days';

/** The day that the address names, and a way to step to another. The address follows a step once that is painted. */
export function useShownDay(today: Day): [Day, (next: Day) => void] {
  const navigation = useNavigation<{ setParams(params: { day?: string }): void }>();
  const address = useLocalSearchParams<{ day?: string }>().day;
  const [shown, setShown] = useState({ address, day: address });
  const painted = useDeferredValue(shown);

  // An address that is only catching up must not undo a later step.
  if (shown.address !== address) setShown({ address, day: address === painted.day ? shown.day : address });

  useEffect(() => {
    if (painted.day !== painted.address) navigation.setParams({ day: painted.day });
  }, [navigation, painted]);

  const goTo = (next: Day): void => setShown({ address, day: next >= today ? undefined : isoDate(next) });
  return [Math.min(dayFromIso(shown.day) ?? today, today), goTo];
}
