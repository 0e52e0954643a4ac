import { router, type StackNavigationState, type StackRouter } from 'expo-router';
import { useEffect } from 'react';

import { useDeferredLoaded } from '@/components/startup/deferred';
import { useLayout } from '@/context/layout';

const BEHIND_KEYS = ['today', 'week'] as const;
/** Long enough for the screen on show to have settled. */
const DELAY_MS = 400;

/** On a computer, has Today and the week sheet drawn out of sight, so that a key has only to uncover them. */
export function usePreloading(present: readonly { name: string }[], isBusy: boolean): void {
  const { dense } = useLayout();
  const canPreload = useDeferredLoaded() && dense && !isBusy;
  const missing = BEHIND_KEYS.filter((wanted) => !present.some(({ name }) => name === wanted)).join(' ');
  useEffect(() => {
    if (!canPreload || !missing) return;
    const timer = setTimeout(() => missing.split(' ').forEach((name) => router.prefetch(`/${name}` as '/')), DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPreload, missing]);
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
