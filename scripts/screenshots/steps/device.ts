import { startAt } from '../../../test/e2e/support/same-day';
import { EVENING } from '../data/notebook';
import type { Step } from '../types';

// What the browser and the world around it do. Each lasts until the stop ends.

/** Goes before the stop's address. */
export const prefer =
  (name: string, value: unknown): Step =>
  ({ preferences }) =>
    (preferences[name] = value);

/** A switch of the dev panel. Goes before the stop's address. */
export const standIn = (label: string, behaviour: string): Step => prefer(`dev.${label}`, behaviour);

export const expecting =
  (error: RegExp): Step =>
  ({ expectedErrors }) =>
    expectedErrors.push(error);

export const beforeStart =
  (script: () => unknown): Step =>
  async ({ page, navigation, cleanUps }) => {
    const added = await page.addInitScript(script);
    navigation.restartNextTime();
    cleanUps.push(() => added.dispose());
  };

export const inPage =
  (script: (given: string) => unknown, given = ''): Step =>
  (visit) => {
    visit.altered = true;
    return visit.page.evaluate(script, given);
  };

/** Goes before an address. */
export const later =
  (ms: number): Step =>
  async ({ page, navigation, cleanUps }) => {
    const added = await startAt(page.context(), EVENING.now() + ms);
    navigation.restartNextTime();
    cleanUps.push(() => added.dispose());
  };

/** All other permissions are blocked. */
export const allowOnly =
  (...permissions: string[]): Step =>
  ({ page, cleanUps }) => {
    cleanUps.push(() => page.context().clearPermissions());
    return page.context().grantPermissions(permissions);
  };

export const STATION = '/station.json';

const READINGS = {
  name: 'Garden',
  current: { temperature: 21.5, humidity: 64, pressure: 1013, sky: 'light rain' },
  hours: [{ temperature: 20 }, { temperature: 18.5 }],
};

export const stationAnswers =
  (status: number): Step =>
  ({ page, cleanUps, expectedErrors }) => {
    expectedErrors.push(new RegExp(`status of ${status}`));
    cleanUps.push(() => page.unrouteAll());
    return page.route(`**${STATION}*`, (route) => route.fulfill({ status, json: READINGS }));
  };

export const secondWindow: Step = async (visit) => {
  const second = await visit.page.context().newPage();
  visit.cleanUps.push(() => second.close());
  visit.page = second;
  await second.goto('/');
};

/** The browser takes a worker at another address for a new release. It goes on waiting after the stop. */
export const nextRelease: Step = async (visit) => {
  await visit.page.waitForFunction(() => navigator.serviceWorker.controller);
  await inPage(() => navigator.serviceWorker.register('/service-worker.js?next'))(visit);
};

/** Makes the next address a new start, whatever the app is in the middle of. */
export const restart: Step = (visit) => {
  visit.navigation.restartNextTime();
};

/** As on a device that was never given the folder's key. */
export const forgetKeys = inPage(() => void indexedDB.deleteDatabase('notchbook-secrets'));

export const followLink = (fragment: string): Step => inPage((hash) => (location.hash = hash), fragment);
