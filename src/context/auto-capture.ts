import { create } from 'zustand';

import { CaptureQueue } from '@/actions/capture-queue';
import type { Readiness } from '@/lib/auto-capture/obstacles';
import type { CaptureJob } from '@/lib/auto-capture/rules';
import type { Services } from '@/platform/types';

import type { App } from './app';
import { asProblem } from './notices';

export const useAutoCapture = create<{ readiness?: Readiness; waiting: CaptureJob[] }>(() => ({ waiting: [] }));

/** Asks the system again, since permissions change outside the app. */
export async function checkReadiness({ location, calendar, weather }: Services): Promise<Readiness> {
  const readiness = {
    location: await location.permission.status(),
    calendar: (await calendar.permission?.status()) ?? null,
    weatherNeeds: weather.needs(),
  };
  useAutoCapture.setState({ readiness });
  return readiness;
}

let queue: CaptureQueue | undefined;

/** Starts capturing, once, for as long as the app runs. It needs no screen. */
export function startCapture({ store, services }: App): CaptureQueue {
  if (queue) return queue;
  queue = new CaptureQueue(store, services, {
    onWaiting(waiting) {
      useAutoCapture.setState({ waiting });
      checkReadiness(services).catch(asProblem);
    },
    onFault: asProblem,
  });
  services.lifecycle.onReconnect(queue.retry);
  services.lifecycle.onResume(queue.retry);
  queue.retry();
  return queue;
}
