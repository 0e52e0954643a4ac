import type { ParseKeys } from 'i18next';

export type MessageKey = ParseKeys;
export type MessageParams = Record<string, string | number>;

export type Translate = (key: MessageKey, params?: MessageParams) => string;

/** Words for the user, left untranslated until a screen shows them. */
export interface Message {
  key: MessageKey;
  params?: MessageParams;
}

/** A refusal or failure that the user can understand and act on. */
export class Problem extends Error implements Message {
  constructor(
    readonly key: MessageKey,
    readonly params?: MessageParams,
    options?: ErrorOptions,
  ) {
    super(key, options);
  }
}

export type FieldMessages<Field extends string = string> = Partial<Record<Field, Message>>;

/** Input that breaks rules, with a message for each field at fault. */
export class InvalidInput extends Problem {
  constructor(
    readonly fields: FieldMessages,
    first: Message,
  ) {
    super(first.key, first.params);
  }
}

export function refuseInvalid(fields: FieldMessages): void {
  const first = Object.values(fields).find(Boolean);
  if (first) throw new InvalidInput(fields, first);
}

/** Throws the problem, if there is one. It is for a refusal that belongs to no field. */
export function refuse(problem: Message | null | undefined): void {
  if (problem) throw new Problem(problem.key, problem.params);
}
