import type en from '@/locales/en/library';

export default {} satisfies typeof en;
