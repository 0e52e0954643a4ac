/** The `dataSet` of a part of the window that the up and down arrows stay within. */
export const PANE = { pane: '' };

/** The `dataSet` of something that the arrows stop on although it has no menu. */
export const STOP = { item: '' };

/** The `dataSet` of something that the arrows pass over although it has a menu. */
export const NO_STOP = { noStop: '' };
