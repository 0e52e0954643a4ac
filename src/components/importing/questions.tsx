import type { ReactNode } from 'react';

import { Column, Icon, Row, Text } from '@/components/ui';
import { RadioList } from '@/components/ui/radio-list';
import { SelectField } from '@/components/ui/select-field';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks';
import type { Answers, Question } from '@/transfer/import/questions';

/** More answers than this go in a picker. */
const MOST_LISTED = 3;

interface QuestionsProps {
  questions: readonly Question[];
  /** These show at once, while a large file is still being read again. */
  given: Answers | undefined;
  onAnswer(answers: Answers): void;
}

export function Questions({ questions, given, onAnswer }: QuestionsProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return questions.map(({ id, text, hint, answers, assumed }) => {
    const field = {
      label: text,
      choices: answers,
      value: answers.find(({ value }) => value === given?.[id])?.value ?? assumed,
      onChange: (value: string) => onAnswer({ [id]: value }),
    };
    return (
      <Column key={id} gap="md" style={styles.question}>
        <Row gap="sm" top>
          <Icon name="help-circle" size={22} color={theme.tint.text} />
          <Column fill>
            <Text variant="strong">{text}</Text>
            {hint !== undefined && (
              <Text variant="small" tone="supporting">
                {hint}
              </Text>
            )}
          </Column>
        </Row>
        {answers.length > MOST_LISTED ? <SelectField {...field} hideLabel /> : <RadioList {...field} />}
      </Column>
    );
  });
}

const useStyles = themedStyles((theme) => ({
  question: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: theme.tint.wash },
}));
