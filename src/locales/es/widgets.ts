import type en from '@/locales/en/widgets';

export default {} satisfies typeof en;
