import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { screen } from '@testing-library/react-native/pure';

import { add, backToTabs, device, fill, launch, names, open, SIZES, tap, wait } from './support';

/** The hidden trackers' names, group and notes all have this word, and each value has these digits. */
const TELLTALE = /zanzibar|(?<![\w-])731/i;
const TAKES_QUERY =
  /^(?!.*(about|privacy|shortcuts|purchases|library|menu|import|new-(tracker|unit|checkin)|shared-|sources|deleted))/;

const DAYS = [20, 24, 25, 26, 27, 28].map((day) => `2026-10-${day}T09:00:00-04:00`);

async function write(work) {
  const { store } = await jest.requireActual('@/runtime/open-app').openApp();
  await Promise.all([store.write(work), wait()]);
}

/** Hidden trackers in every role that a tracker can have. Returns ids by a word of the routes that take them. */
async function hideTrackersEverywhere() {
  await add('ownership', { productId: 'pro', store: 'dev' });
  const [unit] = await add('unit', { singular: 'puff', plural: 'puffs' });
  const hidden = { hidden: true, pinned: true, group: 'Zanzibar group' };
  const [secret, timed, gone, water] = await add(
    'tracker',
    { name: 'Zanzibar', unitId: unit.id, aggregation: 'avg', defaultValue: { value: 731, unitId: unit.id }, ...hidden },
    { name: 'Zanzibar time', unitId: 'min', captureStyle: 'timer', ...hidden },
    { name: 'Zanzibar old', ...hidden },
    { name: 'Water' },
  );
  const formula = (...inputs) => inputs.map(({ id, unitId }) => `[${id}|${unitId ?? ''}|0]`).join(' * 0 + ');
  const [score, broken] = await add(
    'tracker',
    { name: 'Score', kind: 'calculated', formula: formula(secret, water) },
    { name: 'Broken', kind: 'calculated', formula: formula(gone, water) },
  );
  const [checkin] = await add('checkin', { name: 'Evening', icon: 'moon', trackerIds: [secret.id, water.id, gone.id] });
  const [session] = await add('session', { checkinId: checkin.id, at: Date.parse(DAYS[4]), utcOffset: -240 });
  const entries = await add(
    'entry',
    ...DAYS.map((at) => ({ trackerId: secret.id, at, value: 731, note: 'in Zanzibar' })),
    ...DAYS.map((at, index) => ({ trackerId: water.id, at, value: index + 1 })),
  );
  const [timer] = await add('timer', { trackerId: timed.id, at: Date.now(), utcOffset: -240 });
  await add(
    'card',
    { kind: 'chart', chartType: 'comparison', trackerIds: [water.id, secret.id] },
    { kind: 'checkin', checkinId: checkin.id, trackerIds: [] },
  );
  const rules = await add(
    'automation',
    {
      trigger: 'schedule',
      cron: '0 8 * * *',
      action: 'log',
      targetTrackerId: secret.id,
      amount: { value: 731, unitId: unit.id },
    },
    { trigger: 'onEntry', sourceTrackerId: secret.id, action: 'remind', targetTrackerId: water.id, enabled: true },
  );
  await write(async (tx) => {
    for (const index of [4, 10]) await tx.update('entry', entries[index].id, { sessionId: session.id });
    await tx.put('setting', 'carButtons', { value: [secret.id] });
    await tx.remove('entry', [entries[0].id]);
    await tx.remove('tracker', [gone.id]);
  });
  const trackers = [secret, gone, water, score, broken];
  return {
    tracker: trackers,
    log: [secret, water],
    checkin: [checkin],
    run: [checkin],
    session: [session],
    entries: [entries[1], entries[4], entries[10]],
    automation: rules,
    timer: [timer],
    unit: [unit],
  };
}

/** Every route, with each record that its name suggests, and with the hidden tracker wherever a query can name one. */
function addressesFor(records) {
  const [secret, , water, score] = records.tracker.map(({ id }) => id);
  const tabs = jest.requireActual('@/constants/destinations').SETTINGS_TABS.map(({ name }) => ({ id: name }));
  const routes = readdirSync(join(__dirname, '../../src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/[_+]/.test(file))
    .map((file) => `/${file.replaceAll(sep, '/')}`.replace(/\/\(\w+\)|index|\.tsx/g, ''));
  const queries = [
    `id=${secret}&tracker=${secret}`,
    `tracker=${water}&versus=${secret}&type=comparison`,
    `tracker=${score}&a=${water}`,
    `checkin=${records.checkin[0].id}`,
  ];
  return routes.flatMap((route) => {
    if (!route.includes('['))
      return [route, ...(TAKES_QUERY.test(route) ? queries : []).map((query) => `${route}?${query}`)];
    const [, fitting = [{ id: secret }, { id: water }]] =
      Object.entries({ ...records, settings: tabs }).find(([word]) => route.includes(word)) ?? [];
    return fitting.map(({ id }) => route.replace(/\[\w+]/, id));
  });
}

/** All that is written, typed or spoken anywhere in the tree, covered screens included. */
function wordsIn(node): string[] {
  if (typeof node === 'string') return [node];
  const { value, placeholder, accessibilityLabel, accessibilityHint, accessibilityValue, content, ...props } =
    node.props;
  const own = [
    value,
    placeholder,
    accessibilityLabel,
    accessibilityHint,
    accessibilityValue?.text,
    content,
    props['aria-label'],
    props['aria-valuetext'],
  ];
  return [...own.filter((text) => typeof text === 'string'), ...(node.children ?? []).flatMap(wordsIn)];
}

const leaks = () => [...new Set([screen.toJSON()].flat().flatMap(wordsIn))].filter((text) => TELLTALE.test(text));

test('with Show Hidden off, no route gives away a hidden tracker’s name or values', async () => {
  // It is slow, so each platform takes one of the two layouts.
  if (device.platform === 'android') device.window = SIZES.tablet;
  await launch();
  const records = await hideTrackersEverywhere();
  const found = {};
  const note = (place) => leaks().forEach((text) => (found[text] ??= place));
  for (const address of addressesFor(records)) {
    await open(address);
    note(address);
    await backToTabs();
  }
  await open('/search');
  for (const line of ['zan', 'in z', 'hidden', 'score', 'evening', 'evening 5 6']) {
    await fill('Find or log', line);
    note(`searching for ${line}`);
  }
  expect(found).toEqual({});
  await fill('Find or log', 'zanzibar 5');
  expect(names()).toContainEqual(expect.stringMatching(/5 puffs.*Hidden tracker 1|Hidden tracker 1.*5 puffs/));

  await backToTabs();
  await open(`/entries/${records.entries[0].id}`);
  await tap('Show Hidden', 'button');
  expect(leaks()).toEqual(expect.arrayContaining(['731', 'in Zanzibar']));
});
