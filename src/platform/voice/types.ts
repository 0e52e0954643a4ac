export type Voice = object;
