import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type AggregateResult,
  type AggregateResultRecordType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import {
  sleepHoursByDay,
  stretchBetween,
  stretchOfDays,
  stretchOfNights,
  type DailyValues,
  type Stretch,
} from '@/lib/sources/daily';
import { Problem } from '@/lib/text/problem';
import { dateAt, DAY } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';
import type { Permission } from '@/platform/permissions/types';

import type { DeviceSource, DeviceSources } from './types';

function permissionToRead(recordType: RecordType): Permission {
  const status: Permission['status'] = async () => {
    const ready = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
    if (!ready) throw new Problem('sources.problem.noHealthConnect');
    const granted = await getGrantedPermissions();
    return granted.some((one) => one.accessType === 'read' && one.recordType === recordType) ? 'granted' : 'askable';
  };
  return {
    status,
    async request() {
      await requestPermission([
        { accessType: 'read', recordType },
        // Without this, history ends 30 days before access was first given.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      return status();
    },
  };
}

const during = ({ start, end }: Stretch): ReadRecordsOptions['timeRangeFilter'] => ({
  operator: 'between',
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});

const ALWAYS_READABLE_DAYS = 30;
const REFUSALS: unknown[] = ['PERMISSION_ERROR', 'ARGUMENT_VALIDATION_ERROR'];

/**
 * Without the history permission, a read that reaches past 30 days can be refused whole. The library never says whether
 * that permission was given, so this tries, and then reads the part that needs none. Null if there is no such part.
 */
function asFarAsAllowed(
  stretchOf: typeof stretchOfDays,
  read: (stretch: Stretch, clock: Clock) => Promise<DailyValues>,
): DeviceSource['read'] {
  return async (days, clock) => {
    const wanted = stretchOf(days, clock);
    const from = dateAt(clock.now(), clock) - ALWAYS_READABLE_DAYS + 1;
    const { start } = stretchOfDays({ from, to: from }, clock);
    try {
      return await read(wanted, clock);
    } catch (error) {
      if (wanted.start >= start || !REFUSALS.includes((error as { code?: string }).code)) throw error;
      return days.to < from ? null : read({ ...wanted, start }, clock);
    }
  };
}

/** Aggregating counts overlapping activity once, by the user's own order of apps. */
function daily<Type extends AggregateResultRecordType & RecordType>(
  recordType: Type,
  valueOf: (result: AggregateResult<Type>) => number,
): DeviceSource {
  return {
    permission: permissionToRead(recordType),
    read: asFarAsAllowed(stretchOfDays, async (stretch) => {
      const groups = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: during(stretch),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      // A group starts at a local time with no zone: "2026-10-28T00:00".
      return new Map(
        groups.map(({ startTime, result }) => [Date.parse(startTime.slice(0, 10)) / DAY, valueOf(result)]),
      );
    }),
  };
}

const ASLEEP: number[] = [SleepStageType.SLEEPING, SleepStageType.LIGHT, SleepStageType.DEEP, SleepStageType.REM];

function timeAsleep(session: RecordResult<'SleepSession'>): Stretch[] {
  const known = (session.stages ?? []).filter(({ stage }) => stage !== SleepStageType.UNKNOWN);
  const parts = known.length > 0 ? known.filter(({ stage }) => ASLEEP.includes(stage)) : [session];
  return parts.map(({ startTime, endTime }) => stretchBetween(startTime, endTime));
}

const sleep: DeviceSource = {
  permission: permissionToRead('SleepSession'),
  read: asFarAsAllowed(stretchOfNights, async (stretch, clock) => {
    const timeRangeFilter = during(stretch);
    const asleep: Stretch[][] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', { timeRangeFilter, ...(pageToken && { pageToken }) });
      asleep.push(page.records.flatMap(timeAsleep));
      pageToken = page.pageToken;
    } while (pageToken);
    return sleepHoursByDay(asleep.flat(), clock);
  }),
};

export const healthConnectSources: DeviceSources = {
  steps: daily('Steps', (result) => result.COUNT_TOTAL),
  distance: daily('Distance', (result) => result.DISTANCE.inKilometers),
  weight: daily('Weight', (result) => result.WEIGHT_AVG.inKilograms),
  heartRate: daily('HeartRate', (result) => result.BPM_AVG),
  energy: daily('ActiveCaloriesBurned', (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories),
  sleep,
};
