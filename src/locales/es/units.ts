import type en from '@/locales/en/units';

export default {} satisfies typeof en;
