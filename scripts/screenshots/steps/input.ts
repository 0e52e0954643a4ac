import type { FileChooser, Locator } from '@playwright/test';

import type { MessageKey } from '@/lib/text/problem';

import { settle } from '../picture';
import type { Params } from '../strings';
import type { Step, Visit } from '../types';
import { byTouch } from './looking';

export type ChosenFile = Parameters<FileChooser['setFiles']>[0];

const LONG_PRESS_MS = 900;
const ROLES = ['button', 'link', 'radio', 'switch', 'checkbox', 'menuitem', 'menuitemcheckbox'] as const;

/** The topmost control of just that name, or else one whose name starts so. */
async function control({ page }: Visit, pattern: string): Promise<Locator> {
  const named = (name: RegExp): Locator =>
    ROLES.map((role) => page.getByRole(role, { name })).reduce((all, other) => all.or(other));
  const exact = named(new RegExp(`^${pattern}$`));
  return ((await exact.count()) > 0 ? exact : named(new RegExp(`^${pattern}`))).last();
}

/** For a name that is the user's own, or the dev panel's. */
export const pressNamed =
  (pattern: string): Step =>
  async (visit) =>
    (await control(visit, pattern))[visit.touch ? 'tap' : 'click']();

export const press =
  (key: MessageKey, params?: Params): Step =>
  (visit) =>
    pressNamed(visit.words(key, params))(visit);

export const submit = press('common.save');

export const key =
  (name: string): Step =>
  ({ page }) =>
    page.keyboard.press(name);

export const fillNamed =
  (pattern: string, text: string): Step =>
  ({ page }) => {
    const name = new RegExp(`^${pattern}$`);
    return page.getByRole('textbox', { name }).or(page.getByRole('combobox', { name })).last().fill(text);
  };

export const fill =
  (key: MessageKey, text: string): Step =>
  (visit) =>
    fillNamed(visit.words(key), text)(visit);

/** An address of the app's own, since the tour may fetch no other. */
export const fillAddress =
  (key: MessageKey, path: string): Step =>
  (visit) =>
    fill(key, new URL(visit.page.url()).origin + path)(visit);

export const type =
  (text: string): Step =>
  ({ page }) =>
    page.keyboard.insertText(text);

export const fileOf = (name: string, content: string | Uint8Array): ChosenFile => ({
  name,
  mimeType: '',
  buffer: Buffer.from(content),
});

export const choose =
  (key: MessageKey, file: ChosenFile): Step =>
  async (visit) => {
    // The app remembers the last file.
    visit.navigation.restartNextTime();
    const [chooser] = await Promise.all([visit.page.waitForEvent('filechooser'), press(key)(visit)]);
    await chooser.setFiles(file);
  };

/** Holds a file over whatever has the focus. */
export const dragFileIn: Step = ({ page, navigation }) => {
  navigation.restartNextTime();
  return page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([], 'river.jpg', { type: 'image/jpeg' }));
    for (const name of ['dragenter', 'dragover'])
      document.activeElement!.dispatchEvent(new DragEvent(name, { dataTransfer, bubbles: true, cancelable: true }));
  });
};

export const paste =
  (text: string): Step =>
  ({ page, navigation }) => {
    navigation.restartNextTime();
    return page.evaluate((copied) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', copied);
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    }, text);
  };

/** By right-click, or by a long press where there is no mouse. */
export const openMenuOf =
  (pattern: string): Step =>
  async ({ page, touch }) => {
    const item = page
      .getByRole('main')
      .getByText(new RegExp(`^${pattern}$`))
      .filter({ visible: true })
      .first();
    await item.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await settle(page);
    if (!touch) return item.click({ force: true, button: 'right' });
    const [finger, { x, y }] = [await page.context().newCDPSession(page), (await item.boundingBox())!];
    await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    // By the page's own timers, which a busy machine holds up as much as the app's.
    await page.evaluate((ms) => new Promise((resume) => setTimeout(resume, ms)), LONG_PRESS_MS);
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };

/** A menu that is a sheet keeps these commands one step further in. */
export const organize = byTouch(press('trackers.commands.organize'));

export const pointAt =
  (key: MessageKey): Step =>
  async (visit) => {
    await (await control(visit, visit.words(key))).hover();
    await visit.page.getByRole('tooltip', { includeHidden: true }).waitFor();
  };

export const scrub: Step = ({ page }) => page.getByRole('main').getByRole('slider').press('ArrowLeft');

export const selectEntries: Step = async ({ page }) => {
  await page.getByRole('grid').focus();
  for (const name of ['ArrowDown', 'Shift+ArrowDown']) await page.keyboard.press(name);
};
