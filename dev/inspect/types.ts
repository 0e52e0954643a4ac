import type { Locale } from '@/lib/text/locale';

export interface Subcommand {
  usage: string;
  /** What it returns, or resolves to, is printed as JSON. */
  run(input: string, options: { locale: Locale; unit?: string; tracker?: string }): unknown;
}
