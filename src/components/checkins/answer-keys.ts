import type { KeyboardEvent } from 'react';

/** Marks a tracker's part of the form. */
export const ANSWER = { answer: '' };

const ANSWERS = 'input, textarea, [role=radio][tabindex="0"]';

/**
 * Tab goes from one answer to the next, and so does Enter in a one-line field. The buttons between them only do what
 * typing and the arrow keys do.
 */
export function moveThroughAnswers(event: KeyboardEvent<HTMLElement>): void {
  const target = event.target as HTMLElement;
  const isEnter = event.key === 'Enter' && target.matches('input') && !event.nativeEvent.isComposing;
  if (event.key !== 'Tab' && !isEnter) return;
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(ANSWERS)];
  const next = stops.includes(target) ? stops[stops.indexOf(target) + (event.shiftKey ? -1 : 1)] : undefined;
  if (!next || !(event.shiftKey ? next : target).closest('[data-answer]')) return;
  event.preventDefault();
  event.stopPropagation();
  next.focus();
}
