import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { add, atEachSize, backToTabs, launch, loadSampleData, open, shown, stored } from './support';

/** For each file of src/app, its addresses and something that each shows. `:Water` is that record's id. */
const ROUTES = {
  '(tabs)/index': { '/': '17-day streak' },
  '(tabs)/trackers': { '/trackers': '2 of 8 cups' },
  '(tabs)/checkins': { '/checkins': 'Last done yesterday' },
  '(tabs)/charts': {
    '/charts?type=trend&period=year&tracker=:Running': 'Kilometers a week',
    '/charts?type=streak&period=year&tracker=:Vitamins': 'Current streak',
    '/charts?type=comparison&period=year&tracker=:Sleep&versus=:Mood': 'Same day',
    '/charts?type=distribution&period=year&tracker=:Running': 'Entries by value in kilometers · 107 entries',
    '/charts?type=heatmap&period=year&tracker=:Running': 'Kilometers a day',
    '/charts?type=map&period=year&tracker=:Running': '107 entries with a place',
  },
  'trackers/[id]': {
    '/trackers/:Water': 'First 3 days: 26 cups',
    '/trackers/:Weight': '71.8 kg on average',
    '/trackers/:Vitamins': 'Yes on',
    '/trackers/:Mood': '3.33 of 5 on average',
    '/trackers/:Meetings': 'Last read: just now',
  },
  'checkins/[id]': { '/checkins/:checkin': 'Friends over for soup' },
  'settings/[tab]': {
    '/settings/general': 'Days and weeks',
    '/settings/theme': 'Presets',
    '/settings/units': 'Used by Knitting',
    '/settings/sync': 'Your data, on all your devices',
    '/settings/data': 'Import CSV',
    '/settings/privacy': 'App lock',
    '/settings/weather': 'Weather source',
    '/settings/widgets': 'One-tap log',
    '/settings/links': 'On this device',
    '/settings/purchases': 'All five unlocks together',
    '/settings/language': 'Español',
  },
  automations: { '/automations': '2 of 5 on' },
  deleted: { '/deleted': 'Nothing deleted' },
  library: { '/library': 'Migraine diary' },
  sources: { '/sources': 'Your sources' },
  today: { '/today': '20 days free', '/today?day=2026-10-10': 'Not done' },
  week: { '/week': 'No smoking', '/week?day=2026-10-10': 'Oct 10' },
  links: { '/links?tracker=:Mood': 'Higher with more Sleep', '/links?tracker=:Mood&with=:Vitamins': 'No clear link' },
  review: { '/review?period=year': 'Totals and averages' },
  '+not-found': { '/nowhere': 'There’s nothing here' },

  '(sheets)/about': { '/about': 'About Notchbook' },
  '(sheets)/add-card': { '/add-card': 'Suggested' },
  '(sheets)/card-dates': { '/card-dates': 'Any two dates' },
  '(sheets)/export': { '/export': '3,249 entries' },
  '(sheets)/group': { '/group?name=Health': '6 trackers' },
  '(sheets)/log/[id]': { '/log/:Water': 'Today, with this entry' },
  '(sheets)/marker': { '/marker?tracker=:Weight': 'Before, ' },
  '(sheets)/menu': { '/menu': 'Show Hidden' },
  '(sheets)/merge': { '/merge?a=:Water&b=:Tea': 'Together they have 3,249 entries' },
  '(sheets)/privacy': { '/privacy': 'Privacy policy' },
  '(sheets)/pause': { '/pause?tracker=:Water': 'Until I resume' },
  '(sheets)/purchases': { '/purchases?for=unlimited': 'All five unlocks together' },
  '(sheets)/search': { '/search': 'Recent trackers' },
  '(sheets)/shortcuts': { '/shortcuts': 'Keyboard shortcuts' },
  '(sheets)/timer/[id]': { '/timer/:timer': 'Stop and log' },

  '(forms)/connect/[measure]': { '/connect/web': 'Read address', '/connect/events': 'From Calendar' },
  '(forms)/edit-automation/[id]': {
    '/edit-automation/:schedule': 'log Yes to Vitamins',
    '/edit-automation/:leave': 'When I leave Golden Gate Park',
  },
  '(forms)/edit-checkin/[id]': { '/edit-checkin/:checkin': 'Share as a file' },
  '(forms)/edit-source/[id]': { '/edit-source/:Meetings': 'Source settings' },
  '(forms)/edit-tracker/[id]': { '/edit-tracker/:Water': 'Edit tracker' },
  '(forms)/edit-unit/[id]': { '/edit-unit/:unit': 'used by Knitting' },
  '(forms)/entries/[id]': { '/entries/:entry': 'Running club' },
  '(forms)/import': { '/import': 'Bring your history in' },
  '(forms)/new-automation': { '/new-automation': 'Choose a tracker' },
  '(forms)/new-checkin': { '/new-checkin': 'Pick one of yours' },
  '(forms)/new-tracker': { '/new-tracker': 'Save and add another' },
  '(forms)/new-unit': { '/new-unit': 'With a size' },
  '(forms)/run/[id]': { '/run/:checkin': '0 of 3 filled' },
  '(forms)/sessions/[id]': { '/sessions/:session': '3 of 3 filled' },
  '(forms)/shared-checkin': { '/shared-checkin': 'Open a check-in that someone shared' },
  '(forms)/template/[id]': { '/template/migraine': 'Likely trigger' },
};

/** Adds what the sample data lacks, and gives the id for each name that an address uses. */
async function idsByName() {
  await add('ownership', { productId: 'pro', store: 'dev' });
  const [tea] = await add('tracker', { name: 'Tea', unitId: 'cup_us' });
  const source = { kind: 'connected', source: 'calendar', sourceConfig: { measure: 'events', skippedListIds: [] } };
  const { captureStyle, aggregation, icon, color, createdAt } = tea;
  await add('connectedTracker', { name: 'Meetings', captureStyle, aggregation, icon, color, createdAt, ...source });
  const named = [...(await stored('tracker')), ...(await stored('connectedTracker'))];
  const ids = Object.fromEntries(named.map(({ name, id }) => [name, id]));
  await add('timer', { trackerId: ids.Sleep, at: Date.now(), utcOffset: -240 });
  for (const { trigger, id } of await stored('automation')) ids[trigger] = id;
  for (const type of ['checkin', 'session', 'timer', 'unit']) ids[type] = (await stored(type))[0].id;
  // This entry has photos, a voice note, text, a place and weather.
  ids.entry = (await stored('attachment'))[0].ownerId;
  return ids;
}

test('every route has an address here', () => {
  const files = readdirSync(join(__dirname, '../../src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.slice(0, -'.tsx'.length).replaceAll(sep, '/'));
  expect(Object.keys(ROUTES).sort()).toEqual(files.sort());
});

atEachSize(() => {
  test('every route is drawn with sample data', async () => {
    await launch();
    await loadSampleData();
    const ids = await idsByName();
    for (const [address, text] of Object.values(ROUTES).flatMap(Object.entries)) {
      const fail = (fault) => Promise.reject(new Error(`At ${address}: ${fault.message}`));
      await open(address.replace(/:(\w+)/g, (_, name) => ids[name])).catch(fail);
      expect(`At ${address}: ${shown().join(' | ')}`).toContain(text);
      await backToTabs().catch(fail);
    }
  });
});

test('sample data loads beside records of the same names, past the free limit, and twice', async () => {
  await launch('/library');
  const [rows] = await add('unit', { singular: 'row', plural: 'rows' });
  const own = await add(
    'tracker',
    { name: 'sleep', kind: 'yesno' },
    { name: 'Tea' },
    { name: 'Scarf', unitId: rows.id },
  );
  const [checkin] = await add('checkin', { name: 'Evening review', icon: 'moon', trackerIds: [own[0].id] });
  await loadSampleData();
  await loadSampleData();

  const namesOf = async (type) => (await stored(type)).map(({ name }) => name);
  expect((await namesOf('tracker')).filter((name) => /sleep/i.test(name))).toEqual(['sleep', 'Sleep (2)', 'Sleep (3)']);
  expect(await namesOf('checkin')).toEqual(['Evening review', 'Evening review (2)', 'Evening review (3)']);
  expect(await stored('unit')).toEqual([rows]);
  expect((await stored('entry')).filter(({ trackerId }) => own.some(({ id }) => id === trackerId))).toEqual([]);
  const topics = (await stored('card')).map((card) =>
    [card.kind, card.chartType, card.checkinId, card.trackerIds].join(),
  );
  expect(topics).toEqual([...new Set(topics)]);
  expect(topics.join()).not.toContain(checkin.id);
});
