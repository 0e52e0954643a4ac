import type { Command } from './types';

export const SOURCE_COMMANDS: Command[] = [];
