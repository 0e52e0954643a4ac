import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { redirectSystemPath } from '@/app/+native-intent';
import { planLogLink } from '@/lib/incoming/log-link';
import { launcherShortcuts } from '@/lib/incoming/shortcuts';
import { WIDGET_KINDS } from '@/lib/surfaces/subjects';
import { systemLinks } from '@/platform/incoming/system-links';

import { nodesOf, setUpSurfaces } from '../support/surfaces';
import { firstGroups, prebuilt, textOf } from './files';

const ROUTES = readdirSync('src/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx/g, '')}`);

const { store, widgetLocale, create, log, framesOf } = await setUpSurfaces();
const format = () => ({ ...widgetLocale, catalog: store.catalog });

/** The route that a link opens, or the tracker that it opens Quick Log on. */
function destinationOf(link) {
  const routed = redirectSystemPath({ path: link, initial: false });
  if (routed) {
    const { pathname } = new URL(routed);
    return ROUTES.find((route) => new RegExp(`^${route.replace(/\[\w+]/, '[^/]+')}$`).test(pathname));
  }
  let plan;
  systemLinks.open(({ query }) => (plan = planLogLink(query, null, format())))();
  return `Quick Log: ${store.catalog.trackerById.get(plan.prefill.trackerId)?.name ?? 'any'}`;
}

async function widgetLinks(subjectId) {
  const frames = await Promise.all(WIDGET_KINDS.map((kind) => framesOf(kind, subjectId)));
  const layouts = frames.flatMap(([{ small, medium }]) => [small.light, medium.light]);
  return layouts.flatMap((layout) => [layout, ...nodesOf(layout.content)]).flatMap(({ link }) => link ?? []);
}

const whileEmpty = await widgetLinks();
const weight = await create({ name: 'Weight', kind: 'number', unitId: 'kg', captureLocation: true });
const { id: ownerId } = await log(weight, { value: 70 });
await store.write(async (tx) => {
  await tx.put('place', ownerId, { ownerId, lat: 40.42, lon: -3.7 });
  await tx.create('checkin', { name: 'Evening', icon: 'moon', trackerIds: [weight.id] });
});

test('every link on a widget, be it empty, filled or orphaned, opens a route', async () => {
  const links = [...whileEmpty, ...(await widgetLinks()), ...(await widgetLinks('deleted'))];
  expect([...new Set(links.map(destinationOf))].sort()).toEqual([
    '/',
    '/charts',
    '/checkins',
    '/log/[id]',
    '/run/[id]',
    '/settings/[tab]',
    '/trackers',
    '/trackers/[id]',
  ]);
});

test('Android’s shortcuts and Assistant open a route or Quick Log', () => {
  const xml = textOf(prebuilt('android/app/src/main/res/xml/shortcuts.xml')).replaceAll('{?said}', '?said=weight%2070');
  const links = [...firstGroups(xml, /"(notchbook:.+?)"/g), ...launcherShortcuts(format()).map(({ link }) => link)];
  expect(Object.fromEntries(links.map((link) => [link, destinationOf(link)]))).toEqual({
    'notchbook://log?said=weight%2070': 'Quick Log: Weight',
    'notchbook://log': 'Quick Log: any',
    'notchbook:///new-tracker': '/new-tracker',
    'notchbook:///checkins': '/checkins',
    [`notchbook://log?tracker=${weight.id}`]: 'Quick Log: Weight',
  });
});
