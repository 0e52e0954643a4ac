import type { Command } from './types';

/** A command that only a view can carry out. It applies where the subject has a handler under its id. */
export const viewCommand = (command: Omit<Command, 'run'>): Command => ({
  ...command,
  when: (context) => context.handlers?.[command.id] !== undefined && (command.when?.(context) ?? true),
  run: ({ handlers }) => handlers?.[command.id]?.(),
});
