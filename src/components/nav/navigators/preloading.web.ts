import { router, type Href, type StackNavigationState, type StackRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { currentTarget } from '@/commands/targets';
import { useDeferredLoaded } from '@/components/startup/deferred';
import { useApp } from '@/context/app';
import { useCurrentPage } from '@/context/current-page';
import { useLayout } from '@/context/layout';
import { queryCache } from '@/queries/cache';

/** What a computer's keys open, by the name of its route. The likeliest comes first, since they are drawn in turn. */
const BEHIND_KEYS: Record<string, Href> = {
  '(sheets)/search': '/search',
  '(forms)/new-tracker': '/new-tracker',
  today: '/today',
  week: '/week',
};
/** Long enough for the screen on show to have been painted with its answers. */
const DELAY_MS = 150;

/** Has Quick Log for the tracker on show drawn out of sight, and on a computer whatever else a key has to uncover. */
export function usePreloading(present: readonly { name: string }[], isBusy: boolean): void {
  const app = useApp();
  const canPreload = useDeferredLoaded() && !isBusy;

  const preload = useEffectEvent(() => {
    const id = currentTarget(app).trackerId;
    // This replaces the one that was drawn for another tracker, or before a change.
    if (id) router.prefetch({ pathname: '/log/[id]', params: { id } });
    if (!useLayout.getState().dense) return;
    for (const [route, href] of Object.entries(BEHIND_KEYS))
      if (!present.some(({ name }) => name === route)) router.prefetch(href);
  });

  useEffect(() => {
    if (!canPreload) return;
    let timer = setTimeout(preload, DELAY_MS);
    const startOver = (): void => {
      clearTimeout(timer);
      timer = setTimeout(preload, DELAY_MS);
    };
    const stops = [useCurrentPage.subscribe(startOver), queryCache(app).changes.subscribe(startOver)];
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [app, canPreload]);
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
