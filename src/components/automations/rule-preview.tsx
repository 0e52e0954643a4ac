import type { ReactNode } from 'react';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import type { RuleFields } from '@/lib/automations/rules';
import { nextOccurrences } from '@/lib/automations/schedule';
import { capitalised } from '@/lib/text/letters';
import { wallTime } from '@/lib/time/days';

import { familyOf, useWhereItRuns } from './families';
import { RuleSentence } from './rule-sentence';
import { useDayAndTime } from './use-day-and-time';

const TIMES_SHOWN = 4;

export function RulePreview({ rule }: { rule: RuleFields }): ReactNode {
  const t = useT();
  const dayAndTime = useDayAndTime();
  const whereItRuns = useWhereItRuns();
  const next = nextOccurrences(rule.cron, TIMES_SHOWN, useServices().clock);
  return (
    <Column gap="xl">
      <Section title={t('automations.form.preview')}>
        <Card>
          <RuleSentence rule={rule} />
        </Card>
      </Section>
      {next.length > 0 && (
        <Section title={t('automations.form.comingUp')}>
          {next.map((moment) => (
            <Row key={wallTime(moment)} gap="sm">
              <Icon name="time-outline" size={16} />
              <Text variant="small" fill>
                {capitalised(dayAndTime(moment))}
              </Text>
            </Row>
          ))}
        </Section>
      )}
      <Section title={t('automations.form.whereItRuns')}>
        <Text variant="small" tone="supporting">
          {whereItRuns(familyOf(rule.trigger))}
        </Text>
      </Section>
    </Column>
  );
}
