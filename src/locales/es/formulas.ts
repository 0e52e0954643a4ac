import type en from '@/locales/en/formulas';

export default {} satisfies typeof en;
