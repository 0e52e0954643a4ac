import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui';
import { Section } from '@/components/ui/section';
import type { LogItem } from '@/db/repos/day-log';
import { useCalendar, useT } from '@/hooks';
import { useSettledSections } from '@/hooks/use-agenda';
import { useHeadStart } from '@/hooks/use-head-start';
import { groupBy } from '@/lib/collections';
import { AGENDA_SECTIONS, type AgendaItem, type AgendaSection } from '@/lib/goals/agenda';
import type { Day } from '@/lib/time/days';

import { AgendaRow, ROW_HEIGHT } from './agenda-row';
import { ShortList } from './short-list';

interface AgendaProps {
  day: Day;
  items: readonly AgendaItem[];
  log: readonly LogItem[];
}

const HEADER = 180;

const mostIn = (section: AgendaSection): number => (section === 'rest' ? 6 : 12);

/** A day's trackers in their sections. Give it the day as its key, so that another day's rows don't settle slowly. */
export function Agenda({ day, items, log }: AgendaProps): ReactNode {
  const t = useT();
  const { today } = useCalendar();
  const { height } = useWindowDimensions();
  const headStart = useHeadStart();
  const sections = groupBy(useSettledSections(items), ({ section }) => section);
  const entries = log.flatMap((item) => item.entries);

  const titleOf = (section: AgendaSection): string => {
    if (section === 'rest' && sections.size === 1) return t('today.onlyRest');
    return day < today && (section === 'todo' || section === 'holding')
      ? t(`today.pastSections.${section}`)
      : t(`today.sections.${section}`);
  };

  const rowsBefore = (section: AgendaSection): number =>
    sum(AGENDA_SECTIONS.slice(0, AGENDA_SECTIONS.indexOf(section)), (earlier) =>
      Math.min(sections.get(earlier)?.length ?? 0, mostIn(earlier)),
    );

  return AGENDA_SECTIONS.map((section) => {
    const waits = headStart && rowsBefore(section) * ROW_HEIGHT + HEADER >= height;
    const listed = !waits && sections.get(section);
    return (
      listed && (
        <Column key={section} role="group" aria-label={titleOf(section)}>
          <Section title={titleOf(section)}>
            <ShortList items={listed} most={mostIn(section)}>
              {({ tracker, judgement }) => (
                <AgendaRow key={tracker.id} tracker={tracker} judgement={judgement} entries={entries} />
              )}
            </ShortList>
          </Section>
        </Column>
      )
    );
  });
}
