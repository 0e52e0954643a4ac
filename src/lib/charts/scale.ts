type Ends = readonly number[];

/** Maps values to positions. Where the values don't vary, they lie in the middle. */
export const linearScale =
  ([low, high]: Ends, [start, end]: Ends) =>
  (value: number): number => {
    const share = low === high ? 0.5 : (value - low) / (high - low);
    return start * (1 - share) + end * share;
  };
