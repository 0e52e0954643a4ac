import type en from '@/locales/en/exporting';

export default {} satisfies typeof en;
