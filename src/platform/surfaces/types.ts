export type Surfaces = object;
