export type Incoming = object;
