import { readPreference, setPreference, type Preference } from './preferences';

export const SIDEBAR_FOLDED: Preference<boolean> = { name: 'sidebarFolded', initial: false };

export const toggleSidebar = (): void => setPreference(SIDEBAR_FOLDED, !readPreference(SIDEBAR_FOLDED));
