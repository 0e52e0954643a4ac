import type { Command } from './types';

export const CHECKIN_COMMANDS: Command[] = [];
