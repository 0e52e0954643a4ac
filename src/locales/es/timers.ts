import type en from '@/locales/en/timers';

export default {
  name: 'Cronómetro',
} satisfies typeof en;
