import type { App } from '@/context/app';

import { focusedTarget } from './focus';
import { screenParts } from './screen-parts';
import type { CommandTarget } from './types';

const SUBJECT = ['trackerId', 'groupName', 'cardId', 'checkinId', 'automationId'] as const;

export const isSameSubject = (a: CommandTarget, b: CommandTarget): boolean => SUBJECT.every((id) => a[id] === b[id]);

const joined = (targets: readonly CommandTarget[]): CommandTarget => ({
  ...Object.assign({}, ...targets),
  handlers: Object.assign({}, ...targets.map(({ handlers }) => handlers)),
});

/**
 * The chosen target, else the focused one, else the screen's. An item borrows the screen's handlers and selected entries
 * only where the screen shows that same item, or else a command would act on something that wasn't chosen. The `view.`
 * commands are about the screen itself, so their handlers serve every target.
 */
export function currentTarget(app: App, chosen = focusedTarget()): CommandTarget {
  const parts = [...screenParts(app)].map((part) => part.target());
  const screen = joined(parts);
  if (!chosen) return screen;
  const general = Object.entries(screen.handlers ?? {}).filter(([id]) => id.startsWith('view.'));
  const { entryIds, handlers } = joined(parts.filter((part) => isSameSubject(part, chosen)));
  return joined([{ handlers: Object.fromEntries(general) }, { entryIds, handlers }, chosen]);
}
