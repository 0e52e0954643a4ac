import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { refreshDueSources } from '@/context/source-refresh';
import type { Occasion } from '@/lib/sources/schedule';
import { MINUTE } from '@/lib/time/days';

/** Keeps connected trackers fresh while the app is open. */
export function SourcesHost(): ReactNode {
  const app = useApp();
  useEffect(() => {
    const check = (occasion: Occasion): void => void refreshDueSources(app, occasion).catch(notifyFailure);
    const wake = (): void => check('waking');
    const timer = setInterval(() => check('timer'), MINUTE);
    const stops = [
      () => clearInterval(timer),
      app.services.lifecycle.onResume(wake),
      app.services.lifecycle.onReconnect(wake),
      app.store.subscribe(({ types }) => types.has('connectedTracker') && check('timer')),
    ];
    wake();
    return () => stops.forEach((stop) => stop());
  }, [app]);
  return null;
}
