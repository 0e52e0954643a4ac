import { addSampleSets } from '../../dev/sample/sets';
import { addAwkward } from './data/awkward';
import { addOdd } from './data/odd';
import { addRoutine } from './data/routine';
import { addUsual } from './data/usual';
import { bringIn } from './steps/folder';
import { DAYS } from './stops/days';
import { FILES } from './stops/files';
import { FIRST_DAY, FIRST_TRACKER } from './stops/first-day';
import { FORMS } from './stops/forms';
import { ODD, ODD_AND_WIDE } from './stops/odd-data';
import { PHONE_SERVICES, SAMPLE_DATA } from './stops/phone-services';
import { PRIVACY } from './stops/privacy';
import { ROUTINE, WIDE_ROUTINE } from './stops/routine';
import { AWKWARD, EMPTY, USUAL, WIDE } from './stops/screens';
import { SETS } from './stops/sets';
import { SYNC } from './stops/sync';
import { VIEWS } from './stops/views';
import { WEEK } from './stops/week';
import type { Leg } from './types';

/** The longest come first, so that the browsers finish together. */
export const LEGS: Record<string, Leg> = {
  usual: { start: bringIn(addUsual), stops: USUAL, wideStops: WIDE },
  states: { start: bringIn(addUsual), stops: { ...VIEWS, ...FORMS, ...DAYS, ...WEEK } },
  'phone-services': { standIns: true, start: SAMPLE_DATA, stops: PHONE_SERVICES },
  awkward: { start: bringIn(addUsual, addAwkward), stops: AWKWARD },
  odd: { start: bringIn(addOdd), stops: ODD, wideStops: ODD_AND_WIDE },
  routine: { start: bringIn(addRoutine), stops: ROUTINE, wideStops: WIDE_ROUTINE },
  sets: { start: bringIn(addSampleSets), stops: SETS },
  'first-day': { start: FIRST_TRACKER, stops: FIRST_DAY },
  files: { start: FIRST_TRACKER, stops: FILES },
  sync: { start: [...FIRST_TRACKER, ...bringIn()], stops: SYNC },
  privacy: { start: [...FIRST_TRACKER, ...bringIn()], stops: PRIVACY },
  empty: { start: [], stops: EMPTY },
};
