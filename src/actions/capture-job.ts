import type { Reader } from '@/db/reader';
import { writeCaptureJob } from '@/db/repos/capture-queue';
import { hasHeldPaidExtra, loadExtras } from '@/db/repos/extras';
import { readRecords } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import {
  coarsenCoordinate,
  needsPurchase,
  isPlaceTimely,
  isWeatherTimely,
  type AutoCapture,
  type CaptureJob,
  type Owner,
} from '@/lib/auto-capture/rules';
import { Locked } from '@/lib/purchases';
import type { NewFields } from '@/lib/records';
import type { Position } from '@/platform/location/types';
import type { Services } from '@/platform/types';
import type { WeatherProvider } from '@/platform/weather/types';

import { claimPaidExtra } from './extras';

export type CaptureServices = Pick<Services, 'location' | 'calendar'> & { weather: WeatherProvider };

const MOST_EVENTS = 10;

async function readOwner({ sql }: Reader, owner: Owner): Promise<{ at: number; deletedAt: number | null } | undefined> {
  return (await readRecords(sql, owner.type, [owner.id])).at(0);
}

/** Creates the record once, with the owner's id and timestamp 0, so it never overrides a user's edit on any device. */
async function attach<Type extends AutoCapture>(
  store: Store,
  owner: Owner,
  type: Type,
  fields: NewFields<Type>,
  stillFits: (at: number, now: number) => boolean,
): Promise<void> {
  try {
    await store.write(async (tx) => {
      // The entry may have been undone or moved in time while the answer was on its way.
      const current = await readOwner(tx, owner);
      if (current?.deletedAt !== null || !stillFits(current.at, tx.now)) return;
      if (type !== 'place') await claimPaidExtra(tx, owner.id);
      await tx.createOnce(type, [{ id: owner.id, fields }], 0);
    });
  } catch (error) {
    if (!(error instanceof Locked)) throw error;
  }
}

async function captureCalendar(store: Store, { calendar }: CaptureServices, owner: Owner, at: number): Promise<void> {
  if ((await calendar.permission?.status()) !== 'granted') return;
  const events = await calendar.titlesAt(at).catch((): string[] => []);
  const titles = [...new Set(events.map((title) => title.trim()).filter(Boolean))].slice(0, MOST_EVENTS);
  if (titles.length > 0)
    await attach(store, owner, 'calendarNote', { ownerId: owner.id, titles }, (current) => current === at);
}

/** Returns false if the weather should be tried again later. */
async function captureWeather(
  store: Store,
  { weather }: CaptureServices,
  { owner, near }: CaptureJob,
): Promise<boolean> {
  if (needsPurchase(store.catalog, 'weather') && !(await store.read(({ sql }) => hasHeldPaidExtra(sql, owner.id))))
    return true;
  const { lat = null, lon = null } = near ?? {};
  const logged = await store.read((reader) => readOwner(reader, owner));
  const found = logged && (await weather.getWeather(lat, lon, logged.at).catch(() => null));
  if (!found) return false;
  const fields = { ownerId: owner.id, ...found, fetchedAt: store.clock.now(), lat, lon };
  await attach(store, owner, 'weather', fields, isWeatherTimely);
  return true;
}

/** Captures what it can now, and leaves in the queue what is worth another try. Returns whether anything is left. */
export async function runCaptureJob(store: Store, services: CaptureServices, queued: CaptureJob): Promise<boolean> {
  const { owner } = queued;
  const { location, weather } = services;
  let job = queued;
  const wants = (what: AutoCapture): boolean => job.wanted.includes(what);
  const finish = async (ended: readonly AutoCapture[], near = job.near): Promise<void> => {
    if (!ended.some(wants) && near === job.near) return;
    job = { owner, near, wanted: job.wanted.filter((what) => !ended.includes(what)) };
    await store.write(({ sql }) => writeCaptureJob(sql, job));
  };

  const [logged, held] = await store.read(
    async (reader) => [await readOwner(reader, owner), await loadExtras(reader, owner.id)] as const,
  );
  const isRecent = logged !== undefined && isWeatherTimely(logged.at, store.clock.now());
  if (logged?.deletedAt !== null) {
    // An undone entry can be redone, so its job stays queued until it is too late to fetch the weather.
    if (!isRecent) await finish(job.wanted);
    return isRecent;
  }

  if (wants('calendarNote')) await captureCalendar(store, services, owner, logged.at);
  const skipsWeather = !isRecent || held.weather.length > 0 || weather.needs() === 'address';
  await finish(skipsWeather ? ['calendarNote', 'weather'] : ['calendarNote']);

  const weatherLacksPlace = (): boolean => wants('weather') && weather.needs() === 'place' && !job.near;
  if (wants('place') || weatherLacksPlace()) {
    const mayLocate = async (): Promise<boolean> =>
      (await location.permission.status()) === 'granted' && isPlaceTimely(logged.at, store.clock.now());
    let position: Position | null | undefined = held.place.at(0);
    if (!position && (await mayLocate())) {
      const fix = await location.current();
      position = (await mayLocate()) ? fix : null;
      if (position && wants('place'))
        await attach(store, owner, 'place', { ownerId: owner.id, ...position }, isPlaceTimely);
    }
    if (position) {
      const near = { lat: coarsenCoordinate(position.lat), lon: coarsenCoordinate(position.lon) };
      await finish(['place'], weatherLacksPlace() ? near : job.near);
    } else if (!(await mayLocate())) await finish(weatherLacksPlace() ? ['place', 'weather'] : ['place']);
  }

  if (wants('weather') && !weatherLacksPlace() && (await captureWeather(store, services, job)))
    await finish(['weather']);
  return job.wanted.length > 0;
}
