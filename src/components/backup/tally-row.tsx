import { sum } from 'd3-array';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useAliases } from '@/context/language';
import { useT, useTheme } from '@/hooks';
import { firstFew } from '@/lib/text/letters';
import { shownName } from '@/lib/text/names';
import type { Translate } from '@/lib/text/problem';
import type { Tally } from '@/transfer/backup/comparison';

const LOOKS = {
  added: { icon: 'add-circle', tone: 'good' },
  changed: { icon: 'arrow-undo', tone: 'warning' },
  deleted: { icon: 'trash', tone: 'danger' },
  newer: { icon: 'checkmark-circle', tone: 'tint' },
  replaced: { icon: 'trash', tone: 'danger' },
  erased: { icon: 'remove-circle', tone: 'warning' },
} as const;

const NAMED_TYPES = [
  'tracker',
  'entry',
  'attachment',
  'checkin',
  'automation',
  'card',
  'theme',
  'unit',
  'setting',
] as const;
const NAMES_SHOWN = 6;

/** "2 trackers (Water, Sleep) · 340 entries · 12 other details". */
export function describeTally(t: Translate, { counts, trackerNames }: Tally): string {
  const { aliasOf } = useAliases.getState();
  const shown = trackerNames.map((name) =>
    name === null ? t('lock.hidden.name') : (aliasOf(name) ?? shownName(name)),
  );
  const names = firstFew(shown, NAMES_SHOWN);
  const named = NAMED_TYPES.flatMap((type) => {
    const count = counts[type];
    return count ? [t(`backup.counts.${type}`, { count, names })] : [];
  });
  const others = sum(Object.values(counts)) - sum(NAMED_TYPES, (type) => counts[type]);
  const facts = others > 0 ? [...named, t('backup.counts.detail', { count: others })] : named;
  // A non-breaking space keeps each number on the same line as its noun.
  return facts.map((fact) => fact.replace(' ', '\u00a0')).join(' · ');
}

export function TallyRow({ kind, tally }: { kind: keyof typeof LOOKS; tally: Tally }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { icon, tone } = LOOKS[kind];
  return (
    <ListRow
      icon={icon}
      color={theme[tone].graphic}
      title={t(`backup.outcomes.${kind}`)}
      detail={describeTally(t, tally)}
    />
  );
}
