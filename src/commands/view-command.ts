import type { Command } from './types';

/** A command that a view implements. It applies when the target has a handler for the command's id. */
export const viewCommand = (command: Omit<Command, 'run'>): Command => ({
  ...command,
  when: (context) => context.handlers?.[command.id] !== undefined && (command.when?.(context) ?? true),
  run: ({ handlers }) => handlers?.[command.id]?.(),
});
