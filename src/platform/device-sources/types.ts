export type DeviceSources = object;
