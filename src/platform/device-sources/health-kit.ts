import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type FilterForSamples,
  type ObjectTypeIdentifier,
  type QuantityTypeIdentifier,
  type UnitForIdentifier,
} from '@kingstinct/react-native-healthkit';

import { sleepHoursByDay, stretchBetween, stretchOfDays, stretchOfNights, type Stretch } from '@/lib/sources/daily';
import { dateAt } from '@/lib/time/days';
import type { Permission } from '@/platform/permissions/types';

import type { DeviceSource, DeviceSources } from './types';

/** HealthKit tells only whether it has asked, never what the answer was. */
function access(type: ObjectTypeIdentifier): Pick<DeviceSource, 'permission' | 'hidesRefusal'> {
  const wanted = { toRead: [type] };
  const status: Permission['status'] = async () =>
    (await getRequestStatusForAuthorization(wanted)) === AuthorizationRequestStatus.unnecessary ? 'granted' : 'askable';
  return { hidesRefusal: true, permission: { status, request: () => requestAuthorization(wanted).then(status) } };
}

const during = ({ start, end }: Stretch): FilterForSamples => ({
  date: { startDate: new Date(start), endDate: new Date(end) },
});

/** A statistics query merges a phone's samples with a watch's as the Health app does. */
function daily<Type extends QuantityTypeIdentifier>(
  type: Type,
  statistic: 'cumulativeSum' | 'discreteAverage',
  unit: UnitForIdentifier<Type>,
): DeviceSource {
  return {
    ...access(type),
    async read(days, clock) {
      const stretch = stretchOfDays(days, clock);
      const results = await queryStatisticsCollectionForQuantity(
        type,
        [statistic],
        new Date(stretch.start),
        { day: 1 },
        { unit, filter: during(stretch) },
      );
      return new Map(
        results.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
          const found = sumQuantity ?? averageQuantity;
          return startDate && found ? [[dateAt(startDate.getTime(), clock), found.quantity]] : [];
        }),
      );
    },
  };
}

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

const sleep: DeviceSource = {
  ...access(SLEEP),
  async read(days, clock) {
    const samples = await queryCategorySamples(SLEEP, { limit: 0, filter: during(stretchOfNights(days, clock)) });
    const asleep = samples.flatMap(({ value, startDate, endDate }) =>
      NOT_ASLEEP.includes(value) ? [] : stretchBetween(startDate, endDate),
    );
    return sleepHoursByDay(asleep, clock);
  },
};

/** None on an iPad that has no Health app. */
export function healthKitSources(): DeviceSources {
  if (!isHealthDataAvailable()) return {};
  return {
    steps: daily('HKQuantityTypeIdentifierStepCount', 'cumulativeSum', 'count'),
    distance: daily('HKQuantityTypeIdentifierDistanceWalkingRunning', 'cumulativeSum', 'km'),
    weight: daily('HKQuantityTypeIdentifierBodyMass', 'discreteAverage', 'kg'),
    heartRate: daily('HKQuantityTypeIdentifierHeartRate', 'discreteAverage', 'count/min'),
    energy: daily('HKQuantityTypeIdentifierActiveEnergyBurned', 'cumulativeSum', 'kcal'),
    sleep,
  };
}
