import type { Locale } from '@/lib/text/locale';

export interface Device {
  platform: 'ios' | 'android' | 'web';
  appVersion: string;
  /** The system's region, with the first of the user's languages that the app speaks. */
  locale(): Locale;
}
