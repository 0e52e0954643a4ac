import { create } from 'zustand';

import type { CheckinDefinition } from '@/lib/checkins/definition';
import type { Message } from '@/lib/text/problem';
import type { IncomingFile } from '@/platform/file-picker/types';

interface OpenedFile {
  /** Rises with each file, so that one opened over another starts a fresh preview. */
  revision: number;
  name?: string;
  definition?: CheckinDefinition;
  problem?: Message;
}

export const useOpenedFile = create<OpenedFile>(() => ({ revision: 0 }));

interface Offered {
  /** A file, or cells pasted from a spreadsheet. */
  input: IncomingFile | string | null;
  /** Rises with each one, so that the preview starts afresh. */
  revision: number;
  previewOpen: boolean;
}

export const useImportInput = create<Offered>(() => ({ input: null, revision: 0, previewOpen: false }));
