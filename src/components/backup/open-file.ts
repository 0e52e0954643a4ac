import type { App } from '@/context/app';
import { offerRestore } from '@/context/restoring';
import type { IncomingFile } from '@/platform/file-picker/types';

/** Shows what restoring the file would change, or why it can't be restored. It never rejects. */
export const openBackupFile = (app: App, file: IncomingFile): Promise<void> => offerRestore(app, async () => file);
