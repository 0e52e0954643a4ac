import { isBranch, valueAt, type FieldPath } from './fields';

/** What tells a list's item from the others, such as its "currency" being "USD". */
export interface ItemName {
  key: string;
  value: string;
}

/** One for each step of a path. Null where the step isn't into a list, or the list goes by position. */
export type ItemNames = (ItemName | null)[];

const NAMING_KEY = /(?:code|currency|symbol|ticker|name|slug|key|label|title|moneda|nombre|codigo)$/i;
const ID_KEY = /(?:^|[@_-])id$|[a-z]Id$|^ID$/;
const TIME_KEY = /time|date|(?:^|[@_])(?:dt|ts|at)$/i;
const CODE = /^[A-Z]{3,8}$/;
const FEWEST_IN_TIMELINE = 3;

const itemsOf = (list: unknown): unknown[] => (Array.isArray(list) ? list : [list]);

function textAt(item: unknown, key: string): string {
  const value = valueAt(item, [key]);
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Whether each text sorts after the last, or each before it. */
function isOrdered(texts: readonly string[]): boolean {
  const rest = texts.slice(1);
  return rest.every((text, place) => text > texts[place]) || rest.every((text, place) => text < texts[place]);
}

function nameOf(items: readonly unknown[], index: number): ItemName | null {
  const item = items.at(index);
  if (!isBranch(item)) return null;
  const column = (key: string): string[] => items.map((other) => textAt(other, key));
  const unique = Object.keys(item).filter(
    (key) => textAt(item, key) && column(key).filter((text) => text === textAt(item, key)).length === 1,
  );
  const times = unique.filter((key) => TIME_KEY.test(key) || /^\d{4}-\d\d-\d\d/.test(textAt(item, key)));
  // The first or last item of a timeline means "the newest", whichever that is.
  const mayBeNewest = index <= 0 && times.some((key) => isOrdered(column(key)));
  if (mayBeNewest && items.length >= FEWEST_IN_TIMELINE) return null;
  const identifies = (key: string): boolean => ID_KEY.test(key) || column(key).every((text) => CODE.test(text));
  const key =
    unique.find((one) => NAMING_KEY.test(one)) ??
    (items.length > 1 && !mayBeNewest ? unique.find(identifies) : undefined);
  return key === undefined ? null : { key, value: textAt(item, key) };
}

export const namesAlong = (tree: unknown, path: FieldPath): ItemNames =>
  path.map((step, depth) =>
    typeof step === 'number' ? nameOf(itemsOf(valueAt(tree, path.slice(0, depth))), step) : null,
  );

/** The path with each named item at the place that it has now. Null if one of them is gone. */
export function followNames(tree: unknown, path: FieldPath, names: ItemNames = []): FieldPath | null {
  const followed = [...path];
  for (const [depth, name] of names.entries()) {
    if (!name) continue;
    const items = itemsOf(valueAt(tree, followed.slice(0, depth)));
    const place = items.findIndex((item) => textAt(item, name.key) === name.value);
    if (place < 0) return null;
    // The picker counts a list's last item from the end.
    followed[depth] = place > 0 && place === items.length - 1 ? -1 : place;
  }
  return followed;
}
