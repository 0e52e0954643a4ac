import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { perApp, useApp } from '@/context/app';
import { useInPicture } from '@/context/pictures';

const onScreen = perApp(() => new Map<string, unknown>());

/**
 * An image is drawn afresh, so it would lose what the user did to a view, such as zooming a map. On the screen this
 * returns `value`. In an image it returns the value that the screen has under the same key.
 */
export function useAsShown<Value>(key: string, value: Value): Value {
  const shown = onScreen(useApp());
  const inPicture = useInPicture();
  useFocusEffect(
    useCallback(() => {
      if (!inPicture) shown.set(key, value);
    }, [shown, inPicture, key, value]),
  );
  return inPicture && shown.has(key) ? (shown.get(key) as Value) : value;
}
