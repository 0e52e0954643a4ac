import type { Command } from './types';

export const APP_COMMANDS: Command[] = [];
