import type { Command } from './types';

export const IMPORT_COMMANDS: Command[] = [];
