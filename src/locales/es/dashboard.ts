import type en from '@/locales/en/dashboard';

export default {} satisfies typeof en;
