import type en from '@/locales/en/automations';

export default {} satisfies typeof en;
