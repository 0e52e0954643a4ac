import * as v from 'valibot';

import { id } from './fields';
import { trackerFields } from './trackers';

const SOURCES = ['health', 'photos', 'calendar', 'reminders', 'web'] as const;
export type Source = (typeof SOURCES)[number];

const HEALTH_MEASURES = ['steps', 'distance', 'weight', 'sleep', 'heartRate', 'energy'] as const;

export const DEVICE_MEASURES = [...HEALTH_MEASURES, 'photos', 'events', 'eventHours', 'reminders'] as const;
export type DeviceMeasure = (typeof DEVICE_MEASURES)[number];

export const INTERVALS = ['quarterHour', 'hour', 'sixHours', 'day'] as const;
export type Interval = (typeof INTERVALS)[number];

const deviceConfig = v.object({
  measure: v.picklist(DEVICE_MEASURES),
  /** The calendars or reminder lists to exclude, so that new ones are included by default. */
  skippedListIds: v.array(v.string()),
});
export type DeviceConfig = v.InferOutput<typeof deviceConfig>;

const webConfig = v.object({
  measure: v.literal('web'),
  address: v.string(),
  path: v.array(v.union([v.string(), v.number()])),
  /** The name of each list item on the path. Absent until the first reading has shown them. */
  names: v.optional(v.array(v.nullable(v.object({ key: v.string(), value: v.string() })))),
  every: v.picklist(INTERVALS),
  /** The unit that the address gives its number in. The tracker may show another. */
  unitId: v.nullable(id),
});
export type WebConfig = v.InferOutput<typeof webConfig>;

export type SourceConfig = DeviceConfig | WebConfig;

export const connectedTrackerFields = {
  ...trackerFields,
  source: v.picklist(SOURCES),
  sourceConfig: v.variant('measure', [deviceConfig, webConfig]),
};
