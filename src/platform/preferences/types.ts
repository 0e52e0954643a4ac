/** Small settings that belong to this device. */
export interface Preferences {
  load(): Promise<Record<string, unknown>>;
  save(values: Record<string, unknown>): Promise<void>;
}
