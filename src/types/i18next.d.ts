import 'i18next';

import type first from '@/locales/en/first';
import type later from '@/locales/en/later';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof first & typeof later };
  }
}
