export type Geofences = object;
