import type { Wording } from '@/lib/describe';
import { editableNumber } from '@/lib/numbers/format';
import { readNumberWith } from '@/lib/numbers/read';
import type { Translate } from '@/lib/problem';
import { formatDay } from '@/lib/time/format';

import { readDate } from './dates';
import type { Choices, Plan } from './plan';
import type { BadRow } from './types';

export interface Question {
  text: string;
  answers: { label: string; detail: string; assumed: boolean; choice: Choices }[];
}

/** What the file leaves open, with its own cell read each way. */
export function questionsOf({ dayOrder, decimalMark }: Plan, { t, locale }: Omit<Wording, 'catalog'>): Question[] {
  const [date, number] = [dayOrder.doubtful, decimalMark.doubtful];
  const questions: Question[] = [];
  if (date) {
    questions.push({
      text: t('importing.ask.date', { text: date }),
      answers: (['dmy', 'mdy'] as const).map((order) => ({
        label: formatDay(readDate(date)![order]!, 'shortWithYear', locale),
        detail: t(`importing.ask.${order}`),
        assumed: order === dayOrder.way,
        choice: { dayOrder: order },
      })),
    });
  }
  if (number) {
    questions.push({
      text: t('importing.ask.number', { text: number }),
      answers: (['.', ','] as const).map((mark) => ({
        label: editableNumber(readNumberWith(number, mark)!, locale),
        detail: t(number.includes(mark) ? 'importing.ask.decimals' : 'importing.ask.thousands'),
        assumed: mark === decimalMark.way,
        choice: { decimalMark: mark },
      })),
    });
  }
  return questions;
}

export const describeBadRow = ({ tracker, reason }: BadRow, t: Translate): string =>
  (tracker === undefined ? '' : `${tracker}: `) + t(reason.key, reason.params);
