import { writtenContent } from './content';
import type { Attachment, ExtraChanges, ExtraType, StoredExtras, Weather } from './extras';

export interface ShownExtras {
  attachments: Attachment[];
  place: StoredExtras['place'][number] | undefined;
  weather: Weather | undefined;
  calendarNote: StoredExtras['calendarNote'][number] | undefined;
}

export function withChanges(stored: StoredExtras, { added, removed, reworded, weather }: ExtraChanges): ShownExtras {
  const kept = <Type extends ExtraType>(type: Type): StoredExtras[Type][number][] =>
    stored[type].filter(({ id }) => !removed.some((gone) => gone.type === type && gone.id === id));
  const attachments = kept('attachment').map((held): Attachment =>
    Object.hasOwn(reworded, held.id) ? { id: held.id, ...writtenContent(reworded[held.id]) } : held,
  );
  return {
    attachments: [...attachments, ...added],
    place: kept('place').at(-1),
    weather: weather ?? kept('weather').at(-1),
    calendarNote: kept('calendarNote').at(-1),
  };
}

export function withoutAttachment(changes: ExtraChanges, id: string): ExtraChanges {
  const added = changes.added.filter((draft) => draft.id !== id);
  if (added.length < changes.added.length) return { ...changes, added };
  return { ...changes, removed: [...changes.removed, { type: 'attachment', id }] };
}

export function withWords(changes: ExtraChanges, id: string, text: string): ExtraChanges {
  if (!changes.added.some((draft) => draft.id === id))
    return { ...changes, reworded: { ...changes.reworded, [id]: text } };
  return {
    ...changes,
    added: changes.added.map((draft) => (draft.id === id ? { id, ...writtenContent(text) } : draft)),
  };
}

export function withoutAny(changes: ExtraChanges, stored: StoredExtras, type: ExtraType): ExtraChanges {
  return {
    ...changes,
    removed: [...changes.removed, ...stored[type].map(({ id }) => ({ type, id }))],
    weather: type === 'weather' ? null : changes.weather,
  };
}
