import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findSpiltText } from './spilt-text';

const LOADING = '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]';
const SETTLE_MS = 350;
const MOST_SCREENFULS = 3;

/** Waits until nothing is loading and the page has stopped changing. */
export async function settle(page: Page): Promise<void> {
  const size = (): Promise<number> => page.evaluate(() => document.body.innerHTML.length);
  let before: number;
  do {
    await page.locator(LOADING).first().waitFor({ state: 'detached' });
    before = await size();
    await page.waitForTimeout(SETTLE_MS);
  } while (before !== (await size()));
}

/** Runs in the page. Scrolls the largest pane in front by a screenful, if much of it is still below. */
function scrollOn(): boolean {
  const top = [...document.querySelectorAll('[role=dialog], [role=alertdialog], [role=menu]')].at(-1) ?? document.body;
  const [pane] = [...top.querySelectorAll('div')]
    .filter((box) => getComputedStyle(box).overflowY === 'auto')
    .sort((a, b) => b.clientWidth * b.clientHeight - a.clientWidth * a.clientHeight);
  if (!pane || pane.scrollHeight - pane.scrollTop - pane.clientHeight < 120) return false;
  pane.scrollTop += pane.clientHeight - 40;
  return true;
}

/** Pictures the screen as `name.png`, and what lies below as `name.2.png` and so on. Returns what is wrong with it. */
export async function picture(page: Page, name: string): Promise<string[]> {
  await page.screenshot({ path: `${name}.png` });
  const spilt = await page.evaluate(findSpiltText);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  for (let screenful = 2; screenful <= MOST_SCREENFULS && (await page.evaluate(scrollOn)); screenful++) {
    await settle(page);
    await page.screenshot({ path: `${name}.${screenful}.png` });
  }
  return [...spilt, ...violations.map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`)];
}
