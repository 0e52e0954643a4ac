import type en from '@/locales/en/checkins';

export default {} satisfies typeof en;
