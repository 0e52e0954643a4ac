import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native/pure';

export type Name = string | RegExp;

const PRESSABLE = /^(button|link|radio|tab|switch|checkbox|menuitem|option)$/;

// Telling whether a view is hidden is slow, so it is asked last, and of as few as possible.
const EVEN_HIDDEN = { includeHiddenElements: true };
const isVisible = (view) => !isHiddenFromAccessibility(view);

/** Without direction marks and icons, and with ordinary spaces. */
const plain = (text: string) =>
  text
    .replace(/[\u2066-\u2069\p{Private_Use}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const textIn = (node): string =>
  typeof node === 'string' ? node : (node.children ?? []).map(textIn).join(node.type === 'Text' ? '' : ' ');

// React Native translates `aria-label` in these components. Other native views never hear of it.
const READS_ARIA = ['View', 'Text', 'TextInput', 'Image'];

/** What a screen reader calls a view. */
export function nameOf(view) {
  const { 'aria-label': ariaLabel, accessibilityLabel } = view.props;
  return plain((READS_ARIA.includes(view.type) && ariaLabel) || accessibilityLabel || textIn(view));
}

/** What a screen reader gives as its value. */
export const valueOf = (view) => plain(view.props['aria-valuetext'] ?? view.props.value ?? textIn(view));

/** The topmost sheet or dialog, or else the whole screen: all that a finger can reach. */
export const topLayer = () =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && view.props['aria-modal']).at(-1) ??
  screen.UNSAFE_root;

const withRole = (role: Name) => within(topLayer()).queryAllByRole(role, EVEN_HIDDEN);

function textsOn(node): string[] {
  const isCoveredScreen = node.type === 'RNSScreen' && node.props['aria-hidden'];
  if (isCoveredScreen || node.props.activityState === 0) return [];
  return node.type === 'Text' ? [plain(textIn(node))] : (node.children ?? []).flatMap(textsOn);
}

/** Each piece of text on show, in order. */
export const shown = (): string[] => [screen.toJSON() ?? []].flat().flatMap(textsOn).filter(Boolean);

/** The names of all that can be reached with this role. */
export const names = (role: Name = PRESSABLE): string[] => withRole(role).filter(isVisible).map(nameOf);

function first(views, name: Name) {
  const isNamed = (view) => (typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view)));
  const found = views.find((view) => isNamed(view) && isVisible(view));
  if (found) return found;
  const others = views.filter(isVisible).map(nameOf);
  throw new Error(`Nothing is named ${name}. There are: ${others.join(' | ')}\n\nOn show: ${shown().join(' | ')}`);
}

/** The first view of this name that can be reached. With no role, it is anything that can be pressed. */
export const find = (name: Name, role: Name = PRESSABLE) => first(withRole(role), name);

/** A text field, or another native input by its type. */
export function field(name: Name, type = 'TextInput') {
  return first(topLayer().findAllByType(type), name);
}

/** The nearest view that passes a test, going outward from `view` itself. */
export function around(view, passes) {
  if (!view) throw new Error(`No view passes ${passes}`);
  return passes(view) ? view : around(view.parent, passes);
}
