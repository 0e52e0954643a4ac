import { screen } from '@testing-library/react-native/pure';

import { add, backToTabs, device, launch, open, SIZES, tap, wait } from './support';

const source = (path: string) => jest.requireActual(`../../src/${path}`);

/** Trackers in two groups, check-ins, cards and automations: at least two of each, so that a miss hits another. */
async function setScene() {
  await add('ownership', { productId: 'pro', store: 'dev' });
  const drafts = [
    ['Weight', 'Body'],
    ['Waist', 'Body'],
    ['Running', 'Sport'],
    ['Rowing', 'Sport'],
  ];
  const trackers = await add(
    'tracker',
    ...drafts.map(([name, group]) => ({
      name,
      group,
      pinned: true,
      unitId: 'min',
      defaultValue: { value: 1, unitId: 'min' },
    })),
  );
  const [weight, waist, running, rowing] = trackers;
  await add('entry', ...[...trackers, weight].map(({ id }) => ({ trackerId: id, value: 5 })));
  const timers = await add('timer', { trackerId: rowing.id, at: Date.now() - 120_000, utcOffset: -240 });
  const checkins = await add(
    'checkin',
    ...[
      ['Morning', weight],
      ['Evening', waist],
    ].map(([name, { id }]) => ({ name, icon: 'moon', trackerIds: [id] })),
  );
  const [stretch] = await add('tracker', { name: 'Stretch', kind: 'yesno' });
  await add('session', { checkinId: checkins[0].id, at: Date.now(), utcOffset: -240, note: 'Slept well' });
  const { chartCard, checkinCard, summaryCard } = source('lib/dashboard/offers');
  const cards = await add(
    'card',
    summaryCard(waist),
    chartCard('comparison', running, rowing),
    checkinCard(checkins[0]),
  );
  const rule = { enabled: true, trigger: 'onEntry', action: 'remind', onlyIfUnlogged: false };
  const rules = await add(
    'automation',
    ...[weight, running].map(({ id }) => ({ ...rule, sourceTrackerId: id, targetTrackerId: waist.id })),
  );
  return {
    weight,
    running,
    morning: checkins[0],
    records: [...trackers, stretch, ...checkins, ...cards, ...rules, ...timers],
  };
}

/** Notes what each command would do and to what, and lets none of it happen. */
function recordEffects({ store, services }) {
  const [effects, spies] = [[], []];
  const replace = (owner, name, stand) => spies.push(jest.spyOn(owner, name).mockImplementation(stand));
  const note = (...what) => void effects.push(JSON.stringify(what));
  const { router } = jest.requireActual('expo-router');
  for (const way of ['push', 'navigate', 'dismissTo', 'setParams']) replace(router, way, note);
  replace(services.clipboard, 'copyText', async (text) => note(text));
  replace(services.files, 'handOver', async ({ name }) => note(name));
  const { usePictureOrder } = source('context/pictures');
  replace(usePictureOrder, 'setState', (next) => note('picture', next({ order: null }).order.picture.title));

  const write = store.write.bind(store);
  replace(store, 'write', async (work) => {
    let result;
    const tryOut = async (tx) => {
      result = await work(tx);
      // Moving one item can give its neighbours positions too, and those are noted apart.
      for (const { type, id, after } of tx.changes) note(type === 'position' ? 'position' : after.name, id);
      for (const { type, id } of tx.changes) {
        const [record] = await source('db/repos/versions').readRecords(tx.sql, type, [id]);
        if (type !== 'automation') note(record.name, record.trackerId, record.checkinId);
      }
      const [before, after] = [store, tx].map(({ catalog }) =>
        source('lib/trackers/groups').groupsOf(catalog.trackers),
      );
      for (const [place, { name }] of after.entries()) if (before[place]?.name !== name) note('position', name);
      throw new Error('Rolled back');
    };
    return write(tryOut).catch(() => ({ result, changes: [] }));
  });
  return { effects, stop: () => spies.forEach((spy) => spy.mockRestore()) };
}

/** The rows and cards on show, in the page and the sidebar: the first and last of each sort. */
function itemsOnShow() {
  const { ContextMenu } = source('components/menus/context-menu');
  const isCovered = (view) =>
    view && (view.props['aria-hidden'] || view.props.activityState === 0 || isCovered(view.parent));
  const items = screen
    .UNSAFE_queryAllByType(ContextMenu)
    .filter((view) => !isCovered(view))
    .map(({ props }) => props);
  const sorts = source('lib/collections').groupBy(
    items,
    ({ kind, target }) => kind + Object.keys(target).filter((key) => target[key]),
  );
  return [...sorts.values()].flatMap((alike) => [...new Set([alike[0], alike.at(-1)])]);
}

/** Every command about an item that its own menu, the menu bar, the palette or a key offers while it has focus. */
function offeredTo(kind, context) {
  const { menuGroups, paletteItems } = source('commands/menu-items');
  const { BAR_MENUS, isBarMenu } = source('commands/types');
  const { COMMANDS } = source('commands/registry');
  const [[[mod]]] = jest.requireActual('tinykeys').parseKeybinding('$mod+k');
  const byKey = COMMANDS.flatMap(({ keys = [] }) => keys).map((binding) => {
    const [key, ...held] = binding.replace('$mod', mod).split(/\b\+/).reverse();
    const event = { key, code: key, getModifierState: (name) => held.includes(name) };
    return source('commands/key-commands').commandForKey(event, kind ? 'item' : 'page', context, kind);
  });
  const inMenus = [kind, ...BAR_MENUS].flatMap((menu) => menuGroups(menu, context).flat());
  const ids = new Set([...inMenus, ...paletteItems(context), ...byKey].map((item) => !item?.disabled && item?.id));
  return COMMANDS.filter(({ id, menus = {} }) => ids.has(id) && !Object.keys(menus).every(isBarMenu));
}

test('every command about an item acts on that item, from every place that offers it', async () => {
  device.window = SIZES.tablet;
  const viewImage = { capture: async () => ({}), copy: async () => {} };
  await launch('/library', { viewImage, clipboard: { copyText: async () => {}, readText: async () => '' } });
  const { weight, running, morning, records } = await setScene();
  const app = await source('runtime/open-app').openApp();
  const { commandContext, execute } = source('commands/menu-items');
  const [misses, ran] = [[], new Set()];

  async function runAll(place, { kind, target }, pictured) {
    const { effects, stop } = recordEffects(app);
    const context = commandContext(app, target);
    const isPastCheckin = 'session.open' in context.handlers;
    const { trackerId, checkinId, cardId, automationId, groupName } = isPastCheckin
      ? commandContext(app)
      : (target ?? context);
    const isOwn = ({ id, group, trackerId: ownerId }) =>
      [trackerId, checkinId, cardId, automationId].includes(ownerId ?? id) || (groupName && group === groupName);
    const marksOf = (list) => list.flatMap(({ id, name }) => (name ? [id, name] : [id]));
    const [own, others] = [
      [groupName, ...marksOf(records.filter(isOwn))],
      marksOf(records.filter((one) => !isOwn(one))),
    ];

    for (const command of offeredTo(kind, context)) {
      if (command.choices)
        command
          .choices(context)
          .find(({ checked }) => !checked)
          .run();
      else void execute(command, context);
      await wait(1);
      const done = effects.splice(0);
      const mentions = (marks, list = done) => marks.some((mark) => list.some((effect) => effect.includes(mark)));
      // These name a second tracker by their nature.
      const mayNameOthers =
        ['entry.move', 'cell.copy'].includes(command.id) || (cardId && command.id.startsWith('image.'));
      const strays =
        !mayNameOthers &&
        mentions(
          others,
          done.filter((effect) => !effect.includes('position')),
        );
      // What only moves a view's own cursor leaves nothing to note.
      const isViewsOwn = command.id in context.handlers && !command.id.startsWith('image.');
      const isPictureOfScreen = command.id.startsWith('image.') && (!target || kind === 'onCell');
      const hits = isPictureOfScreen
        ? mentions([pictured])
        : (mentions([...own, ...(context.entryIds ?? [])]) || isViewsOwn) && (!strays || (!target && isViewsOwn));
      if (!hits)
        misses.push(`${command.id} on ${kind ?? 'the screen'} ${context.tracker?.name ?? ''} at ${place}: ${done}`);
      ran.add(command.id);
    }
    stop();
  }

  const places = {
    '/': 'Dashboard',
    [`/trackers?id=${weight.id}`]: 'Weight',
    [`/trackers?id=${running.id}`]: 'Running',
    [`/charts?type=trend&tracker=${weight.id}`]: 'Weight',
    [`/checkins?id=${morning.id}`]: 'Morning',
    '/automations': '',
    '/today': '',
    '/week': 'Oct 25',
    '/week?day=2026-10-20': 'Oct 18',
  };
  for (const [place, pictured] of Object.entries(places)) {
    await open(place);
    if (place.startsWith('/trackers')) await tap('Select All Entries');
    if (place.startsWith('/week?')) for (const value of ['empty', 'Yes']) await tap(`Stretch, Tue, Oct 20: ${value}`);
    for (const item of [{}, ...itemsOnShow()]) await runAll(place, item, pictured);
    await backToTabs();
  }

  expect(misses).toEqual([]);
  const { COMMANDS } = source('commands/registry');
  const neverOffered = COMMANDS.filter(
    ({ id, menus = {} }) => !ran.has(id) && Object.keys(menus).some((menu) => menu.startsWith('on')),
  );
  // These need a mouse, a range of cells, a share sheet or a connected source. A new command belongs in the scene.
  expect(neverOffered.map(({ id }) => id)).toEqual([
    'entry.edit',
    'cell.fillRight',
    'cell.fillDown',
    'image.offer',
    'source.refresh',
    'source.settings',
  ]);
});
