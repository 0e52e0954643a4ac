import type en from '@/locales/en/sources';

export default {} satisfies typeof en;
