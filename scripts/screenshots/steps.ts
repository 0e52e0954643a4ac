import type { FileChooser, Locator, Page } from '@playwright/test';

import type { MessageKey, Translate } from '@/lib/problem';

import { answerPickerWith } from '../../test/e2e/support/devices';
import { openNotebook, type Data } from './notebook';
import type { Step, Stop } from './types';

type Params = Parameters<Translate>[1];

const LONG_PRESS_MS = 900;

function control(page: Page, name: string): Locator {
  const start = new RegExp(`^${name.replace(/[^\p{L}\d ]/gu, '.')}`);
  const [button, ...others] = (['button', 'radio', 'switch', 'menuitem'] as const).map((role) =>
    page.getByRole(role, { name: start }),
  );
  return others.reduce((all, other) => all.or(other), button).last();
}

export const press =
  (key: MessageKey, params?: Params): Step =>
  ({ page, t }) =>
    control(page, t(key, params)).click();

export const pressNamed =
  (name: RegExp): Step =>
  ({ page }) =>
    page.getByRole('button', { name }).click();

export const key =
  (name: string): Step =>
  ({ page }) =>
    page.keyboard.press(name);

export const fill =
  (key: MessageKey, text: string): Step =>
  ({ page, t }) =>
    page.getByRole('textbox', { name: t(key), exact: true }).fill(text);

/** The app's own metadata is the one JSON file that the tour may fetch. */
export const fillAddress =
  (key: MessageKey): Step =>
  (visit) =>
    fill(key, new URL('/metadata.json', visit.page.url()).href)(visit);

export const type =
  (text: string): Step =>
  ({ page }) =>
    page.keyboard.insertText(text);

export const until =
  (key: MessageKey): Step =>
  ({ page, t }) =>
    page.getByRole('heading', { name: t(key) }).waitFor();

export const submit: Step = ({ page, t }) => page.getByRole('button', { name: t('common.save'), exact: true }).click();

export const choose =
  (key: MessageKey, file: Parameters<FileChooser['setFiles']>[0]): Step =>
  async ({ page, t, navigation }) => {
    // The app remembers the last file.
    navigation.restartNextTime();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control(page, t(key)).click()]);
    await chooser.setFiles(file);
  };

/** By right-click, or by a long press where there is no mouse. */
export const openMenuOf =
  (text: string): Step =>
  async ({ page }) => {
    const touch = await page.evaluate("matchMedia('(pointer: coarse)').matches");
    const item = page.getByRole('main').getByText(text, { exact: true }).first();
    if (!touch) return item.click({ force: true, button: 'right' });
    await item.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const [finger, { x, y }] = [await page.context().newCDPSession(page), (await item.boundingBox())!];
    await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    await page.waitForTimeout(LONG_PRESS_MS);
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };

export const scrub: Step = ({ page }) => page.getByRole('main').getByRole('slider').press('ArrowLeft');

export const selectEntries: Step = async ({ page }) => {
  await page.getByRole('grid').focus();
  for (const name of ['ArrowDown', 'Shift+ArrowDown']) await page.keyboard.press(name);
};

/** Has another device write the data, and joins its folder. */
export const bringIn = (...sets: Data[]): Stop => [
  '/settings/sync',
  async ({ page, folder, ids }) => {
    const publish = await openNotebook(folder);
    for (const data of sets) Object.assign(ids, await publish(data));
    await answerPickerWith(page, folder);
  },
  press('sync.choose'),
  until('sync.status.saved'),
];
