/** By the question's id. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** A guess that changes dates or totals, which the user confirms or corrects. */
export interface Question<Value extends string = string> {
  /** It holds none of the user's words, because answers are stored under it. */
  id: string;
  text: string;
  hint?: string;
  answers: { value: Value; label: string; detail?: string }[];
  assumed: Value;
}

/** Starts the id of a question about one file alone. Other answers also hold for later files with the same headers. */
export const THIS_FILE_ONLY = 'once:';

/** Collects the questions that come up while a file is read. */
export class Questions {
  readonly asked: Question[] = [];

  constructor(readonly answers: Answers) {}

  /** Returns the user's answer, or the assumed one until there is one. */
  ask<Value extends string>(question: Question<Value>): Value {
    const { id, answers } = question;
    const assumed = answers.find(({ value }) => value === this.answers[id])?.value ?? question.assumed;
    if (!this.asked.some((other) => other.id === id)) this.asked.push({ ...question, assumed });
    return assumed;
  }
}
