export type AppIcon = object;
