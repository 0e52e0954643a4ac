import { readPreference, setPreference, type Preference } from '@/context/preferences';
import { pause } from '@/lib/async/waiting';
import { DEVICE_MEASURES, type DeviceMeasure, type Source } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import type { Day } from '@/lib/time/days';
import type { DeviceSource } from '@/platform/device-sources/types';
import type { PermissionStatus } from '@/platform/permissions/types';
import type { Services } from '@/platform/types';
import { deviceServices } from '@/runtime/device-services';

import { behaviourSwitch } from '../behaviours';

const behaviour = behaviourSwitch('Sources', ['allow', 'refuse', 'fail', 'slow']);
const ASKED: Preference<DeviceMeasure[]> = { name: 'dev.sourcesAsked', initial: [] };
const SLOW_READ_MS = 700;

const SHAPES: Record<DeviceMeasure, [usual: number, swing: number, grain: number]> = {
  steps: [8200, 5200, 1],
  distance: [6, 3.8, 0.01],
  weight: [73, 1.5, 0.1],
  sleep: [7.2, 1.4, 1 / 60],
  heartRate: [71, 8, 1],
  energy: [520, 300, 1],
  photos: [4, 12, 1],
  events: [3, 4, 1],
  eventHours: [3, 4, 0.25],
  reminders: [3, 5, 1],
};

const LISTS: Partial<Record<Source, string[]>> = {
  calendar: ['Work', 'Home', 'Climbing club'],
  reminders: ['To do', 'Groceries'],
};

/** The same for a day each time it is asked: a season with some scatter. */
function valueOn(day: Day, measure: DeviceMeasure, share: number): number {
  const [usual, swing, grain] = SHAPES[measure];
  const scatter = (Math.sin(day * 12.9898 + usual) * 43758.5453) % 1;
  const season = Math.sin((2 * Math.PI * day) / 365);
  return Math.max(0, Math.round((share * (usual + swing * (0.7 * scatter + 0.3 * season))) / grain) * grain);
}

function standIn(measure: DeviceMeasure): DeviceSource {
  const lists = LISTS[SOURCE_MEASURES[measure].source];
  const status = async (): Promise<PermissionStatus> =>
    !readPreference(ASKED).includes(measure) ? 'askable' : behaviour() === 'refuse' ? 'blocked' : 'granted';
  return {
    permission: {
      status,
      request() {
        setPreference(ASKED, [...readPreference(ASKED), measure]);
        return status();
      },
    },
    lists: lists && (async () => lists.map((title) => ({ id: title, title }))),
    async read({ from, to }, _, skippedIds) {
      if (behaviour() === 'fail') throw new Error('The source is unavailable');
      if (behaviour() === 'slow') await pause(SLOW_READ_MS);
      const share = lists ? 1 - skippedIds.length / lists.length : 1;
      const days = Array.from({ length: to - from + 1 }, (_, index) => from + index);
      return new Map(days.map((day) => [day, valueOn(day, measure, share)]));
    },
  };
}

/** A phone keeps the sources that it really has. */
export const sourcesStandIns: Partial<Services> = {
  deviceSources: {
    ...Object.fromEntries(DEVICE_MEASURES.map((measure) => [measure, standIn(measure)])),
    ...deviceServices.deviceSources,
  },
};
