import type en from '@/locales/en/sync';

export default {} satisfies typeof en;
