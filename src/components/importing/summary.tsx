import { extent, sum } from 'd3-array';
import type { ReactNode } from 'react';

import { Card, Chip, Column, Figure, ProgressBar, Row, Text } from '@/components/ui';
import { useFormatContext, useTheme } from '@/hooks';
import { formatNumber } from '@/lib/numbers/format';
import { countSkippedDays, countWritten, type Plan } from '@/transfer/import/outcome';

import { describeDays } from './days';
import { useFutureRows } from './use-future-rows';

interface SummaryProps {
  plan: Plan;
  /** How far a large file has been read again after a change, or 0. */
  share: number;
}

export function Summary({ plan, share }: SummaryProps): ReactNode {
  const { t, locale } = useFormatContext();
  const theme = useTheme();
  const future = useFutureRows(plan);
  const outcomes = [...plan.outcomes];
  const count = plan.additions.length;
  const [from, to] = extent(outcomes.flatMap(([, { days, added }]) => (days && added ? [days.from, days.to] : [])));
  const known = sum(outcomes, ([, outcome]) => outcome.known);
  const made = outcomes.filter(([{ isNew }, { added }]) => isNew && added > 0).length;
  const facts = (
    [
      { key: 'made', count: made, accent: theme.tint },
      { key: 'corrected', count: plan.corrections.length, accent: theme.tint },
      { key: 'daysOff', count: countSkippedDays(plan), accent: theme.tint },
      { key: 'known', count: known, accent: undefined },
      { key: 'future', count: future.length, accent: theme.warning },
      { key: 'skipped', count: plan.badRows.count, accent: theme.warning },
    ] as const
  ).filter((fact) => fact.count > 0);

  return (
    <Card>
      <Column aria-live="polite">
        <Text variant="fine">{t(`importing.formats.${plan.contents.format}`)}</Text>
        <Figure
          variant="figure"
          numberOfLines={2}
          parts={{ figure: formatNumber(count, locale), unit: t('importing.summary.unit', { count }) }}
        />
        {from !== undefined && (
          <Text variant="small" tone="supporting">
            {describeDays({ from, to }, locale)}
          </Text>
        )}
        {countWritten(plan) === 0 && known > 0 && (
          <Text variant="small" tone="supporting">
            {t('importing.summary.allKnown')}
          </Text>
        )}
      </Column>
      {facts.length > 0 && (
        <Row gap="sm" wrap>
          {facts.map((fact) => (
            <Chip
              key={fact.key}
              accent={fact.accent}
              text={t(`importing.summary.${fact.key}`, { count: fact.count })}
            />
          ))}
        </Row>
      )}
      {share > 0 && <ProgressBar label={t('importing.reading')} share={share} />}
    </Card>
  );
}
