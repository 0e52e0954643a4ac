import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const MARGIN = { scrollMargin: '300px' } as IntersectionObserverInit;

export function useNear(view: RefObject<View | null>, fromTheStart = false): boolean {
  const [near, setNear] = useState(fromTheStart);
  if (fromTheStart && !near) setNear(true);

  useEffect(() => {
    if (near) return;
    const observer = new IntersectionObserver(
      (sights) => sights.some((one) => one.isIntersecting) && setNear(true),
      MARGIN,
    );
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view, near]);
  return near;
}
