import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExtraIcons } from '@/components/attachments/extra-icons';
import { PhotoGrid } from '@/components/attachments/photo-grid';
import { Card, Column, PAST_ICON, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/tokens';
import type { LogItem } from '@/db/repos/day-log';
import { useFormatContext, useT } from '@/hooks';
import { describePastCheckin } from '@/lib/checkins/logged';
import { describeEntry } from '@/lib/entries/describe';
import { isLoggable, setsOwnTime } from '@/lib/kinds';
import { holdsWholeDays } from '@/lib/sources/connected';
import { isolated } from '@/lib/text/direction';
import { clipped } from '@/lib/text/letters';
import { formatTime } from '@/lib/time/format';
import { openSession } from '@/operations/open-checkin';
import { openEntry } from '@/operations/open-log';

import { ShortList } from './short-list';

const LONGEST_TEXT = 280;

function LogRow({ owner, entries, attachments }: LogItem): ReactNode {
  const format = useFormatContext();
  const { catalog, locale } = format;
  const checkin = 'checkinId' in owner ? catalog.records.checkin.get(owner.checkinId) : undefined;
  const tracker = 'trackerId' in owner ? catalog.trackerById.get(owner.trackerId) : undefined;
  const subject = checkin ?? tracker;
  if (!subject) return null;

  const values = checkin
    ? describePastCheckin(format, checkin, entries)
    : entries.flatMap((entry) => (tracker ? describeEntry(format, tracker, entry) : []));
  const texts = [owner.note, ...attachments.map(({ kind, text }) => kind === 'text' && text)];
  const lines = [
    values.map((value) => isolated(clipped(value, LONGEST_TEXT))).join(' · '),
    ...texts.map((text) => text && clipped(text, LONGEST_TEXT)),
  ];
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const open = checkin ? openSession : tracker && isLoggable(tracker) ? openEntry : undefined;
  const hasTime = !tracker || !(setsOwnTime(tracker) || holdsWholeDays(catalog, tracker.id));
  return (
    <Column>
      <ListRow
        icon={subject.icon}
        color={tracker?.color}
        title={subject.name}
        detail={lines.filter(Boolean).join('\n') || undefined}
        onPress={open && (() => open(owner.id))}
        trailing={
          <Column style={styles.end}>
            <Text variant="fine" tabular>
              {hasTime ? formatTime(owner, locale) : ''}
            </Text>
            <ExtraIcons kinds={attachments.flatMap(({ kind }) => (kind === 'voice' || kind === 'link' ? kind : []))} />
          </Column>
        }
      />
      {photos.length > 0 && (
        <Column style={styles.photos}>
          <PhotoGrid photos={photos} preparing={0} />
        </Column>
      )}
    </Column>
  );
}

/** Everything that was logged on a day: entries and check-ins, with their notes and photos. */
export function DayLog({ log, isToday }: { log: readonly LogItem[]; isToday: boolean }): ReactNode {
  const t = useT();
  return (
    <Column role="group" aria-label={t('today.logged')}>
      <Section title={t('today.logged')}>
        {log.length > 0 ? (
          <ShortList items={log} most={12}>
            {(item) => <LogRow key={item.owner.id} {...item} />}
          </ShortList>
        ) : (
          <Card>
            <Text variant="small" tone="faint" center>
              {t(isToday ? 'today.nothingYet' : 'today.nothingLogged')}
            </Text>
          </Card>
        )}
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', gap: 2 },
  photos: { marginTop: -SPACE.sm, marginBottom: SPACE.sm, marginLeft: PAST_ICON },
});
