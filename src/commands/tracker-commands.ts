import type { Command } from './types';

export const TRACKER_COMMANDS: Command[] = [];
