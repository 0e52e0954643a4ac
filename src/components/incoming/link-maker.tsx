import { useState, type ReactNode } from 'react';

import { Button, Card, EmptyState, Row, Text } from '@/components/ui';
import { choiceOf } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { usePreference } from '@/context/preferences';
import { themedStyles, useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { linkQuery } from '@/lib/incoming/addresses';
import { planLogLink } from '@/lib/incoming/log-link';
import { copyAndSay } from '@/operations/copy';
import { LINK_SECRET } from '@/operations/log-links';
import { openNewTracker } from '@/operations/navigation';

export function LinkMaker({ trackers }: { trackers: readonly Tracker[] }): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const { clipboard, incoming } = useServices();
  const styles = useStyles();
  const secret = usePreference(LINK_SECRET);
  const [pickedId, setPickedId] = useState<string>();
  const [value, setValue] = useState('');
  const tracker = trackers.find(({ id }) => id === pickedId) ?? trackers.at(0);

  if (!tracker) {
    return (
      <Section title={t('incoming.link.title')}>
        <Card>
          <EmptyState compact icon="link-outline" title={t('incoming.link.empty')} text={t('incoming.link.emptyText')}>
            <Button icon="add" label={t('common.newTracker')} onPress={() => openNewTracker(catalog)} />
          </EmptyState>
        </Card>
      </Section>
    );
  }

  const query = linkQuery({ tracker: tracker.name, value: value.trim() });
  const link = `${incoming.linkStart}?${query}`;
  const { problem } = planLogLink(query, null, format);

  return (
    <Section title={t('incoming.link.title')} note={t('incoming.link.note')}>
      <Card>
        <SelectField
          label={t('incoming.link.tracker')}
          choices={trackers.map(choiceOf)}
          value={tracker.id}
          onChange={setPickedId}
        />
        <TextField
          label={t('incoming.link.value')}
          hint={t('incoming.link.valueHint')}
          error={problem}
          autoCapitalize="none"
          value={value}
          onChangeText={setValue}
        />
        <Text variant="small" selectable style={styles.link}>
          {link}
        </Text>
        <Row gap="sm" wrap>
          <Button
            kind="main"
            icon="copy"
            style={styles.button}
            label={t('incoming.link.copy')}
            onPress={() => copyAndSay(clipboard, link, t('incoming.link.copied'))}
          />
          {secret !== null && (
            <Button
              icon="key"
              style={styles.button}
              label={t('incoming.link.copyWithSecret')}
              onPress={() =>
                copyAndSay(clipboard, `${link}&${linkQuery({ secret })}`, t('incoming.link.copiedWithSecret'))
              }
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { flexGrow: 1 },
  link: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: theme.inset, overflow: 'hidden' },
}));
