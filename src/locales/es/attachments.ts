import type en from '@/locales/en/attachments';

export default {} satisfies typeof en;
