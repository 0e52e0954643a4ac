import { appModule, close, settle, startInBackground } from './support/background';
import { device } from './support/device';
import { location, switchLocation, walkTo } from './support/doubles/location';
import {
  flyTo,
  notifications,
  pressNotification,
  shownNotifications,
  sleepUntil,
} from './support/doubles/notifications';
import { runTasks } from './support/doubles/tasks';

async function withRule(fields) {
  const phone = await startInBackground();
  const draft = { name: 'Water', kind: 'number', defaultValue: { value: 1, unitId: null } };
  const water = await phone.write((tx) => appModule('actions/trackers').createTracker(tx, draft));
  const checked = appModule('lib/records/version').checkFields('automation', {
    enabled: true,
    targetTrackerId: water.id,
    ...fields,
  });
  appModule('runtime/automations/running').startAutomations(phone.app);
  const rule = await phone.write((tx) => appModule('actions/automations/save').createRule(tx, checked));
  return {
    ...phone,
    drink: () => phone.write((tx) => appModule('actions/entries').logEntry(tx, { trackerId: water.id, value: 1 })),
    switchOff: () => phone.write((tx) => appModule('actions/automations/save').switchRule(tx, rule.id, false)),
  };
}

const wake = () => Promise.all([runTasks('background'), settle()]);

describe('a daily reminder', () => {
  const DAILY = { trigger: 'schedule', cron: '0 15 * * *', action: 'remind' };

  test('stays at 15:00 after a flight, and goes on for a year with the app closed', async () => {
    await withRule(DAILY);
    await close();
    expect(sleepUntil('2026-10-29T01:00:00-04:00')).toEqual(['2026-10-28T15:00']);
    flyTo('Europe/Madrid');
    const rang = sleepUntil('2027-10-29T00:00:00+02:00');
    expect([rang.length, rang.filter((time) => !time.endsWith('T15:00'))]).toEqual([365, []]);
  });

  test('that is already planned names no tracker or value once told to hide them', async () => {
    await withRule(DAILY);
    appModule('context/preferences').setPreference(appModule('context/lock').HIDE_VALUES_OUTSIDE, true);
    await settle();
    await close();
    sleepUntil('2026-10-28T16:00:00-04:00');
    const words = shownNotifications().map(({ title, body, buttons }) => [title, body, ...buttons].join(' '));
    expect(words).toEqual([expect.not.stringMatching(/Water|Log\W+1/i)]);
  });

  test('that is quiet today rings on every other day, at local time too', async () => {
    await (await withRule({ ...DAILY, onlyIfUnlogged: true })).drink();
    await close();
    expect(sleepUntil('2026-10-29T01:00:00-04:00')).toEqual([]);
    flyTo('Europe/Madrid');
    const rang = sleepUntil('2026-11-19T00:00:00+01:00');
    expect([rang.length, rang.filter((time) => !time.endsWith('T15:00'))]).toEqual([21, []]);
  });

  test('logs once for each day’s press, the first of which starts the app', async () => {
    await withRule(DAILY);
    await close();
    sleepUntil('2026-10-29T15:10:00-04:00');
    await pressNotification('Time to log Water', /^Log/);
    const { entries } = await startInBackground();
    expect(await entries()).toHaveLength(1);
    sleepUntil('2026-10-31T00:30:00-04:00');
    await Promise.all([pressNotification('Time to log Water', /^Log/), settle()]);
    expect(await entries()).toHaveLength(2);
    expect(await entries()).toContainEqual(expect.objectContaining({ at: Date.parse('2026-10-30T15:00:00-04:00') }));
    expect(notifications.shown.size).toBe(0);
  });

  test('stops, with its background task, when the rule is switched off', async () => {
    const { switchOff } = await withRule(DAILY);
    expect((await wake())[0]).toEqual([1]);
    await switchOff();
    expect([notifications.pending.size, (await wake())[0]]).toEqual([0, []]);
  });
});

test('a scheduled entry is logged by the background task', async () => {
  await withRule({ trigger: 'schedule', cron: '0 15 * * *', action: 'log', amount: { value: 2, unitId: null } });
  await close();
  sleepUntil('2026-10-28T15:20:00-04:00');
  const { entries } = await startInBackground();
  await wake();
  expect(await entries()).toMatchObject([{ value: 2, at: Date.parse('2026-10-28T15:00:00-04:00') }]);
});

describe('an arrival rule', () => {
  const GYM = { name: 'Gym', lat: 40.7, lon: -74, radiusM: 150 };
  const ARRIVE = { trigger: 'arrive', place: GYM, action: 'log', amount: { value: 1, unitId: null } };

  async function arrive({ entries }) {
    sleepUntil('2026-10-28T18:00:00-04:00');
    walkTo(GYM);
    await settle();
    return (await entries()).length;
  }

  test.each([true, false])(
    'fires on the first arrival, where the system had a fix at the start: %s',
    async (hasFix) => {
      location.hasFix = hasFix;
      expect(await arrive(await withRule(ARRIVE))).toBe(1);
    },
  );

  test('made at the place doesn’t fire, however often it is registered again', async () => {
    walkTo(GYM);
    const phone = await withRule(ARRIVE);
    sleepUntil('2026-10-28T17:00:00-04:00');
    await wake();
    expect(await arrive(phone)).toBe(0);
  });

  test('made with Location off works within a minute of its coming on', async () => {
    switchLocation(false);
    const phone = await withRule(ARRIVE);
    switchLocation(true);
    await settle(60_000);
    expect(await arrive(phone)).toBe(1);
  });

  test('works again after Location was off for a while unseen', async () => {
    const phone = await withRule(ARRIVE);
    switchLocation(false);
    switchLocation(true);
    await wake();
    expect(await arrive(phone)).toBe(1);
  });

  test('is let go without an error when its permission is taken away', async () => {
    const phone = await withRule(ARRIVE);
    device.grantsPermissions = false;
    await wake();
    await wake();
    expect(await arrive(phone)).toBe(0);
  });
});
