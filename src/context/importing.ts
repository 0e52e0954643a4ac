import { router } from 'expo-router';
import { create } from 'zustand';

import type { IncomingFile } from '@/platform/file-picker/types';

import type { App } from './app';
import { translate } from './language';
import { notify, notifyFailure } from './notices';

const IMPORT_EXTENSIONS = ['.csv', '.tsv', '.txt', '.zip'] as const;

interface Offered {
  /** A file, or cells pasted from a spreadsheet. */
  input: IncomingFile | string | null;
  /** Rises with each one, so that the preview starts afresh. */
  revision: number;
  previewOpen: boolean;
}

export const useOffered = create<Offered>(() => ({ input: null, revision: 0, previewOpen: false }));

export function previewImport(input: IncomingFile | string): void {
  const { revision, previewOpen } = useOffered.getState();
  useOffered.setState({ input, revision: revision + 1 });
  if (!previewOpen) router.push('/import');
}

export async function chooseImportFile({ services }: App): Promise<void> {
  const file = await services.filePicker.pick(IMPORT_EXTENSIONS).catch(notifyFailure);
  if (file) previewImport(file);
}

export async function pasteCells({ services }: App): Promise<void> {
  const text = await services.clipboard.readText().catch(() => '');
  if (text.trim()) previewImport(text);
  else notify({ text: translate('importing.problem.nothingCopied'), failure: true });
}
