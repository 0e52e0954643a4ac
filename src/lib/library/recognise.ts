import { NAMED_COLORS } from '@/constants/colors';
import type { CheckinDefinition, DefinedTracker } from '@/lib/checkins/definition';
import { mapReferences } from '@/lib/formulas/stored';

import type { Template, TemplateTracker } from './define';
import { TEMPLATES } from './index';

/** A tracker is still the template's after a change of name or of look, but not of both. */
const isCopyOf = (original: TemplateTracker, { kind, meter, name, icon, color }: DefinedTracker): boolean =>
  kind === original.kind &&
  meter === Boolean(original.meter) &&
  (original.name.includes(name) ||
    (icon === original.icon && color.toLowerCase() === NAMED_COLORS[original.color].toLowerCase()));

/** A formula without its spaces, or the units and times of its references. */
const outlineOf = (formula = ''): string => formula.replace(/\s|\|[^\]]*/g, '');

function comesFrom({ trackers: originals }: Template, { trackers }: CheckinDefinition): boolean {
  const keys = new Map<string, string>();
  return trackers.every((tracker) => {
    const formula = mapReferences(tracker.formula, (input) => ({
      ...input,
      trackerId: keys.get(input.trackerId) ?? '',
    }));
    const key = Object.keys(originals).find(
      (one) =>
        ![...keys.values()].includes(one) &&
        isCopyOf(originals[one], tracker) &&
        outlineOf(originals[one].formula) === outlineOf(formula),
    );
    return key !== undefined && keys.set(tracker.id, key);
  });
}

/** The Library template that a shared check-in was made from, if it adds no tracker or formula of its own. */
export const templateOf = (definition: CheckinDefinition): Template | undefined =>
  definition.trackers.length < 2 ? undefined : TEMPLATES.find((template) => comesFrom(template, definition));
