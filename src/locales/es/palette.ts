import type en from '@/locales/en/palette';

export default {} satisfies typeof en;
