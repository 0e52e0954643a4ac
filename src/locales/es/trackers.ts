import type en from '@/locales/en/trackers';

export default {} satisfies typeof en;
