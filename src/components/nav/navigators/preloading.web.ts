import { router, type Href, type StackNavigationState, type StackRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { currentTarget } from '@/commands/targets';
import { useDeferredLoaded } from '@/components/startup/deferred';
import { useApp } from '@/context/app';
import { useCurrentPage } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { queryCache } from '@/queries/cache';

/** What a computer's keys open, by the name of its route. */
const BEHIND_KEYS: Record<string, Href> = {
  '(sheets)/search': '/search',
  '(forms)/new-tracker': '/new-tracker',
  today: '/today',
  week: '/week',
};
/** Long enough for the screen on show to have settled. */
const DELAY_MS = { quickLog: 200, behindKeys: 400 };

function useQuickLogPreloaded(canPreload: boolean): void {
  const app = useApp();
  useEffect(() => {
    if (!canPreload) return;
    let timer: ReturnType<typeof setTimeout>;
    const preload = (): void => {
      const id = currentTarget(app).trackerId;
      if (id) router.prefetch({ pathname: '/log/[id]', params: { id } });
    };
    const preloadSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(preload, DELAY_MS.quickLog);
    };
    const stops = [useCurrentPage.subscribe(preloadSoon), queryCache(app).changes.subscribe(preloadSoon)];
    preloadSoon();
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [app, canPreload]);
}

/** Has Quick Log for the tracker on show drawn out of sight, and on a computer whatever else a key has to uncover. */
export function usePreloading(present: readonly { name: string }[], isBusy: boolean): void {
  const { dense } = useLayout();
  const canPreload = useDeferredLoaded() && !isBusy;
  useQuickLogPreloaded(canPreload);

  const missing = Object.keys(BEHIND_KEYS).filter((wanted) => !present.some(({ name }) => name === wanted));
  const isDue = canPreload && dense && missing.length > 0;
  const preload = useEffectEvent(() => missing.forEach((name) => router.prefetch(BEHIND_KEYS[name])));
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(preload, DELAY_MS.behindKeys);
    return () => clearTimeout(timer);
  }, [isDue]);
}

export type StackState = StackNavigationState<Record<string, object | undefined>>;
type Stack = ReturnType<typeof StackRouter>;

/** The router opens a preloaded screen as it is, which would lose the day that was asked for. */
export const withAskedParams = (stack: Stack): Pick<Stack, 'getStateForAction'> => ({
  getStateForAction(state, action, options) {
    if (action.type !== 'POP_TO' && action.type !== 'REPLACE') return stack.getStateForAction(state, action, options);
    const { name, params } = action.payload;
    const preloadedRoutes = state.preloadedRoutes.map((route) => (route.name === name ? { ...route, params } : route));
    return stack.getStateForAction({ ...state, preloadedRoutes }, action, options);
  },
});
