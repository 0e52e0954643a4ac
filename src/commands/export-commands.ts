import type { Command } from './types';

export const EXPORT_COMMANDS: Command[] = [];
