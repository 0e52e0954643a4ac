export { MenuTitles as LiveMenus } from './menu-titles';
