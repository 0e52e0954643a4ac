import type { Command } from './types';

export const ENTRY_COMMANDS: Command[] = [];
