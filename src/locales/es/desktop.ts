import type en from '@/locales/en/desktop';

export default {} satisfies typeof en;
