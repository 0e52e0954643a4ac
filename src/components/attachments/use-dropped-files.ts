import type { IncomingFile } from '@/platform/file-picker/types';

/** Nothing is dropped on a phone. */
export const useDroppedFiles: (onFiles: (files: IncomingFile[]) => void) => boolean = () => false;
