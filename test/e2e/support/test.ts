import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { loadOnlyAtRest } from './history';
import { startAtNoon } from './same-day';

export { expect };

/** Collects a page's console errors and uncaught exceptions. */
export function watchErrors(page, errors = []) {
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return errors;
}

export const test = base.extend({
  baseURL: process.env.APP_URL,
  /** Errors that a test provokes on purpose, such as a refused request. */
  expectedErrors: [null, { option: true }],
  context: async ({ context }, run) => {
    await startAtNoon(context);
    await run(context);
  },
  page: async ({ page, expectedErrors }, run) => {
    const errors = watchErrors(page);
    await loadOnlyAtRest(page);
    await run(page);
    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const group = (page, name) => page.getByRole('group', { name, exact: true });
export const cell = (scope, name) => scope.getByRole('gridcell', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { level: 1, name, exact: true });

export async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => ({ id, at: nodes.map((node) => node.html.slice(0, 200)) }))).toEqual([]);
}

const UNDER_MENU = ['Connect a Source', 'Recently Deleted'];

export async function goToSection(page, name) {
  const navigation = page.getByRole('navigation');
  if (!UNDER_MENU.includes(name)) return navigation.getByRole('link', { name, exact: true }).click();
  await button(navigation, 'Menu').click();
  await button(dialog(page, 'Menu'), name).click();
}
