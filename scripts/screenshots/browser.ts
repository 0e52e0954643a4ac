import { launchDevice, type BrowserDevice } from '../../test/e2e/support/devices';
import { startAt } from '../../test/e2e/support/same-day';
import { EVENING } from './data/notebook';
import type { Pass } from './passes';
import { PATIENCE_MS } from './picture';
import { followWork } from './rest';

const USUAL_FONT_SIZE = 16;

/** A browser with a pass's size, language and mode, whose pages can be waited for and checked. */
export async function launchFor(pass: Pass, profile: string, address: string): Promise<BrowserDevice> {
  const { width, height, touch, locale, scheme, textScale = 1, zoom = 1 } = pass;
  const { context, page } = await launchDevice(profile, address, {
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      `--blink-settings=defaultFontSize=${USUAL_FONT_SIZE * textScale}`,
    ],
    viewport: { width: width / zoom, height: height / zoom },
    deviceScaleFactor: zoom,
    hasTouch: touch,
    isMobile: touch,
    locale,
    timezoneId: EVENING.zone,
    colorScheme: scheme,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  // tsx wraps functions in a `__name` helper, which has to exist in the page too.
  await context.addInitScript('window.__name = (named) => named');
  await context.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
  await context.addInitScript(followWork);
  await startAt(context, EVENING.now());
  // Listening only just before the press could be too late.
  page.on('filechooser', () => undefined);
  return { context, page };
}
