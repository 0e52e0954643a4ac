import { dequal } from 'dequal';

import { crossFence, dropDuplicateVisits, noteWatched } from '@/actions/automations/crossings';
import { noteReminded } from '@/actions/automations/reminders';
import { noteMissingStarts } from '@/actions/automations/save';
import { logDue, overdueSchedules } from '@/actions/automations/schedules';
import { loadDueReminders, loadUpcomingReminders, type DueReminders } from '@/db/repos/reminders';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { oneAtATime } from '@/lib/async/one-at-a-time';
import { fencesToWatch } from '@/lib/automations/places';
import { planReminders } from '@/lib/automations/reminder-plan';
import { isMissed, reminderFor, ringsAt, type Occurrence } from '@/lib/automations/reminders';
import { activeRules } from '@/lib/automations/rules';
import { rulesWithoutStart } from '@/lib/automations/start';
import type { FormatContext } from '@/lib/text/format-context';
import type { Crossing, Fence } from '@/platform/geofences/types';
import type { Services } from '@/platform/types';

interface RunnerDevice extends Pick<Services, 'reminders' | 'geofences'> {
  store: Store;
  formatContext(): FormatContext;
  /** Merges other devices' changes from the sync folder. It never rejects. */
  mergeFolder(): Promise<unknown>;
  /** Commits a write that counts the entries it logs, and tells the user of them. */
  log(write: (tx: Transaction) => Promise<number>, missed: boolean): Promise<unknown>;
  /** Shows reminders inside the app. */
  present(reminders: Occurrence[]): void;
  /** Whether some schedule is so far behind that the user must decide. */
  onBacklog(waiting: boolean): void;
  onFault(error: unknown): void;
}

/** Does what is due on one device and tells its system what comes next. It sets no timers. */
export class AutomationRunner {
  private watched: Fence[] | undefined;
  private hasBacklog = false;
  /** The place rules already checked for duplicate visits since sync last changed their trackers. */
  private readonly deduplicatedRuleIds = new Set<string>();

  constructor(private readonly device: RunnerDevice) {
    device.store.subscribe(({ trackerIds, logged }) => {
      if (logged.length > 0 || this.deduplicatedRuleIds.size === 0) return;
      for (const { rule, target } of activeRules(device.store.catalog))
        if (target.memberIds.some((id) => trackerIds.has(id))) this.deduplicatedRuleIds.delete(rule.id);
    });
  }

  /** Calls made during a run are combined into one more run. It never rejects. */
  readonly run = oneAtATime(async () => {
    for (const step of [this.noteStarts, this.watchFences, this.settleVisits, this.catchUp, this.remind, this.plan]) {
      await step.call(this).catch(this.device.onFault);
    }
  });

  async cross(crossing: Crossing): Promise<void> {
    await this.device.log((tx) => crossFence(tx, crossing), false).catch(this.device.onFault);
    await this.run();
  }

  /** Also registers the fences again, since Android drops them without a word whenever Location is off. */
  readonly resume = (): Promise<void> => {
    this.watched = undefined;
    return this.run();
  };

  private async noteStarts(): Promise<void> {
    const { store } = this.device;
    if (rulesWithoutStart(store.catalog, store.clock.now()).length > 0) await store.write(noteMissingStarts);
  }

  private async watchFences(): Promise<void> {
    const { store, geofences } = this.device;
    if (!geofences) return;
    const wanted = fencesToWatch(store.catalog, geofences.limit);
    const fences = wanted.length > 0 && (await geofences.permission.status()) === 'granted' ? wanted : [];
    if (fences.length > 0 && !(await geofences.isLocationOn())) {
      this.watched = undefined;
      return;
    }
    if (dequal(fences, this.watched)) return;
    await store.write((tx) => noteWatched(tx, fences));
    await geofences.watch(fences);
    this.watched = fences;
  }

  private async settleVisits(): Promise<void> {
    const { store } = this.device;
    for (const { rule, target } of activeRules(store.catalog)) {
      if (!rule.place || rule.action !== 'log' || this.deduplicatedRuleIds.has(rule.id)) continue;
      this.deduplicatedRuleIds.add(rule.id);
      await store.write((tx) => dropDuplicateVisits(tx, { rule, target }));
    }
  }

  private async catchUp(): Promise<void> {
    const { store, formatContext, mergeFolder, log, onBacklog } = this.device;
    const { locale } = formatContext();
    // Don't sync on every run for a backlog that is already waiting for the user's answer.
    const fresh = overdueSchedules(store, locale).filter(({ mustAsk }) => !mustAsk || !this.hasBacklog);
    const missed = fresh.some(({ since }) => isMissed(since, store.clock.now()));
    if (missed) await mergeFolder();
    const behind = overdueSchedules(store, locale);
    if (behind.some(({ mustAsk }) => !mustAsk)) await log(logDue, missed);
    onBacklog((this.hasBacklog = behind.some(({ mustAsk }) => mustAsk)));
  }

  private async remind(): Promise<void> {
    const { store, reminders, formatContext, mergeFolder, present } = this.device;
    const findDue = (): Promise<DueReminders> =>
      store.read((reader) => loadDueReminders(reader, formatContext().locale));
    let found = await findDue();
    if (found.due.length === 0) return;
    const isAllowed = (await reminders.permission.status()) === 'granted';
    const bySystem = isAllowed && reminders.whileClosed !== null;
    const missed = (reminder: Occurrence): boolean => isMissed(ringsAt(reminder), store.clock.now());
    if (!bySystem && found.wanted.some(missed)) {
      await mergeFolder();
      found = await findDue();
    }
    if (!bySystem) present(found.wanted);
    for (const reminder of isAllowed ? found.wanted : []) {
      // On a phone, the system has already shown the scheduled and snoozed reminders.
      const isNews = bySystem ? reminder.rule.trigger !== 'schedule' && !reminder.snoozedUntil : !missed(reminder);
      if (isNews) await reminders.show(reminderFor(formatContext(), reminder)).catch(() => present([reminder]));
    }
    await store.write((tx) => noteReminded(tx, found));
  }

  private async plan(): Promise<void> {
    const { store, reminders, formatContext } = this.device;
    const { whileClosed, permission } = reminders;
    if (!whileClosed) return;
    const active = activeRules(store.catalog);
    const isAllowed = (await permission.status()) === 'granted';
    const reminding = active.filter(({ rule }) => isAllowed && rule.action === 'remind');
    const upcoming = await store.read((reader) => loadUpcomingReminders(reader, reminding, formatContext().locale));
    await whileClosed.plan(planReminders(formatContext(), upcoming, whileClosed.limit));
    await whileClosed.keepWaking(active.some(({ rule }) => rule.trigger !== 'onEntry'));
  }
}
