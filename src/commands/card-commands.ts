import { IMAGE_COMMANDS } from './image-commands';
import type { Command } from './types';

export const CARD_COMMANDS: Command[] = [...IMAGE_COMMANDS];
