import { perApp, type App } from '@/context/app';
import { asProblem, notifyFailure } from '@/context/notices';
import { recoverFromCrash } from '@/operations/jobs';
import { sweepDraftMedia } from '@/operations/media';
import { fetchProducts } from '@/operations/purchases';
import { reviewRefusals } from '@/operations/review-refusals';

import { startCapture } from './auto-capture';
import { startAutomations } from './automations/running';
import { startBackups } from './backups';
import { watchFutureEntries } from './future-entries';
import { refusals } from './outside-logs';
import { startSources } from './sources';
import { startSync } from './sync';
import { startTimerNotices } from './timer-notices';
import { exchangeWithSurfaces } from './widgets/start';

/** Picks up a purchase that was approved, or made on another phone, while the app was away. */
function watchPurchases(app: App): void {
  const { billing, lifecycle } = app.services;
  if (!billing) return;
  // An unreachable store leaves ownership as it was cached.
  const refresh = (): void => void fetchProducts(app, billing).catch(() => undefined);
  lifecycle.onResume(refresh);
  refresh();
}

/** Asks the user about logs from a widget, the watch or the car that could not be saved. */
function watchRefusals(app: App): void {
  let reviewing = false;
  const review = async (): Promise<void> => {
    if (reviewing) return;
    reviewing = true;
    await reviewRefusals(app).catch(notifyFailure);
    reviewing = false;
  };
  refusals(app).subscribe(review);
  app.services.lifecycle.onResume(review);
  void review();
}

/** Starts everything that runs by itself while the app has a screen. */
export const startRuntime = perApp((app): void => {
  watchPurchases(app);
  void startSync(app);
  startCapture(app).retry();
  sweepDraftMedia(app).catch(asProblem);
  startAutomations(app);
  startTimerNotices(app);
  startSources(app);
  void recoverFromCrash(app);
  void startBackups(app);
  watchRefusals(app);
  watchFutureEntries(app);
  exchangeWithSurfaces(app.services).catch(asProblem);
});
