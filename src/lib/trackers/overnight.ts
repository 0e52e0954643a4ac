import type { Tracker } from '@/lib/catalog';
import { fold } from '@/lib/text/names';

const SLEEPING = /\b(?:bed|bedtime|a?sleep(?:ing)?|slept|lights out|ac(?:o|ue)st\w+|d(?:o|ue|u)rm\w+|sueno|cama)\b/;
const RISING = /\b(?:out of|wak\w+|woke|ends?|levant\w+|desp(?:ie|e)rt\w+|sali\w*)\b/;

/** Whether it follows a night's sleep, which midnight doesn't end. Unless the user has said, its name decides. */
export const isOvernight = ({ overnight, name }: Pick<Tracker, 'name' | 'overnight'>): boolean =>
  overnight ?? (SLEEPING.test(fold(name)) && !RISING.test(fold(name)));
