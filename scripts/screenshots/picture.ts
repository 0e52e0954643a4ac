import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findSpiltText } from './spilt-text';

const SETTLE_MS = 350;
const MOST_SCREENFULS = 3;

export async function settle(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(
    () => !document.querySelector('[role=progressbar]:not([aria-valuenow]), [aria-busy=true]'),
  );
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
