import * as v from 'valibot';

/** A setting that syncs. Its schema's fallback is its default, and also stands in for a value it cannot read. */
export interface Setting<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value> & { fallback: unknown };
}

export const LATEST_DAY_START = 6 * 60;

const wholeNumberUpTo = (max: number): v.GenericSchema<unknown, number> =>
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

/** Minutes after midnight. */
export const DAY_START: Setting<number> = {
  name: 'dayStart',
  schema: v.fallback(wholeNumberUpTo(LATEST_DAY_START), 0),
};

/** 0 is Sunday; null follows the region. */
export const WEEK_START: Setting<number | null> = {
  name: 'weekStart',
  schema: v.fallback(v.nullable(wholeNumberUpTo(6)), null),
};

type SettingRecords = { setting: ReadonlyMap<string, { value: unknown; deletedAt: number | null }> };

export function settingValue<Value>(records: SettingRecords, setting: Setting<Value>): Value {
  const record = records.setting.get(setting.name);
  return v.parse(setting.schema, record?.deletedAt === null ? record.value : undefined);
}

/** The chosen first day of the week, or else the region's. */
export const weekStartOf = (records: SettingRecords, region: { firstWeekday: number }): number =>
  settingValue(records, WEEK_START) ?? region.firstWeekday;
