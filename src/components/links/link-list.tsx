import type { ReactNode } from 'react';

import { ScreenOnly } from '@/components/share/screen-only';
import { Button, Card, Chip, Column, EmptyState, ListCard, PAST_ICON, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatContext, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { LinkList } from '@/lib/links';
import { FEWEST_DAYS, type Lag } from '@/lib/links/judge';
import { describeLacking } from '@/lib/links/words';

import { LinkCard } from './link-card';

interface LinkListViewProps {
  tracker: Tracker;
  list: LinkList;
  onOpen(factor: Tracker, lag: Lag): void;
  /** Offered while the period has too few days. */
  onShowAll?(): void;
}

export function LinkListView({
  tracker: { name },
  list: { days, links, unlinked, tooEarly },
  onOpen,
  onShowAll,
}: LinkListViewProps): ReactNode {
  const { t } = useFormatContext();
  const theme = useTheme();
  const lack = days < FEWEST_DAYS ? 'days' : links.length + unlinked.length + tooEarly.length === 0 && 'trackers';
  if (lack) {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t(lack === 'days' ? 'links.strength.tooEarly' : 'charts.empty.second.title')}
        text={
          lack === 'days'
            ? t('links.empty.early.text', { name, count: FEWEST_DAYS - days })
            : t('charts.empty.second.text')
        }
      >
        {lack === 'days' && onShowAll && (
          <ScreenOnly>
            <Button label={t('links.empty.allTime')} onPress={onShowAll} />
          </ScreenOnly>
        )}
      </EmptyState>
    );
  }
  return (
    <Column gap="lg">
      {links.length > 0 && (
        <Column gap="md">
          {links.map((link, index) => (
            <LinkCard key={index} link={link} onPress={() => onOpen(link.factor.tracker, link.lag)} />
          ))}
        </Column>
      )}
      {links.length === 0 && unlinked.length > 0 && (
        <Card>
          <EmptyState
            compact
            icon="git-network-outline"
            title={t('links.empty.none.title')}
            text={t('links.empty.none.text', { name })}
          />
        </Card>
      )}
      {unlinked.length > 0 && (
        <Section title={t('links.strength.none')}>
          <Row wrap gap="sm">
            {unlinked.map((other) => (
              <Chip
                key={other.id}
                text={other.name}
                label={t('links.compare', { name: other.name })}
                onPress={() => onOpen(other, 0)}
                style={{ backgroundColor: theme.card }}
              />
            ))}
          </Row>
        </Section>
      )}
      {tooEarly.length > 0 && (
        <Section title={t('links.strength.tooEarly')}>
          <ListCard inset={PAST_ICON}>
            {tooEarly.map((link) => {
              const other = link.factor.tracker;
              return (
                <ListRow
                  key={other.id}
                  icon={other.icon}
                  color={other.color}
                  title={other.name}
                  detail={describeLacking(t, link)}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      <Text variant="fine">{`${t('links.notCause')} ${t('links.method')}`}</Text>
    </Column>
  );
}
