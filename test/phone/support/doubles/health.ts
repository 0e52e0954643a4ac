// After the two libraries' Swift and Kotlin, and Google's reference for the history permission.

import { device, systemState } from '../device';
import { offsetAt } from './time-zone';

const DAY = 86_400_000;

export const health = systemState(() => ({
  isInstalled: true,
  wasAsked: false,
  /** Android asks separately for more than 30 days. */
  grantsHistory: true,
  /** The code that Health Connect's reads fail with. */
  fault: null as string | null,
  /** By local date. */
  steps: {} as Record<string, number>,
  sleep: [] as { start: string; end: string; asleep: boolean }[],
}));

const isGranted = () => health.wasAsked && device.grantsPermissions;
const midnightOf = (date: string) => Date.parse(date) - offsetAt(Date.parse(date));
const sleepBetween = (from, to) =>
  health.sleep.filter(({ start, end }) => Date.parse(end) > from && Date.parse(start) < to);

function datesBetween(from: number, to: number) {
  const first = from + offsetAt(from);
  return Array.from({ length: Math.round((to - from) / DAY) }, (_, day) =>
    new Date(first + day * DAY).toISOString().slice(0, 10),
  );
}

/** HealthKit fails before it has asked, and after a refusal answers as if there were no data. */
function fromHealthKit({ date }, read) {
  if (!health.wasAsked) throw new Error('Authorization not determined');
  return isGranted() ? read(date.startDate.getTime(), date.endDate.getTime()) : [];
}

jest.doMock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2, asleepCore: 3 },
  isHealthDataAvailable: () => health.isInstalled,
  getRequestStatusForAuthorization: async () => (health.wasAsked ? 2 : 1),
  requestAuthorization: async () => (health.wasAsked = true),
  queryStatisticsCollectionForQuantity: async (_type, _statistics, _anchor, _interval, { filter }) =>
    fromHealthKit(filter, datesBetween).map((date) => ({
      startDate: new Date(midnightOf(date)),
      sumQuantity: health.steps[date] && { quantity: health.steps[date] },
    })),
  queryCategorySamples: async (_type, { filter }) =>
    fromHealthKit(filter, sleepBetween).map(({ start, end, asleep }) => ({
      value: asleep ? 3 : 2,
      startDate: new Date(start),
      endDate: new Date(end),
    })),
}));

jest.doMock('react-native-health-connect', () => {
  let isInitialized = false;
  function refuseUnless(condition, code) {
    if (!condition) throw Object.assign(new Error(code), { code });
  }
  function fromHealthConnect({ startTime, endTime }, read) {
    refuseUnless(isInitialized, 'CLIENT_NOT_INITIALIZED');
    refuseUnless(!health.fault, health.fault);
    refuseUnless(
      isGranted() && (health.grantsHistory || Date.parse(startTime) >= Date.now() - 30 * DAY),
      'PERMISSION_ERROR',
    );
    return read(Date.parse(startTime), Date.parse(endTime));
  }
  // The library leaves the history permission out of this list.
  async function getGrantedPermissions() {
    refuseUnless(isInitialized, 'CLIENT_NOT_INITIALIZED');
    return isGranted() ? ['Steps', 'SleepSession'].map((recordType) => ({ accessType: 'read', recordType })) : [];
  }
  return {
    ...jest.requireActual('../../../../node_modules/react-native-health-connect/src/constants'),
    getSdkStatus: async () => (health.isInstalled ? 3 : 2),
    initialize: async () => (isInitialized = true),
    getGrantedPermissions,
    requestPermission() {
      health.wasAsked = true;
      return getGrantedPermissions();
    },
    aggregateGroupByPeriod: async ({ timeRangeFilter }) =>
      fromHealthConnect(timeRangeFilter, datesBetween).map((date) => ({
        startTime: `${date}T00:00`,
        result: { COUNT_TOTAL: health.steps[date] ?? 0 },
      })),
    // One session a page.
    async readRecords(_type, { timeRangeFilter, pageToken = '0' }) {
      const [session, next] = fromHealthConnect(timeRangeFilter, sleepBetween).slice(Number(pageToken));
      const span = session && { startTime: session.start, endTime: session.end };
      const records = session ? [{ ...span, stages: [{ ...span, stage: session.asleep ? 4 : 1 }] }] : [];
      return { records, pageToken: next ? String(Number(pageToken) + 1) : null };
    },
  };
});
