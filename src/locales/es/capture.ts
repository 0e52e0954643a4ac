import type en from '@/locales/en/capture';

export default {} satisfies typeof en;
