import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row } from '@/components/ui';
import { useT } from '@/hooks';
import { useHasPast } from '@/hooks/use-has-past';
import type { Tracker } from '@/lib/catalog';
import { openLinks, openMarker } from '@/operations/open-charts';

interface QuestionButtonsProps {
  tracker: Tracker;
  /** For a header or a toolbar. Without it they take rows of their own. */
  look?: 'short' | 'icons';
  children?: ReactNode;
}

/** The ways from a chart to what goes with its tracker, and to a marker. */
export function QuestionButtons({ tracker, look, children }: QuestionButtonsProps): ReactNode {
  const t = useT();
  const Control = look === 'icons' ? IconButton : Button;
  const style = !look && styles.button;
  const buttons = (
    <>
      <Control
        icon="git-network-outline"
        label={look === 'icons' ? t('links.title', { name: tracker.name }) : t('links.open')}
        onPress={() => openLinks(tracker.id)}
        style={style}
      />
      <Control
        icon="flag-outline"
        label={t('markers.add')}
        onPress={() => openMarker({ tracker: tracker.id })}
        style={style}
      />
    </>
  );
  if (look) return buttons;
  return (
    <Row wrap gap="sm">
      {buttons}
      {children}
    </Row>
  );
}

/** The same, once there is something to look back on. A tracker's menu has both from the start. */
export function LaterQuestionButtons({ tracker, look }: QuestionButtonsProps): ReactNode {
  return useHasPast([tracker]) && <QuestionButtons tracker={tracker} look={look} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
