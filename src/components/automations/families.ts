import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import type { Trigger } from '@/lib/records/automations';

export const FAMILIES = ['schedule', 'place', 'onEntry'] as const;
type Family = (typeof FAMILIES)[number];

export const familyOf = (trigger: Trigger): Family => (trigger === 'arrive' || trigger === 'leave' ? 'place' : trigger);

/** Describes when each family of triggers runs on this kind of device. */
export function useWhereItRuns(): (family: Family) => string {
  const t = useT();
  const device = useServices().reminders.whileClosed ? 'phone' : 'desktop';
  return (family) => t(family === 'onEntry' ? 'automations.runs.onEntry' : `automations.runs.${device}.${family}`);
}
