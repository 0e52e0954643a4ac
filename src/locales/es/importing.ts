import type en from '@/locales/en/importing';

export default {} satisfies typeof en;
