import { launchDevice } from './devices';
import { expect, test as base, watchErrors } from './test';

const SIZES = { laptop: {}, phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true } };

export const test = base.extend({
  /** Starts the laptop's or the phone's own browser, or starts it again. */
  start: async ({ baseURL }, run, info) => {
    const [contexts, errors] = [[], []];
    await run(async (device, path) => {
      const { context, page } = await launchDevice(info.outputPath(device), baseURL, SIZES[device]);
      contexts.push(context);
      watchErrors(page, errors);
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});
