import { appModule, finished, startInBackground } from './support/background';
import { device } from './support/device';
import { calendars } from './support/doubles/calendar';
import { health } from './support/doubles/health';
import { photoLibrary } from './support/doubles/photo-library';

const isIos = device.platform === 'ios';
const DAY = Date.parse('2026-10-27') / 86_400_000;
const at = (time: string) => `2026-10-27T${time}:00-04:00`;
const between = (start, end, more?) => ({ start: at(start), end: at(end), ...more });
const sources = () => appModule('platform/device-sources').deviceSources;

async function allow(measure) {
  const { permission } = sources()[measure];
  return (await permission.status()) === 'askable' ? permission.request() : permission.status();
}

async function read(measure, skipped = [], days = { from: DAY, to: DAY }) {
  await allow(measure);
  return [...(await sources()[measure].read(days, appModule('platform/clock').clock, skipped))];
}

describe('health', () => {
  beforeEach(() => {
    health.steps = { '2026-10-27': 8123, '2024-03-01': 500 };
    health.sleep = [
      between('00:00', '01:00', { asleep: false }),
      between('01:00', '06:00', { asleep: true }),
      between('02:00', '07:00', { asleep: true }),
      between('14:00', '14:30', { asleep: true }),
    ];
  });

  /** Connects steps, and gives a function that refreshes them. */
  async function connected() {
    const { app, store, write } = await startInBackground();
    await allow('steps');
    const config = { measure: 'steps', skippedListIds: [] };
    const unitId = appModule('lib/sources/measures').arrivingUnitId(config);
    const { id } = await write((tx) =>
      appModule('actions/sources').connectSource(tx, {
        name: 'Steps',
        aggregation: 'sum',
        unitId,
        newUnit: null,
        config,
      }),
    );
    return async () => {
      await finished(appModule('transfer/read-source').readSource(app, id, { whole: true }));
      const { failure } = (await store.read(appModule('db/repos/sources').loadSourceStates))[id];
      const [{ days }] = await store.read(({ sql }) => sql.all('SELECT count(*) AS days FROM day_totals'));
      return { days, failure: failure?.key };
    };
  }

  test('days start at local midnight, and time awake or recorded twice is not more sleep', async () => {
    expect([await read('steps'), await read('sleep')]).toEqual([[[DAY, 8123]], [[DAY, 6.5]]]);
  });

  test('the whole history is read, and stays when access is withdrawn', async () => {
    const refresh = await connected();
    expect(await refresh()).toEqual({ days: 2 });
    device.grantsPermissions = false;
    expect(await refresh()).toEqual({ days: 2, failure: `sources.problem.${isIos ? 'nothingShared' : 'refused'}` });
  });

  test('a phone without the health app offers none of it, or says what is missing', async () => {
    health.isInstalled = false;
    if (isIos) expect(sources().steps).toBeUndefined();
    else await expect(allow('steps')).rejects.toThrow('noHealthConnect');
  });

  if (isIos) return;

  test('without the history permission, the last 30 days are read and that is no failure', async () => {
    health.grantsHistory = false;
    expect(await (await connected())()).toEqual({ days: 1 });
    expect(await read('sleep', [], { from: DAY - 28, to: DAY + 1 })).toEqual([[DAY, 6.5]]);
  });

  test('losing the history permission deletes nothing, and another error is still a failure', async () => {
    const refresh = await connected();
    await refresh();
    health.grantsHistory = false;
    expect(await refresh()).toEqual({ days: 2 });
    health.fault = 'SERVICE_UNAVAILABLE';
    expect(await refresh()).toEqual({ days: 2, failure: 'sources.problem.failed' });
  });
});

describe('the calendar', () => {
  const titlesAt = (time) => appModule('platform/calendar').calendar.titlesAt(Date.parse(at(time)));

  test('counts no all-day or cancelled event, and none of a skipped calendar', async () => {
    calendars.events = [
      between('09:00', '10:30'),
      between('12:00', '13:00', { status: 'canceled' }),
      { start: '2026-10-27', end: '2026-10-28' },
    ];
    expect([await read('events'), await read('eventHours')]).toEqual([[[DAY, 1]], [[DAY, 1.5]]]);
    expect([await read('events', ['work']), await read('events', ['work', 'home'])]).toEqual([[], []]);
  });

  test('names what is under way, however long it lasts, and reads no other week', async () => {
    calendars.events = [
      { title: 'Sabbatical', start: '2026-06-01', end: '2027-06-01' },
      { title: 'Birthday', start: '2026-10-27', end: '2026-10-28' },
      { title: 'Tomorrow', start: '2026-10-28', end: '2026-10-29' },
      { title: 'Last week', start: '2026-10-20', end: '2026-10-21' },
      between('21:00', '23:00', { title: 'Dinner' }),
    ];
    expect([await titlesAt('22:00'), calendars.listed]).toEqual([['Dinner', 'Sabbatical', 'Birthday'], 4]);
    calendars.ids = [];
    expect(await titlesAt('22:00')).toEqual([]);
  });

  test('counts completed reminders, which only iOS has', async () => {
    calendars.remindersDoneAt = [at('08:00'), at('23:30')];
    expect(isIos ? await read('reminders') : sources().reminders).toEqual(isIos ? [[DAY, 2]] : undefined);
  });
});

describe('photos', () => {
  afterEach(() => jest.dontMock('@/constants/build'));

  test('are counted on every page, and access to only some is no access', async () => {
    photoLibrary.takenAt = Array(4500).fill(Date.parse(at('10:00')));
    expect(await read('photos')).toEqual([[DAY, 4500]]);
    photoLibrary.access = 'limited';
    expect(await allow('photos')).toBe('blocked');
  });

  test('are not offered by an Android build that leaves them out', () => {
    jest.doMock('@/constants/build', () => ({ HAS_PHOTO_COUNT: false }));
    expect('photos' in sources()).toBe(isIos);
  });
});
