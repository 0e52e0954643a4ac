import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { openMenu } from '@/commands/run';
import { ContextMenu } from '@/components/menus/context-menu';
import { NO_STOP } from '@/components/menus/marks';
import { ScreenOnly } from '@/components/share/screen-only';
import { withParts } from '@/components/startup/deferred';
import { Card, Column, IconButton, ListCard } from '@/components/ui';
import { Reorderable } from '@/components/ui/reorderable';
import { Section } from '@/components/ui/section';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import type { ListSection } from '@/lib/trackers/groups';
import { openGroupEditor } from '@/operations/navigation';

import { TrackerRowContent } from './row-content';
import { TrackerRow } from './tracker-row';

interface SectionProps {
  section: ListSection;
  /** Trackers with no group need no title when they are the whole list. */
  alone: boolean;
}

function Titled({ section: { kind, name }, alone, children }: SectionProps & { children: ReactNode }): ReactNode {
  const t = useT();
  if (alone && kind === 'rest') return children;
  if (kind !== 'group') return <Section title={t(`trackers.sections.${kind}`)}>{children}</Section>;
  const edit = (
    <ScreenOnly>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('trackers.group.editNamed', { name })}
        onPress={() => openGroupEditor(name)}
        style={styles.edit}
      />
    </ScreenOnly>
  );
  return (
    <Column gap="sm">
      <ContextMenu kind="onGroup" target={{ groupName: name }} dataSet={NO_STOP} style={styles.heading}>
        <Section title={name} action={edit}>
          {null}
        </Section>
      </ContextMenu>
      {children}
    </Column>
  );
}

interface TrackerSectionProps extends SectionProps {
  scrollRef: RefObject<ScrollView | null>;
  /** How many of its rows have been scrolled near. The others are placeholders, or during the head start not drawn. */
  rowsReached: number;
  headStart: boolean;
}

export function TrackerSection({ scrollRef, rowsReached, headStart, ...props }: TrackerSectionProps): ReactNode {
  const app = useApp();
  const { split } = useLayout();
  const rows = (
    <Reorderable
      items={props.section.trackers}
      renderItem={(tracker, index) =>
        (!headStart || index < rowsReached) && (
          <TrackerRow
            tracker={tracker}
            ruled={index > 0 && !split}
            offscreen={index >= rowsReached}
            scrollRef={scrollRef}
          />
        )
      }
      onMove={(ids, movedId) =>
        withParts((parts) =>
          parts.perform(app, parts.arrangeTrackersOperation({ kind: props.section.kind, ids, movedId })),
        )
      }
      onHold={(tracker) => openMenu('onTracker', { trackerId: tracker.id })}
      scrollRef={scrollRef}
    />
  );
  if (headStart && rowsReached === 0) return null;
  return (
    <Titled {...props}>
      {split ? <View style={styles.bare}>{rows}</View> : <Card style={styles.card}>{rows}</Card>}
    </Titled>
  );
}

/** A section as it looks in a shared image. */
export function PicturedSection(props: SectionProps): ReactNode {
  return (
    <Titled {...props}>
      <ListCard>
        {props.section.trackers.map((tracker) => (
          <TrackerRowContent key={tracker.id} tracker={tracker} />
        ))}
      </ListCard>
    </Titled>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs, paddingHorizontal: 0 },
  bare: { marginHorizontal: -SPACE.md },
  heading: {
    margin: -SPACE.xs,
    padding: SPACE.xs,
    marginHorizontal: -SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  edit: { marginVertical: -SPACE.md, opacity: 0.6 },
});
