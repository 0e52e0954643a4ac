import type { ReactNode } from 'react';

import { Column, Icon, Row, Text } from '@/components/ui';
import { RadioList } from '@/components/ui/radio-list';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useFormatContext, useTheme } from '@/hooks';
import { questionsOf } from '@/transfer/import/describe';
import type { Plan } from '@/transfer/import/outcome';
import type { Choices } from '@/transfer/import/plan';

export function Questions({ plan, onAnswer }: { plan: Plan; onAnswer(choice: Choices): void }): ReactNode {
  const format = useFormatContext();
  const styles = useStyles();
  const theme = useTheme();
  return questionsOf(plan, format).map(({ text, answers }) => (
    <Column key={text} gap="md" style={styles.question}>
      <Row gap="sm" top>
        <Icon name="help-circle" size={22} color={theme.tint.text} />
        <Column fill>
          <Text variant="strong">{text}</Text>
          <Text variant="small" tone="supporting">
            {format.t('importing.ask.why')}
          </Text>
        </Column>
      </Row>
      <RadioList
        label={text}
        choices={answers.map(({ label, detail }, value) => ({ value, label, detail }))}
        value={answers.findIndex(({ assumed }) => assumed)}
        onChange={(place) => onAnswer(answers[place].choice)}
      />
    </Column>
  ));
}

const useStyles = themedStyles((theme) => ({
  question: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: theme.tint.wash },
}));
