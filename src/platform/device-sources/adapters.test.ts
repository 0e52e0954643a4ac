import { expect, test, vi } from 'vitest';

import { dayFromDate } from '@/lib/time/days';

import { FakeClock } from '../../../test/fakes/clock';
import { calendarSources } from './calendar';
import { healthConnectSources } from './health-connect';
import { healthKitSources } from './health-kit';
import { photos } from './photos';

// Node cannot load the native libraries. These answer in the shapes that their Swift and Kotlin sources build.

const at = (time: string) => `2026-10-27T${time}:00-04:00`;
const DAY = dayFromDate(2026, 10, 27);
const read = async (source, skipped: string[] = []) => [
  ...(await source.read({ from: DAY, to: DAY }, new FakeClock(), skipped)),
];

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

vi.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  isHealthDataAvailable: () => true,
  queryStatisticsCollectionForQuantity: async (_type, _statistics, anchor) => [
    { startDate: anchor, sumQuantity: { quantity: 8123 } },
  ],
  queryCategorySamples: async () =>
    ['0 00:00 08:00', '1 01:00 06:00', '3 02:00 07:00', '2 07:00 07:30'].map((sample) => {
      const [value, start, end] = sample.split(' ');
      return { value: Number(value), startDate: new Date(at(start)), endDate: new Date(at(end)) };
    }),
}));

test('HealthKit: days start at local midnight, and time in bed or awake is not sleep', async () => {
  expect(await read(healthKitSources().steps)).toEqual([[DAY, 8123]]);
  expect(await read(healthKitSources().sleep)).toEqual([[DAY, 6]]);
});

vi.mock('react-native-health-connect', () => ({
  SleepStageType: { UNKNOWN: 0, SLEEPING: 2, LIGHT: 4, DEEP: 5, REM: 6 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 2,
  aggregateGroupByPeriod: async () => [{ startTime: '2026-10-27T00:00', result: { COUNT_TOTAL: 8123 } }],
  async readRecords(_type, { pageToken }) {
    const span = (start, end, rest) => ({ startTime: at(start), endTime: at(end), ...rest });
    const stages = [span('00:00', '01:00', { stage: 1 }), span('01:00', '07:00', { stage: 4 })];
    return pageToken
      ? { records: [span('14:00', '14:30', { stages: [] })], pageToken: null }
      : { records: [span('00:00', '07:00', { stages })], pageToken: 'next' };
  },
}));

test('Health Connect: groups are local dates, sleep comes in pages, and its absence is named', async () => {
  expect(await read(healthConnectSources.steps)).toEqual([[DAY, 8123]]);
  expect(await read(healthConnectSources.sleep)).toEqual([[DAY, 6.5]]);
  await expect(healthConnectSources.steps!.permission.status()).rejects.toThrow('noHealthConnect');
});

vi.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getRemindersPermissions: null,
  requestRemindersPermissions: null,
  getCalendars: async () => [{ id: 'work' }],
  listEvents: async () => [
    { startDate: at('09:00'), endDate: at('10:30') },
    { startDate: at('12:00'), endDate: at('13:00'), status: 'canceled' },
    { startDate: at('00:00'), endDate: at('23:59'), allDay: true },
  ],
}));

test('calendar: all-day and cancelled events and skipped calendars don’t count', async () => {
  expect(await read(calendarSources.events)).toEqual([[DAY, 1]]);
  expect(await read(calendarSources.eventHours)).toEqual([[DAY, 1.5]]);
  expect(await read(calendarSources.events, ['work'])).toEqual([]);
});

vi.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true, accessPrivileges: 'limited' }),
  Query: class {
    page = Array(4500).fill({ creationTime: Date.parse(at('10:00')) });
    eq = () => this;
    gte = () => this;
    lt = () => this;
    orderBy = () => this;
    offset = (count) => Object.assign(this, { page: this.page.slice(count) });
    limit = (count) => Object.assign(this, { page: this.page.slice(0, count) });
    exeForMetadata = async () => this.page;
  },
}));

test('photos: every page is counted, and access to only some is no access', async () => {
  expect(await read(photos)).toEqual([[DAY, 4500]]);
  expect(await photos.permission.status()).toBe('blocked');
});
