import type en from '@/locales/en/backup';

export default {} satisfies typeof en;
