import type en from '@/locales/en/table';

export default {} satisfies typeof en;
