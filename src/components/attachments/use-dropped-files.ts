import type { IncomingFile } from '@/platform/file-picker/types';

/** Phones have no drag and drop. */
export const useDroppedFiles: (onFiles: (files: IncomingFile[]) => void) => boolean = () => false;
