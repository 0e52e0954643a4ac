import { AppState, Platform, type AppStateStatus } from 'react-native';

import { perApp, type App } from '@/context/app';
import { translate, useAliases } from '@/context/language';
import { isAppLocked, isLocked, LOCK, useLock } from '@/context/lock';
import { notify } from '@/context/notices';
import { guardPreference, readPreference, setPreference, SHOW_HIDDEN, watchPreference } from '@/context/preferences';
import { aliasesOf } from '@/lib/catalog/concealment';
import { MINUTE } from '@/lib/time/days';
import { confirmOwner, lockNow, unlockWithSystem } from '@/operations/lock';

const IDLE_CHECK_MS = 5000;

/** Time counts in both directions, so that setting the clock back doesn't keep the app open. */
function isDue({ services }: App, since: number): boolean {
  const setting = readPreference(LOCK);
  return setting !== null && Math.abs(services.clock.now() - since) >= setting.afterMinutes * MINUTE;
}

function lockOnLeaving(app: App): void {
  let owesPrompt = true;

  function follow(state: AppStateStatus): void {
    const { checking, leftAt } = useLock.getState();
    const setting = readPreference(LOCK);
    if (state === 'background') {
      useLock.setState({ leftAt: leftAt ?? app.services.clock.now() });
      owesPrompt ||= !checking;
      if (!checking && setting?.afterMinutes === 0) lockNow();
    } else if (state === 'active') {
      if (leftAt !== null && isDue(app, leftAt)) lockNow();
      useLock.setState({ leftAt: null });
      if (owesPrompt && isAppLocked() && Platform.OS !== 'web') void unlockWithSystem(app);
      owesPrompt = false;
    }
    useLock.setState({ covered: Platform.OS === 'ios' && setting !== null && state !== 'active' && !checking });
  }

  AppState.addEventListener('change', follow);
  follow(AppState.currentState);
}

/** A window can stay in view for hours with nobody at it. */
function lockWhenIdle(app: App): void {
  const { lifecycle, clock } = app.services;
  if (!lifecycle.onInput) return;
  let usedAt = clock.now();
  const check = (): void => {
    if (!isLocked() && readPreference(LOCK)?.afterMinutes && isDue(app, usedAt)) lockNow();
  };
  setInterval(check, IDLE_CHECK_MS);
  lifecycle.onInput(() => {
    // Timers stand still while a computer sleeps, so the input that wakes it comes first.
    check();
    usedAt = clock.now();
  });
}

function coverInSwitcher({ services: { deviceLock, lifecycle } }: App): void {
  // It fails while Android has no activity, and is then done on coming to the front.
  const apply = (): void => void deviceLock.coverInSwitcher?.(readPreference(LOCK) !== null).catch(() => undefined);
  const renew = (): void => void (readPreference(LOCK) && apply());
  watchPreference(LOCK, apply);
  lifecycle.onResume(renew);
  renew();
}

function guardHiddenTrackers(app: App): void {
  guardPreference(SHOW_HIDDEN, (show) => {
    if (!show || !isLocked()) return true;
    void confirmOwner(app).then((passed) => setPreference(SHOW_HIDDEN, passed));
    return false;
  });
  // A notice may be about one of them.
  watchPreference(SHOW_HIDDEN, () => !readPreference(SHOW_HIDDEN) && notify(null));
  useAliases.setState({
    aliasOf: (name) =>
      readPreference(SHOW_HIDDEN)
        ? undefined
        : aliasesOf(app.store.catalog, translate).find(([one]) => one.name === name)?.[1],
  });
}

/** Runs before the first screen is drawn. */
export const startLock = perApp((app): void => {
  lockNow();
  guardHiddenTrackers(app);
  lockOnLeaving(app);
  lockWhenIdle(app);
  coverInSwitcher(app);
});
