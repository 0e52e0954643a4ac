import { cp, rm } from 'node:fs/promises';

import { RELEASE_FOLDER } from '../../../scripts/release-build';
import { addressOf, serve } from '../../../scripts/serve';
import { test as base } from './test';

/** Runs on a copy of the release build, with a server of its own that the test may stop. */
export const test = base.extend({
  release: async ({ browserName }, run, info) => {
    const folder = info.outputPath(`${browserName}-release`);
    await cp(RELEASE_FOLDER, folder, { recursive: true });
    const server = await serve(folder, 0);
    const stop = () => server.close().closeAllConnections();
    await run({ folder, stop, url: addressOf(server) });
    stop();
    await rm(folder, { recursive: true });
  },
  baseURL: ({ release }, run) => run(release.url),
});

export const offlineReady = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
