import { pause } from './waiting';

/** Resolves once the events that are waiting have been handled. */
export const nextTurn = (): Promise<void> => pause();
