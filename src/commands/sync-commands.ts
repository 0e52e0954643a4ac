import type { Command } from './types';

export const SYNC_COMMANDS: Command[] = [];
