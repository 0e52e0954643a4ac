import type { Page } from '@playwright/test';

import { settle } from './picture';

const PREFERENCES = 'notchbook.preferences';
/** Of the app's own origin, so that the browser keeps its process and compiled code. */
const OUTSIDE_THE_APP = '/metadata.json';
/** Quick to draw, and no place in the sidebar. */
const BETWEEN_STOPS = '/between-stops';

/** Runs in the page. The router takes it for the browser's Back, and builds the screens afresh as it does for a link. */
async function jumpTo(path: string): Promise<void> {
  history.replaceState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
  await new Promise((resume) => requestIdleCallback(resume, { timeout: 1000 }));
}

/** Runs in the page. Its preferences, less its memory of where it has been, or null if it holds a draft or a notice. */
function findTraces(storageKey: string): string | null {
  const hasDraft = !dispatchEvent(new Event('beforeunload', { cancelable: true }));
  if (hasDraft || document.querySelector('[aria-live]:is([role=status], [role=alert]):not(:empty)')) return null;
  const forgotten = { lastPlace: undefined, lastChart: undefined, selectedTracker: undefined };
  return JSON.stringify({ ...JSON.parse(localStorage.getItem(storageKey)!), ...forgotten });
}

const hasOverlay = (): boolean => document.querySelector('[role*=dialog], [role=menu]') !== null;

/** Opens each stop's address. A start takes most of a stop's time, so the app starts again only when it has to. */
export class Navigation {
  private started: { preferences: string; traces: string } | null = null;

  constructor(private page: Page) {}

  restartNextTime(): void {
    this.started = null;
  }

  async closeApp(): Promise<void> {
    this.restartNextTime();
    await this.page.goto(OUTSIDE_THE_APP);
  }

  get isAppClosed(): boolean {
    return this.page.url().endsWith(OUTSIDE_THE_APP);
  }

  async open(path: string, preferences: object, mayBeLoading: boolean): Promise<void> {
    const { page } = this;
    const wanted = JSON.stringify(preferences);
    if (this.started?.preferences === wanted && (await this.leavesNoTrace())) {
      await page.evaluate(jumpTo, path);
      return settle(page, mayBeLoading);
    }
    const script = await page.addInitScript(([key, all]) => localStorage.setItem(key, all), [PREFERENCES, wanted]);
    await page.goto(path);
    await script.dispose();
    await settle(page, mayBeLoading);
    const traces = await page.evaluate(findTraces, PREFERENCES);
    this.started = traces === null ? null : { preferences: wanted, traces };
  }

  private async leavesNoTrace(): Promise<boolean> {
    if ((await this.page.evaluate(findTraces, PREFERENCES)) !== this.started?.traces) return false;
    const hadOverlay = await this.page.evaluate(hasOverlay);
    await this.page.evaluate(jumpTo, BETWEEN_STOPS);
    if (!hadOverlay) return true;
    // A dialog that belongs to no address comes back in a moment.
    await settle(this.page, true);
    return !(await this.page.evaluate(hasOverlay));
  }
}
