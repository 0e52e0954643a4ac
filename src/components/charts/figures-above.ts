import { createContext } from 'react';

/** The labels of the figures that stand just above a chart, which it doesn't repeat. */
export const FiguresAbove = createContext<readonly string[]>([]);
