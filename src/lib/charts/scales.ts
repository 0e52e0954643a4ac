import { bisect, quantile, range } from 'd3-array';

// d3-scale would bring its colours, dates and formats into the first bundle.

type Scale = (value: number) => number;

/** Where the ends are equal, every value goes to the middle. */
export function linearScale([low, high]: readonly number[], [from, to]: readonly number[]): Scale {
  return (value) => from + (to - from) * (high === low ? 0.5 : (value - low) / (high - low));
}

/** Which of `steps` equal shares of the values holds a value, from 0. */
export function quantileScale(values: readonly number[], steps: number): Scale {
  const thresholds = range(1, steps).map((step) => quantile(values, step / steps)!);
  return (value) => bisect(thresholds, value);
}
