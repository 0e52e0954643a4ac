import type { Command } from './types';

export const THEME_COMMANDS: Command[] = [];
