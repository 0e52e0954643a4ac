import { button } from './test';

/** A row of the open menu, which on a phone is a sheet. */
export const menuRow = (page, name) =>
  page
    .getByRole('menu')
    .getByRole('menuitem', { name, exact: true })
    .or(page.getByRole('menuitemcheckbox', { name, exact: true }))
    .or(button(page.getByRole('dialog'), name))
    .or(page.getByRole('dialog').getByRole('checkbox', { name, exact: true }));

/** Follows submenus: `chooseFromMenu(page, 'Size', 'Wide')`. */
export async function chooseFromMenu(page, ...names) {
  // A phone's sheet keeps some of a tracker's commands a level down.
  const [first, organize] = [menuRow(page, names[0]), menuRow(page, 'Organize')];
  await first.or(organize).first().waitFor();
  if (!(await first.isVisible())) await organize.click();
  for (const name of names) await menuRow(page, name).click();
}

export const barMenu = (page, name) => page.getByRole('menubar').getByRole('menuitem', { name, exact: true });
