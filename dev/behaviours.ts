import { readPreference, type Preference } from '@/context/preferences';

export interface BehaviourSwitch {
  label: string;
  behaviours: readonly string[];
  preference: Preference<string>;
}

export const SWITCHES: BehaviourSwitch[] = [];

/** Puts a stand-in's behaviours on the dev panel, the first as default. Returns what reads the chosen one. */
export function behaviourSwitch<const Behaviour extends string>(
  label: string,
  behaviours: readonly Behaviour[],
): () => Behaviour {
  const preference: Preference<Behaviour> = { name: `dev.${label}`, initial: behaviours[0] };
  SWITCHES.push({ label, behaviours, preference });
  return () => readPreference(preference);
}
