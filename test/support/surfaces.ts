import { randomUUID } from 'node:crypto';

import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { localeFor } from '@/lib/text/locale';
import { loadFrames, loadSnapshot } from '@/runtime/widgets/load-snapshot';

import { FakeClock } from '../fakes/clock';
import { act, openStore } from './store';
import { translatorFor } from './translator';

export const cups = (value) => ({ value, unitId: 'cup' });
export const WATER = { name: 'Water', kind: 'number', aggregation: 'sum', unitId: 'cup', defaultValue: cups(1) };

export const nodesOf = (node) => [node, ...(node.children ?? []).flatMap(nodesOf)];
export const textsOf = (layout) => nodesOf(layout.content).flatMap((node) => (node.type === 'text' ? [node.text] : []));
export const buttonsOf = (layout) => nodesOf(layout.content).filter((node) => node.log);

export function voiceFor(tag) {
  const locale = localeFor(tag);
  return { locale, t: translatorFor(locale), glyph: (name) => `[${name}]` };
}

/** A database, and an inbox that presses reach as they do from Swift and Kotlin. */
export async function setUpSurfaces(tag = 'en-US') {
  const clock = new FakeClock();
  const store = await openStore({ clock, locale: tag });
  const widgetLocale = voiceFor(tag);
  const files = new Map();
  return {
    clock,
    store,
    widgetLocale,
    files,
    inbox: {
      read: async () => [...files].map(([name, text]) => ({ name, text })),
      remove: async (name) => void files.delete(name),
    },
    press(offer, more = {}) {
      const log = {
        ...offer,
        id: randomUUID(),
        at: clock.now(),
        utcOffset: clock.offsetAt(clock.now()),
        origin: 'widget',
        ...more,
      };
      files.set(`${log.id}.json`, JSON.stringify(log));
      return log;
    },
    create: (draft) => act(store, createTracker, draft),
    log: (tracker, draft) => act(store, logEntry, { trackerId: tracker.id, ...draft }),
    snapshot: () => store.read((reader) => loadSnapshot(reader, widgetLocale)),
    framesOf: (kind, id = null) => loadFrames(store, widgetLocale, kind, id),
    countEntries: () =>
      store.read(async ({ sql }) => (await sql.all('SELECT id FROM entries WHERE deleted_at IS NULL')).length),
  };
}
