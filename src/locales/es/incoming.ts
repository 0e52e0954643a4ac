import type en from '@/locales/en/incoming';

export default {} satisfies typeof en;
