import type { Command } from './types';

export const CARD_COMMANDS: Command[] = [];
