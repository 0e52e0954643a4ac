import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconTile, ListCard, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useSync } from '@/context/sync';
import { useFormatContext, useLiveQuery, useT } from '@/hooks';
import { canBeTaken } from '@/lib/records/conflicts';
import { deviceOf } from '@/lib/records/signers';
import { reviewItems, type AlertItem, type ConflictItem, type ReviewItem } from '@/lib/review/items';
import { perform } from '@/operations/perform';
import { dismissItems, takeLostValueOperation } from '@/operations/review';
import { reviewQuery } from '@/queries/review';

import { alertAction } from './review-notices';
import { useAgo } from './use-ago';

const ROWS_SHOWN = 20;

interface ReviewRowProps {
  item: ReviewItem;
  action: ReactNode;
  children?: ReactNode;
}

function ReviewRow({ item, action, children }: ReviewRowProps): ReactNode {
  const t = useT();
  const app = useApp();
  const { cramped } = useLayout();
  return (
    <Row gap="md" style={styles.row}>
      {!cramped && <IconTile icon={item.subject.icon} color={item.subject.color} />}
      <Column fill gap="xs">
        <Text variant="strong">{item.title}</Text>
        {children}
        <Row gap="sm" wrap style={styles.buttons}>
          {action}
          <Button
            size="small"
            kind="plain"
            label={t('conflicts.dismiss')}
            spokenLabel={t('conflicts.dismissNamed', { name: item.title })}
            onPress={() => void dismissItems(app, [item])}
          />
        </Row>
      </Column>
    </Row>
  );
}

function AlertRow({ item }: { item: AlertItem }): ReactNode {
  const { run, ...labels } = alertAction(useApp(), item);
  return <ReviewRow item={item} action={<Button size="small" kind="outlined" {...labels} onPress={run} />} />;
}

function ConflictRow({ item }: { item: ConflictItem }): ReactNode {
  const t = useT();
  const app = useApp();
  const ago = useAgo();
  const { conflict, words } = item;
  const [{ at, by }] = conflict.edits;
  const deviceId = deviceOf(by);
  const named = useSync(({ devices }) => devices.find(({ id }) => id === deviceId)?.name);
  const device = named ?? t(deviceId === app.store.deviceId ? 'conflicts.thisDevice' : 'conflicts.otherDevice');
  const take = canBeTaken(conflict) && (
    <Button
      size="small"
      kind="outlined"
      label={t('conflicts.take')}
      spokenLabel={t('conflicts.takeNamed', { value: words.lost })}
      onPress={() => void perform(app, takeLostValueOperation(item))}
    />
  );
  return (
    <ReviewRow item={item} action={take}>
      <Text tone="supporting">{t('conflicts.kept', { value: words.kept })}</Text>
      <Text>{t('conflicts.lost', { value: words.lost })}</Text>
      <Text variant="fine">{t('conflicts.madeOn', { device, when: ago(at) })}</Text>
      {!take && <Text variant="fine">{t('conflicts.otherKind')}</Text>}
    </ReviewRow>
  );
}

/** The values that lost to another device's, and the deletions that crossed with other work. */
export function ReviewList(): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const review = useLiveQuery(reviewQuery()).data;
  const { t } = format;
  const items = review ? reviewItems(format, review, showHidden) : [];
  if (items.length === 0) return null;
  const dismissAll = items.length > 1 && (
    <Button size="small" kind="plain" label={t('conflicts.dismissAll')} onPress={() => void dismissItems(app, items)} />
  );
  return (
    <Section title={t('conflicts.title')} note={t('conflicts.note')} action={dismissAll}>
      <ListCard>
        {items
          .slice(0, ROWS_SHOWN)
          .map((item) =>
            'alert' in item ? <AlertRow key={item.key} item={item} /> : <ConflictRow key={item.key} item={item} />,
          )}
        {items.length > ROWS_SHOWN && <ListRow title={t('conflicts.more', { count: items.length - ROWS_SHOWN })} />}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACE.md },
  buttons: { marginTop: SPACE.xs },
});
