import { sum } from 'd3-array';

import { editableNumber } from '@/lib/numbers/format';
import { readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import type { Day } from '@/lib/time/days';
import { formatDay } from '@/lib/time/format';

import type { Question, Questions } from '../questions';
import { holdsNumbers, type Evidence } from '../trackers/profile';
import type { Survey } from '../trackers/survey';
import { isSheet, type AskingContext, type Contents } from '../types';
import { DAY_ORDERS, readDate, type DayOrder } from './dates';
import { askYear, type Timeline } from './years';

/** How a file writes its dates and numbers. Each is settled once for all of it. */
export interface Conventions extends Timeline {
  order: DayOrder;
  mark: DecimalMark;
}

/** Asks about a cell that can be read both ways, unless the file's other cells all go one way. */
function settle<Way extends string>(
  { votes, ambiguous }: Evidence<Way>,
  likely: Way,
  questions: Questions,
  questionAbout: (cell: string) => Omit<Question<Way>, 'assumed'>,
): Way {
  const seen = (Object.keys(votes) as Way[]).filter((way) => votes[way] > 0);
  const assumed = seen.find((other) => votes[other] > votes[likely]) ?? likely;
  return seen.length === 1 || !ambiguous ? assumed : questions.ask({ ...questionAbout(ambiguous), assumed });
}

function settleOrder({ dayOrder }: Survey, { t, locale, questions }: AskingContext): DayOrder {
  const withPoints = /^\d+\./.test(dayOrder.ambiguous ?? '');
  return settle(dayOrder, withPoints || locale.dateOrder === 'dmy' ? 'dmy' : 'mdy', questions, (text) => {
    const date = readDate(text)!;
    return {
      id: 'dayOrder',
      text: t('importing.ask.date', { text }),
      hint: t('importing.ask.why'),
      answers: DAY_ORDERS.map((value) => ({
        value,
        label: formatDay(date[value]!, date.yearless ? 'short' : 'shortWithYear', locale),
        detail: t(`importing.ask.${value}`),
      })),
    };
  });
}

function settleMark({ profiles }: Survey, { format, likelyMark }: Contents, context: AskingContext): DecimalMark {
  const { t, locale, questions } = context;
  const numbers = profiles.filter(holdsNumbers);
  const votesFor = (way: DecimalMark): number => sum(numbers, ({ marks }) => marks.votes[way]);
  const votes = { '.': votesFor('.'), ',': votesFor(',') };
  const ambiguous = numbers.find(({ marks }) => marks.ambiguous)?.marks.ambiguous;
  // Apps write no thousands marks, so in their files a mark is a decimal mark.
  if (ambiguous && !isSheet(format)) votes[ambiguous.includes(',') ? ',' : '.']++;
  return settle({ votes, ambiguous }, likelyMark ?? locale.decimalMark, questions, (text) => ({
    id: 'decimalMark',
    text: t('importing.ask.number', { text }),
    hint: t('importing.ask.why'),
    answers: (['.', ','] as const).map((value) => ({
      value,
      label: editableNumber(readNumberWith(text, value)!, locale),
      detail: t(text.includes(value) ? 'importing.ask.decimals' : 'importing.ask.thousands'),
    })),
  }));
}

export function settleConventions(survey: Survey, contents: Contents, today: Day, context: AskingContext): Conventions {
  const order = settleOrder(survey, context);
  const timeline = askYear(survey.yearless, { order, today, captions: contents.captions }, context);
  return { order, ...timeline, mark: settleMark(survey, contents, context) };
}

/** A mark that can only be a decimal mark is one, whatever the rest of the file uses. */
export const numberIn = (digits: string, mark: DecimalMark): number | null =>
  readNumberWith(digits, mark) ?? readNumberWith(digits, mark === '.' ? ',' : '.');
