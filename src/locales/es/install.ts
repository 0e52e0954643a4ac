import type en from '@/locales/en/install';

export default {} satisfies typeof en;
