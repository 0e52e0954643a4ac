import type { ReactNode } from 'react';

import { SPACE } from '@/constants/tokens';
import { useQuestions } from '@/context/questions';
import { useT } from '@/hooks';

import { Button } from './button';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';

/** Shows what `ask` was given, one question at a time. */
export function QuestionDialog(): ReactNode {
  const t = useT();
  const question = useQuestions(({ open }) => open.at(0));
  if (!question) return null;
  // Focus starts on Cancel if the main answer is destructive, so that a stray Enter destroys nothing.
  const startsOnCancel = question.answers.length === 0 || question.answers[0].destructive;
  return (
    <Sheet key={question.title} title={question.title} width={420} onClose={() => question.answer(null)}>
      {question.message !== undefined && <Text tone="supporting">{question.message}</Text>}
      <Column gap="sm">
        {question.answers.map(({ value, label, hint, destructive }, index) => (
          <Column key={value} gap="xs">
            <Button
              kind={destructive ? 'destructive' : index === 0 ? 'main' : 'quiet'}
              label={label}
              dataSet={{ autofocus: (index === 0 && !startsOnCancel) || undefined }}
              onPress={() => question.answer(value)}
            />
            {hint !== undefined && (
              <Text variant="fine" center style={{ marginBottom: SPACE.sm }}>
                {hint}
              </Text>
            )}
          </Column>
        ))}
        <Button
          kind="outlined"
          label={question.cancelLabel ?? t('common.cancel')}
          dataSet={{ autofocus: startsOnCancel || undefined }}
          onPress={() => question.answer(null)}
        />
      </Column>
    </Sheet>
  );
}
