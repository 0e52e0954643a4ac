import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** The first is the main one. Cancel is added after them. */
  answers: { value: Answer; label: string; hint?: string; destructive?: boolean }[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question {
  answer(value: string | null): void;
}

export const useQuestions = create<{ open: OpenQuestion[] }>(() => ({ open: [] }));

/** Asks in the app's own dialog. Dismissing it answers null. */
export function ask<const Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const asked: OpenQuestion = {
      ...question,
      answer(value) {
        useQuestions.setState(({ open }) => ({ open: open.filter((other) => other !== asked) }));
        resolve(value as Answer | null);
      },
    };
    useQuestions.setState(({ open }) => ({ open: [...open, asked] }));
  });
}

interface Confirmation extends Omit<Question, 'answers'> {
  /** On the button that goes ahead. */
  label: string;
  destructive?: boolean;
}

/** Asks a question that has one answer beside Cancel, and gives whether the user went ahead. */
export const confirmed = async ({ label, destructive, ...question }: Confirmation): Promise<boolean> =>
  (await ask({ ...question, answers: [{ value: 'yes', label, destructive }] })) !== null;
