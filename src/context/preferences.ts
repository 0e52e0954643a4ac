import { create } from 'zustand';

import type { TemperatureUnit, WeatherConfig } from '@/lib/auto-capture/weather';
import type { Language } from '@/lib/text/locale';
import type { Period } from '@/lib/time/periods';
import type { Preferences } from '@/platform/preferences/types';

/** A setting of this device alone, kept across restarts. */
export interface Preference<Value> {
  name: string;
  initial: Value;
}

/** Null follows the system. */
export const LANGUAGE: Preference<Language | null> = { name: 'language', initial: null };
export const PERIOD: Preference<Period> = { name: 'period', initial: 'week' };
export const SHOW_HIDDEN: Preference<boolean> = { name: 'showHidden', initial: false };

const useValues = create<Record<string, unknown>>(() => ({}));

/** By the preference's name. */
const guards = new Map<string, (value: unknown) => boolean>();

const valueIn = <Value>(values: Record<string, unknown>, { name, initial }: Preference<Value>): Value =>
  (values[name] as Value | undefined) ?? initial;

export const usePreference = <Value>(preference: Preference<Value>): Value =>
  useValues((values) => valueIn(values, preference));

export const readPreference = <Value>(preference: Preference<Value>): Value =>
  valueIn(useValues.getState(), preference);

export function setPreference<Value>(preference: Preference<Value>, value: Value): void {
  if (readPreference(preference) === value || guards.get(preference.name)?.(value) === false) return;
  useValues.setState({ [preference.name]: value });
}

/** Has every change approved first, whichever screen or command makes it. */
export function guardPreference<Value>(preference: Preference<Value>, allows: (value: Value) => boolean): void {
  guards.set(preference.name, (value) => allows(value as Value));
}

export function watchPreference<Value>(preference: Preference<Value>, onChange: () => void): void {
  useValues.subscribe((values, before) => valueIn(values, preference) !== valueIn(before, preference) && onChange());
}

export async function keepPreferencesIn(storage: Preferences): Promise<void> {
  // Preferences are conveniences: storage that fails must not stop the app.
  useValues.setState(await storage.load().catch(() => ({})));
  useValues.subscribe((values) => void storage.save(values).catch(() => undefined));
}

export const SIDEBAR_FOLDED: Preference<boolean> = { name: 'sidebarFolded', initial: false };

export const toggleSidebar = (): void => setPreference(SIDEBAR_FOLDED, !readPreference(SIDEBAR_FOLDED));

/** An address can hold a key, so it never leaves this device. */
export const WEATHER_CONFIG: Preference<WeatherConfig | null> = { name: 'weatherSource', initial: null };

/** What temperatures are shown in. Null follows the region. */
export const WEATHER_UNIT: Preference<TemperatureUnit | null> = { name: 'weatherUnit', initial: null };
