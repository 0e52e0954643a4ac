/** A whole number of seconds as minutes and seconds, or of minutes as hours and minutes: 67 is "1:07". */
export const formatSixtieths = (count: number): string =>
  `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
