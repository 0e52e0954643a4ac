import type { ColorName } from '@/constants/colors';
import type { TrackerIcon } from '@/constants/tracker-icons';
import type { TrackerKind } from '@/lib/records/trackers';
import type { Language } from '@/lib/text/locale';

/** A way of tracking, as a person would name it. Numbers come in several. */
export type MetricType =
  Exclude<TrackerKind, 'number'> | 'count' | 'duration' | 'distance' | 'money' | 'amount' | 'level' | 'scale' | 'meter';

export type Trait =
  /** The word says what is measured, so it outranks what the name is about. */
  | 'quantity'
  /** The word says whose it is or where, so any other word outranks it: "dog", "knee". */
  | 'owner'
  /** One entry is a whole outing or purchase, which is set and not tapped up. */
  | 'typed'
  /** Counted many at a time, so no amount suits one tap. */
  | 'batched'
  /** Every day has some, so a day with no entry is unknown. */
  | 'daily'
  /** It is drunk by the glass. */
  | 'drink'
  /** An amount beside it is one dose, and no goal. */
  | 'dose'
  /** People cut down on it, so an amount is the most they want. */
  | 'curbed'
  /** Nobody wants it to happen. */
  | 'symptom'
  /** People want more of it, even of something that is otherwise curbed: "Save money". */
  | 'wanted'
  /** Time or money, which is spent "in" things that are not units. */
  | 'spent'
  /** Its mileage is read off a dial. */
  | 'vehicle'
  /** Its rating is a number, and not stars. */
  | 'ranked';

/**
 * Something that people track. Its words are folded and joined by commas. Plurals and verb forms need no entry, and
 * one that has an entry means the topic itself: "cramps" are a pain, while "headaches" are counted.
 */
export interface Topic extends Record<Language, string> {
  look: [TrackerIcon, ColorName];
  /** The ways to track it, best first. `metrics.ts` says how they are written. */
  metrics: string;
  traits?: Trait[];
  /** It is measured as the rest of the name is, where that has one of these types: "Battery level", "Dinner time". */
  takes?: MetricType[];
  /** Its options where it is tracked as a choice, joined by commas. */
  options?: Record<Language, string>;
}
