import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

import { findSpiltText } from './spilt-text';

declare const axe: typeof Axe;

export const PATIENCE_MS = 60_000;

export const settle = (page: Page, mayBeLoading = false): Promise<void> =>
  page.evaluate((given) => comeToRest(...given), [PATIENCE_MS, mayBeLoading] as const);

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

/** Runs in the page. */
async function findViolations(): Promise<string[]> {
  const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
  return violations.map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}

/** Pictures the screen as `name.png`, and what lies below as `name.2.png` and so on. Returns what is wrong with it. */
export async function picture(page: Page, name: string, screenfuls: number): Promise<string[]> {
  await page.screenshot({ path: `${name}.png` });
  const faults = [...(await page.evaluate(findSpiltText)), ...(await page.evaluate(findViolations))];
  for (let screenful = 2; screenful <= screenfuls && (await page.evaluate(scrollOn)); screenful++) {
    await settle(page, true);
    await page.screenshot({ path: `${name}.${screenful}.png` });
  }
  return faults;
}
