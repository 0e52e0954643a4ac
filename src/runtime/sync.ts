import { perApp, type App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { syncStart, useSync } from '@/context/sync';
import { backgroundPacer } from '@/lib/async/pacer';
import { atMost } from '@/lib/async/waiting';
import { deviceName, replaceUsualName, syncNow } from '@/operations/sync';
import { SyncEngine } from '@/sync/engine';
import { keepInSync } from '@/sync/schedule';

/** Starts sync, which then runs for as long as the app does. */
export const startSync = perApp(async (app): Promise<void> => {
  const { store, services } = app;
  const { crypto, secrets, media, lifecycle, device, syncFolders } = services;
  // If the saved folder can't be read, act as if there is none. Choosing it again loses nothing.
  const folder = await syncFolders.remembered().catch(() => null);
  const identity = { platform: device.platform, name: () => deviceName(app), onNameTaken: replaceUsualName };
  const engine = new SyncEngine({ store, crypto, secrets, media, pause: backgroundPacer(), ...identity }, folder);
  const schedule = keepInSync(engine, { store, lifecycle, onFault: asProblem });
  useSync.setState({ ...engine.state, started: true });
  engine.subscribe((state) => useSync.setState(state));
  syncStart(app).resolve({ engine, schedule });
});

/** A slow folder only delays catching up: an entry that both devices log is still one entry. */
const LONGEST_SYNC_MS = 20_000;

export const syncBriefly = (app: App): Promise<unknown> =>
  atMost(
    LONGEST_SYNC_MS,
    startSync(app).then(() => syncNow(app)),
  );
