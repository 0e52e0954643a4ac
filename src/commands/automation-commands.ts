import type { Command } from './types';

export const AUTOMATION_COMMANDS: Command[] = [];
