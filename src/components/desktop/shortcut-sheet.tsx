import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { keyLabel } from '@/commands/key-labels';
import { SINGLE_KEYS } from '@/commands/key-preferences';
import { shortcutTopics, type ShortcutTopic } from '@/commands/shortcut-list';
import { Column, Divider, Row, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { usePreference } from '@/context/preferences';
import { themedStyles, useT } from '@/hooks';
import { groupBy } from '@/lib/collections';
import { goBack } from '@/operations/navigation';

import { SingleKeysSwitch } from './desktop-settings';

/** Splits the topics, in order, into columns of about equal length. */
function inColumns(topics: ShortcutTopic[], count: number): ShortcutTopic[][] {
  const lines = (some: ShortcutTopic[]): number => some.reduce((sum, { shortcuts }) => sum + shortcuts.length + 1, 0);
  const middleOf = (topic: ShortcutTopic): number => lines(topics.slice(0, topics.indexOf(topic))) + lines([topic]) / 2;
  return [...groupBy(topics, (topic) => Math.floor((middleOf(topic) / lines(topics)) * count)).values()];
}

function Topic({ title, shortcuts }: ShortcutTopic): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="caps" level={3}>
        {t(title)}
      </Text>
      <View role="list">
        {shortcuts.map((shortcut) => (
          <Row key={shortcut.title} role="listitem" gap="xs" wrap style={styles.row}>
            <Text variant="small" fill style={styles.title}>
              {t(shortcut.title).replace('…', '')}
            </Text>
            {[...new Set(shortcut.keys.map((key) => keyLabel(key, t)))].map((key, index) => (
              <Fragment key={key}>
                {index > 0 && <Text variant="fine">{t('desktop.shortcuts.or')}</Text>}
                <Text variant="fine" tone="supporting" center style={styles.key}>
                  {key}
                </Text>
              </Fragment>
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

export function ShortcutSheet(): ReactNode {
  const t = useT();
  const { wide, split } = useLayout();
  const topics = shortcutTopics(usePreference(SINGLE_KEYS));
  return (
    <Sheet isRoute title={t('desktop.shortcuts.title')} width={split ? 1020 : 720} onClose={() => goBack()}>
      <Row top gap="xxl">
        {inColumns(topics, split ? 3 : wide ? 2 : 1).map((column, index) => (
          <Column key={index} fill gap="lg">
            {column.map((topic) => (
              <Topic key={topic.title} {...topic} />
            ))}
          </Column>
        ))}
      </Row>
      <Column gap="xs">
        <Divider />
        <SingleKeysSwitch />
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { minHeight: 30, paddingVertical: 2, justifyContent: 'flex-end', alignContent: 'center' },
  title: { minWidth: '35%' },
  key: {
    minWidth: 24,
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm - 2,
    borderRadius: RADIUS.xs,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.inset,
  },
}));
