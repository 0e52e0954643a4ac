import { screen, userEvent, within } from '@testing-library/react-native/pure';

import { wait } from './running';

type Name = string | RegExp;

const PRESSABLE = /^(button|link|radio|tab|switch|checkbox|menuitem|option|combobox)$/;

const user = userEvent.setup({ advanceTimers: (delay) => jest.advanceTimersByTimeAsync(delay) });

/** Without direction marks and icons, and with ordinary spaces. */
const plain = (text: string) =>
  text
    .replace(/[\u2066-\u2069\p{Private_Use}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const textIn = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(textIn).join(node.type === 'Text' ? '' : ' ');

/** What a screen reader calls it. */
export const nameOf = (view) => plain(view.props['aria-label'] ?? view.props.accessibilityLabel ?? textIn(view));

/** The topmost sheet or dialog, or else the whole screen: all that a finger can reach. */
function reachable() {
  const layers = screen.UNSAFE_root.findAll((view) => view.type === 'View' && view.props['aria-modal']);
  return layers.length > 0 ? within(layers.at(-1)) : screen;
}

function textsOn(node): string[] {
  const isCoveredScreen = node.type === 'RNSScreen' && node.props['aria-hidden'];
  if (isCoveredScreen || node.props.activityState === 0) return [];
  return node.type === 'Text' ? [plain(textIn(node))] : (node.children ?? []).flatMap(textsOn);
}

/** Each piece of text on show, in order. */
export const shown = (): string[] => [screen.toJSON()].flat().flatMap(textsOn).filter(Boolean);

/** The names of all that can be reached with this role. */
export const names = (role: Name = PRESSABLE): string[] => reachable().queryAllByRole(role).map(nameOf);

function first(views, name: Name) {
  const found = views.find((view) => (typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view))));
  if (found) return found;
  throw new Error(
    `Nothing is named ${name}. There are: ${views.map(nameOf).join(' | ')}\n\nOn show: ${shown().join(' | ')}`,
  );
}

/** The first view of this name that can be reached. With no role, it is anything that can be pressed. */
export const find = (name: Name, role: Name = PRESSABLE) => first(reachable().queryAllByRole(role), name);

export const field = (name: Name) =>
  first(
    reachable()
      .queryAllByLabelText(/./)
      .filter((view) => view.type === 'TextInput'),
    name,
  );

export async function tap(name: Name, role?: Name) {
  await user.press(find(name, role));
  await wait();
}

export async function longPress(name: Name, role?: Name) {
  await user.longPress(find(name, role), { duration: 600 });
  await wait();
}

/** Replaces what a field holds. */
export async function fill(name: Name, text: string) {
  await user.paste(field(name), text);
  await wait();
}
