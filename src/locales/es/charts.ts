import type en from '@/locales/en/charts';

export default {} satisfies typeof en;
