export type ViewImage = object;
