import type en from '@/locales/en/map';

export default {} satisfies typeof en;
