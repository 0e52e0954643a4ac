import { pause } from './waiting';

/** A phone's timer can take a frame to fire, so work between two turns must be worth the wait. */
export const SHORTEST_SLICE_MS = 8;

/** Resolves once the events that are waiting have been handled. */
export const nextTurn = (): Promise<void> => pause();
