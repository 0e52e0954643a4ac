import { addCards, changeCard, moveCard } from '@/actions/cards';
import { createCheckin, editCheckin } from '@/actions/checkins';
import { mergeTrackers } from '@/actions/combine-trackers';
import { deleteTracker, eraseTrackers, restoreEntry, restoreTracker } from '@/actions/deleted';
import { checkedEntry, deleteEntries, editEntry, logEntry } from '@/actions/entries';
import { moveEntries } from '@/actions/move-entries';
import { flagTracker, renameGroup } from '@/actions/organize-trackers';
import { dismissConflict, takeLostValue } from '@/actions/review';
import { changeSetting } from '@/actions/settings';
import { createTracker, editTracker } from '@/actions/trackers';
import { revert } from '@/actions/undo';
import { enqueue } from '@/db/repos/outbox';
import { loadReview } from '@/db/repos/review';
import { writeVersions } from '@/db/repos/write-versions';
import type { Transaction } from '@/db/transaction';
import { living } from '@/lib/catalog';
import { positionKey } from '@/lib/catalog/order';
import { DAY_START } from '@/lib/catalog/settings';
import { idsOf } from '@/lib/collections';
import { movedTo } from '@/lib/collections/ordering';

import { nodeCrypto } from '../support/store';
import type { Device, World } from './device';
import { fieldsIn, type Intent, type Row } from './model/rows';

export const FIRST_UNIT = 'ml';

type Choice = [weight: number, possible: unknown, act: () => Promise<unknown>];

/** What an action is drawn from. There are few records, so that devices often touch the same one. */
interface Scene extends Pick<World, 'dice' | 'unusedUnits'> {
  tx: Transaction;
  device: Device;
  rows: Row[];
  /** No other action has this number. */
  serial: number;
  intent: Intent;
}

const goalOf = (value, unitId) => ({ value, unitId, direction: 'atLeast', per: 'day' }) as const;

function trackerChoices({ tx, dice, serial, unusedUnits, intent }: Scene): Choice[] {
  const [tracker, other, deleted] = [tx.catalog.trackers, tx.catalog.trackers, tx.catalog.deletedTrackers].map(
    dice.pick,
  );
  const id = tracker?.id;
  const draft = {
    name: `Tracker ${serial % 5}`,
    kind: 'number',
    unitId: FIRST_UNIT,
    goal: goalOf(serial, FIRST_UNIT),
  } as const;
  const hasUnits = tracker && unusedUnits.length > 0;

  function changeUnit(change) {
    if (change === 'keep') intent.kept = tracker.memberIds;
    return editTracker(tx, id, { unitId: unusedUnits.pop() }, change);
  }
  function changeKind() {
    const kind = dice.pick((['number', 'yesno', 'rating'] as const).filter((one) => one !== tracker.kind));
    return editTracker(tx, id, { kind, goal: null, unitId: kind === 'number' ? unusedUnits.pop() : null });
  }
  return [
    [tx.catalog.trackers.length < 2 ? 20 : 3, true, () => createTracker(tx, { ...draft, group: 'Group' })],
    [3, tracker, () => editTracker(tx, id, { name: `Named ${serial}` })],
    [3, tracker?.unitId, () => editTracker(tx, id, { goal: goalOf(serial, tracker.unitId) })],
    [2, tracker, () => flagTracker(tx, id, dice.pick([{ pinned: !tracker.pinned }, { hidden: !tracker.hidden }]))],
    [1, tracker?.group, () => renameGroup(tx, tracker.group, `Group ${serial}`)],
    [3, hasUnits && tracker.unitId, () => changeUnit('keep')],
    [2, hasUnits && tracker.unitId, () => changeUnit('convert')],
    [3, hasUnits, changeKind],
    [3, tracker !== other, () => mergeTrackers(tx, id, other.id)],
    [2, tracker, () => deleteTracker(tx, id)],
    [2, deleted, () => restoreTracker(tx, deleted.id)],
    [1, tracker, () => deleteTracker(tx, id).then(() => eraseTrackers(tx, [id]))],
    [1, deleted, () => eraseTrackers(tx, [deleted.id])],
  ];
}

function entryChoices({ tx, device, rows, dice, serial, intent }: Scene): Choice[] {
  const [entry, attachment] = ['entries', 'attachments'].map((table) =>
    dice.pick(rows.filter((row) => row.table === table && !row.erasure)),
  );
  const tracker = dice.pick(tx.catalog.trackers);
  const isLiving = entry?.deleted_at === null;

  async function type({ id: trackerId, kind, unitId }, write) {
    const value = { number: serial, yesno: serial % 2, rating: 1 + (serial % 5) }[kind];
    const written = await write({ trackerId, value });
    if (written) intent.typed = { entryId: written.id, kind, value, unitId };
  }
  async function move() {
    const [{ value, unitId }] = await moveEntries(tx, [entry.id], tracker.id);
    intent.typed = { entryId: entry.id, kind: tracker.kind, value, unitId };
  }
  async function attachPhoto() {
    const photo = new Uint8Array(20).fill(1 + (serial % 4));
    const mediaHash = await nodeCrypto.sha256(photo);
    device.media.set(mediaHash, photo);
    await tx.create('attachment', { ownerId: entry.id, kind: 'photo', mediaHash });
  }
  const fire = async (draft) =>
    (await tx.createOnce('entry', [{ id: 'automated', fields: checkedEntry(tx, draft) }], 0))[0];
  const own = entry && tx.catalog.trackerById.get(fieldsIn(entry).trackerId);
  return [
    [entry ? 7 : 20, tracker, () => type(tracker, (draft) => logEntry(tx, draft))],
    [1, tracker, () => type(tracker, fire)],
    [5, isLiving && own, () => type(own, ({ value }) => editEntry(tx, entry.id, { value }))],
    [
      4,
      isLiving,
      () => editEntry(tx, entry.id, dice.pick([{ note: `Note ${serial}` }, { moment: { at: serial, utcOffset: 0 } }])),
    ],
    [2, isLiving && tracker, move],
    [2, entry, () => (isLiving ? deleteEntries(tx, [entry.id]) : restoreEntry(tx, entry.id))],
    [1, entry, () => tx.erase('entry', [entry.id])],
    [3, entry, attachPhoto],
    [1, attachment, () => tx.erase('attachment', [attachment.id])],
  ];
}

function listChoices({ tx, dice, serial, intent }: Scene): Choice[] {
  const { records, trackers } = tx.catalog;
  const [checkin] = living(records, 'checkin');
  const cardIds = idsOf(living(records, 'card'));
  const [id, cardId] = [dice.pick(trackers)?.id, dice.pick(cardIds)];
  const card = { kind: 'streak', trackerIds: [] } as const;

  function toggleItem() {
    const { trackerIds } = checkin;
    const items = trackerIds.includes(id)
      ? trackerIds.filter((one) => one !== id)
      : movedTo(trackerIds, id, dice.below(3));
    return editCheckin(tx, checkin.id, { items });
  }
  function move() {
    // Cards that two devices gave one key have to be moved apart.
    if (new Set(cardIds.map((one) => positionKey(records, one))).size === cardIds.length) intent.only = cardId;
    return moveCard(tx, movedTo(cardIds, cardId, dice.below(cardIds.length)), cardId);
  }
  return [
    [5, id && !checkin, () => createCheckin(tx, { name: `Check-in ${serial}`, icon: 'sunny', items: [id] })],
    [3, id && checkin, toggleItem],
    [1, checkin, () => editCheckin(tx, checkin.id, { name: `Check-in ${serial}` })],
    [5, !cardId, () => addCards(tx, [card, card, card])],
    [3, cardId, move],
    [1, cardId, () => changeCard(tx, cardId, { size: dice.pick(['medium', 'large'] as const) })],
  ];
}

function otherChoices({ tx, device, rows, dice, serial, intent }: Scene): Choice[] {
  async function writeAsLaterRelease() {
    const id = 'hologram/only';
    const updatedAt = Math.max(tx.now, (rows.find((row) => row.id === id)?.updated_at ?? 0) + 1);
    const body = JSON.stringify({ value: serial });
    await writeVersions(tx.sql, 'foreign', [
      { id, updatedAt, deviceId: tx.deviceId, deletedAt: null, erasure: null, body },
    ]);
    await enqueue(tx.sql, 'foreign', [id], null);
  }
  function undo() {
    intent.returns = true;
    return revert(tx, device.undoStack.pop());
  }
  async function review() {
    const conflict = dice.pick((await loadReview(tx)).conflicts);
    if (!conflict) return;
    intent.reviews = true;
    intent.returns = conflict.id === conflict.kept.id;
    await dice.pick([takeLostValue, dismissConflict])(tx, conflict);
  }
  return [
    [1, true, () => changeSetting(tx, DAY_START, 1 + (serial % 360))],
    [1, true, writeAsLaterRelease],
    [3, device.undoStack.length > 0, undo],
    [3, true, review],
  ];
}

/** Does something that a person might do, through the app's own actions, and says what they meant by it. */
export async function actAtRandom(tx: Transaction, world: World, device: Device, rows: Row[]): Promise<Intent> {
  const { dice, unusedUnits } = world;
  const scene = { tx, device, rows, dice, unusedUnits, serial: ++world.actions, intent: {} };
  const choices = [trackerChoices, entryChoices, listChoices, otherChoices].flatMap((choose) => choose(scene));
  await dice.pick(choices.flatMap(([weight, possible, act]) => Array(possible ? weight : 0).fill(act)))();
  return scene.intent;
}
