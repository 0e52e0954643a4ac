import type en from '@/locales/en/editor';

export default {} satisfies typeof en;
