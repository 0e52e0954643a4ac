import type { ReactNode } from 'react';

import { runCommand } from '@/commands/run';
import { Banner, Button, Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { notifyFailure } from '@/context/notices';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { askForAccess } from '@/operations/source-access';

import { StaleBadge } from './stale-badge';
import { useSourceStatus } from './use-source-status';

/** Heads a connected tracker's detail: where its numbers come from, how fresh they are, and what went wrong. */
export function SourceCard({ tracker }: { tracker: Tracker }): ReactNode {
  const t = useT();
  const services = useServices();
  const { wide } = useLayout();
  const status = useSourceStatus(tracker.id);
  if (!status) return null;

  const { config, origin, freshness, reading, failure } = status;
  const target = { trackerId: tracker.id };
  const refresh = (): void => runCommand('source.refresh', target);
  const allow =
    config.measure !== 'web' && failure?.key === 'sources.problem.refused'
      ? {
          label: t('sources.status.allow'),
          onPress: () => void askForAccess(services, config.measure).then(refresh, notifyFailure),
        }
      : undefined;

  return (
    <Card role="group" aria-label={t('sources.status.title')}>
      <Row gap="sm">
        <Column fill>
          <Row gap="sm" wrap>
            <Text variant="strong" numberOfLines={1}>
              {origin}
            </Text>
            <StaleBadge trackerId={tracker.id} />
          </Row>
          <Text variant="fine">{freshness}</Text>
        </Column>
        <Button
          size="small"
          icon="refresh"
          iconOnly={!wide}
          label={t('sources.status.refresh')}
          command="source.refresh"
          aria-busy={reading !== undefined}
          onPress={refresh}
        />
        <Button
          size="small"
          icon="options-outline"
          iconOnly={!wide}
          label={t('sources.form.settings')}
          onPress={() => runCommand('source.settings', target)}
        />
      </Row>
      {reading?.share !== undefined && <ProgressBar label={t('sources.status.history')} share={reading.share} />}
      {failure && <Banner tone="warning" text={t(failure.key, failure.params)} action={allow} />}
    </Card>
  );
}
