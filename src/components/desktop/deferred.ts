export { AboutSheet } from './about-sheet';
export { LiveMenus } from './live-menus';
export { ShortcutSheet } from './shortcut-sheet';
