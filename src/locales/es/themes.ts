import type en from '@/locales/en/themes';

export default {} satisfies typeof en;
