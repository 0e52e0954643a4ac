import { describeRule } from '@/lib/automations/words';
import type { Tracker } from '@/lib/catalog';
import { DAY_START, settingValue, WEEK_START, weekStartOf } from '@/lib/catalog/settings';
import { livingTrackers } from '@/lib/catalog/values';
import { showCard } from '@/lib/dashboard/cards';
import { cardName, describeCardPeriod } from '@/lib/dashboard/words';
import { describeEntry } from '@/lib/entries/describe';
import { colorName } from '@/lib/kinds/color';
import type { RecordType, Stored } from '@/lib/records';
import { lostFields, type Conflict } from '@/lib/records/conflicts';
import { memberIn, MERGE_RULES } from '@/lib/records/merge-rules';
import { CAR_BUTTONS } from '@/lib/surfaces/car';
import type { FormatContext } from '@/lib/text/format-context';
import { clipped } from '@/lib/text/letters';
import { shownName } from '@/lib/text/names';
import type { MessageKey } from '@/lib/text/problem';
import { iconOf, TEXTURES } from '@/lib/theme/looks';
import { formatDateAndTime, formatDay, formatWeekday } from '@/lib/time/format';
import { formatTimeOfDay } from '@/lib/time/time-of-day';
import { formatAmount } from '@/lib/units/format';
import { createUnitTable } from '@/lib/units/table';

import { describeAmount, describeIcon, labelOf, TRACKER_WORDS } from './fields';

const LONGEST_VALUE = 300;

/** What a record is called, and how it looks in a list. */
export interface Subject {
  name: string;
  icon: string;
  color?: string;
  hidden?: boolean;
}

interface Wording<T extends RecordType> {
  /** Undefined for a record that shows nowhere, such as an entry whose tracker hasn't arrived. */
  subject(format: FormatContext, record: Stored<T>): Subject | null | undefined;
  /** Undefined for a field that is plain text, a number or a switch. */
  value?(format: FormatContext, field: string, record: Stored<T>, other: Stored<T>): string | null | undefined;
}

const namesOf = ({ catalog }: FormatContext, ids: readonly string[]): string =>
  livingTrackers(catalog, ids)
    .map(({ name }) => name)
    .join(', ');

function partOfTracker({ catalog }: FormatContext, trackerId: string, part: string): Subject | undefined {
  const [tracker] = livingTrackers(catalog, [trackerId]);
  return tracker && { ...tracker, name: `${tracker.name} · ${part}` };
}

const SETTING_NAMES: Partial<Record<string, MessageKey>> = {
  [DAY_START.name]: 'settings.general.dayStart',
  [WEEK_START.name]: 'settings.general.weekStart',
  [CAR_BUTTONS.name]: 'conflicts.fields.carButtons',
};

const WORDINGS: { [T in RecordType]?: Wording<T> } = {
  tracker: {
    subject: ({ catalog }, { id }) => catalog.trackerById.get(id),
    value(format, field, ...records) {
      const [tracker, other] = records.map((record): Tracker => ({
        ...format.catalog.trackerById.get(record.id)!,
        ...record,
      }));
      return TRACKER_WORDS[field]?.(format, tracker, other);
    },
  },
  option: { subject: (format, { trackerId, label }) => partOfTracker(format, trackerId, label) },
  entry: {
    subject: (format, entry) => partOfTracker(format, entry.trackerId, formatDateAndTime(entry, format.locale)),
    value(format, field, entry, other) {
      const tracker = format.catalog.trackerById.get(entry.trackerId);
      if (field !== 'value' || !tracker) return undefined;
      const value = describeEntry(format, tracker, entry);
      if (tracker.memberIds.includes(other.trackerId)) return value;
      return format.t('conflicts.values.inTracker', { value, tracker: tracker.name });
    },
  },
  attachment: { subject: ({ t }, { kind }) => ({ name: t(`attachments.kinds.${kind}`), icon: 'attach' }) },
  checkin: {
    subject: (_, checkin) => checkin,
    value: (format, field, checkin) =>
      ({ icon: describeIcon(format, checkin), trackerIds: namesOf(format, checkin.trackerIds) })[field],
  },
  session: {
    subject({ catalog, locale }, session) {
      const checkin = catalog.records.checkin.get(session.checkinId);
      return checkin && { ...checkin, name: `${checkin.name} · ${formatDateAndTime(session, locale)}` };
    },
  },
  unit: {
    subject: (_, { plural }) => ({ name: plural, icon: 'resize' }),
    value: (format, field, unit) =>
      ({
        singular: `${unit.singular}, ${unit.plural}`,
        symbol: formatAmount(2, createUnitTable([unit]).get(unit.id), format.locale),
        size: describeAmount(format, unit.size),
      })[field],
  },
  card: {
    subject({ t, catalog }, card) {
      const shown = showCard(catalog, card.id, card, true);
      return shown && { name: cardName(t, shown), icon: 'grid' };
    },
    value({ t, catalog, locale }, field, card) {
      const shown = showCard(catalog, card.id, card, true);
      if (!shown) return null;
      const choices = {
        size: t(`dashboard.sizes.${shown.size}`),
        period: describeCardPeriod({ t, locale }, shown.period),
      };
      return { ...choices }[field] ?? cardName(t, shown);
    },
  },
  marker: {
    subject: (format, { trackerId, label }) =>
      trackerId ? partOfTracker(format, trackerId, shownName(label)) : { name: shownName(label), icon: 'flag' },
    value: (format, field, { day, trackerId }) =>
      ({
        day: formatDay(day, 'shortWithYear', format.locale),
        trackerId: trackerId ? namesOf(format, [trackerId]) : format.t('charts.allTrackers'),
      })[field],
  },
  automation: {
    subject: (format, rule) => ({ name: describeRule(format, rule), icon: 'flash' }),
    value: (format, field, rule) => (field === 'enabled' ? undefined : describeRule(format, rule)),
  },
  theme: {
    subject: ({ t }, { name, tint }) => ({
      name: name || t('settings.tabs.theme'),
      icon: 'color-palette',
      color: tint,
    }),
    value({ t }, field, theme) {
      const texture = theme.mediaHash ? 'picture' : (TEXTURES.find((name) => name === theme.texture) ?? 'none');
      return {
        tint: `${t('themes.tint')} · ${colorName(t, theme.tint)}`,
        backdrop: `${t('themes.backdrop')} · ${colorName(t, theme.backdrop)}`,
        texture: `${t('themes.texture')} · ${t(`themes.textures.${texture}`)}`,
        mode: `${t('themes.mode')} · ${t(`themes.modes.${theme.mode}`)}`,
        iconVariant: `${t('themes.icon')} · ${t(`themes.icons.${iconOf(theme)}`)}`,
      }[field];
    },
  },
  setting: {
    subject({ t }, { id }) {
      const key = SETTING_NAMES[id];
      return key && { name: t(key), icon: 'settings' };
    },
    value(format, _, setting) {
      const [{ locale }, records] = [format, { setting: new Map([[setting.id, setting]]) }];
      if (setting.id === DAY_START.name) return formatTimeOfDay(settingValue(records, DAY_START), locale);
      if (setting.id === WEEK_START.name) return formatWeekday(weekStartOf(records, locale), 'weekday', locale);
      return namesOf(format, settingValue(records, CAR_BUTTONS));
    },
  },
};

const wordingOf = (type: RecordType): Wording<RecordType> | undefined => WORDINGS[type];

export const subjectOf = (format: FormatContext, type: RecordType, record: Stored<RecordType>): Subject | undefined =>
  wordingOf(type)?.subject(format, record) ?? undefined;

export interface ConflictWords {
  /** Missing where the subject or the values say what was changed. */
  label: string | undefined;
  kept: string;
  lost: string;
}

export function describeConflict(format: FormatContext, conflict: Conflict): ConflictWords {
  const { t } = format;
  const { type, kept, lost, edits } = conflict;
  const isUnit = type === 'tracker' && edits[0].part === 'kind' && !('kind' in lostFields(conflict));
  const field = isUnit ? 'unitId' : (memberIn(MERGE_RULES[type]!, edits[0].part)?.list ?? edits[0].part);
  const valueIn = (record: Stored<RecordType>, other: Stored<RecordType>): string => {
    if (record.deletedAt !== null && other.deletedAt === null) return t('conflicts.values.deleted');
    if (field === 'deletedAt') return t('conflicts.values.present');
    const words = wordingOf(type)?.value?.(format, field, record, other);
    const value = words === undefined ? record[field as keyof typeof record] : words;
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    return clipped(String(value ?? ''), LONGEST_VALUE) || t('conflicts.values.none');
  };
  const label = type === 'setting' ? undefined : labelOf(t, field);
  return { label, kept: valueIn(kept, lost), lost: valueIn(lost, kept) };
}
