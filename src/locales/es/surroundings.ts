import type en from '@/locales/en/surroundings';

export default {} satisfies typeof en;
