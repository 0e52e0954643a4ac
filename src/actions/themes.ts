import type { Transaction } from '@/db/transaction';
import { living, type Catalog } from '@/lib/catalog';
import type { Stored } from '@/lib/records';
import { cleanName, nameProblem } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';
import { CURRENT_THEME_ID, currentLook, DEFAULT_LOOK, lookOf, withPreset, type Look } from '@/lib/theme/looks';

export const savedPresets = ({ records }: Catalog): Stored<'theme'>[] =>
  living(records, 'theme').filter(({ id }) => id !== CURRENT_THEME_ID);

export async function changeLook(tx: Transaction, change: Partial<Look>): Promise<void> {
  const look = lookOf({ ...currentLook(tx.catalog), ...change });
  await tx.putOver('theme', CURRENT_THEME_ID, { name: '', ...DEFAULT_LOOK }, { name: '', ...look });
}

/** Returns the new appearance, if the preset changed it. */
export async function choosePreset(tx: Transaction, preset: Look): Promise<Look['mode'] | null> {
  const before = currentLook(tx.catalog);
  const look = withPreset(before, preset);
  await changeLook(tx, look);
  return look.mode === before.mode ? null : look.mode;
}

/** Renames the preset with this id, or with no id saves the look in use as a new one. */
export async function namePreset(tx: Transaction, typed: string, id?: string): Promise<void> {
  const others = savedPresets(tx.catalog).filter((preset) => preset.id !== id);
  refuseInvalid({
    name: nameProblem(
      typed,
      others.map(({ name }) => name),
    ),
  });
  const name = cleanName(typed);
  await (id ? tx.update('theme', id, { name }) : tx.create('theme', { name, ...lookOf(currentLook(tx.catalog)) }));
}

export const deletePreset = (tx: Transaction, id: string): Promise<void> => tx.remove('theme', [id]);
