import { router } from 'expo-router';

import type { App } from '@/context/app';
import { translate } from '@/context/language';
import { notify, notifyFailure } from '@/context/notices';
import { useImportInput } from '@/context/opened-files';
import type { IncomingFile } from '@/platform/file-picker/types';

const IMPORT_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.zip'] as const;

export function previewImport(input: IncomingFile | string): void {
  const { revision, previewOpen } = useImportInput.getState();
  useImportInput.setState({ input, revision: revision + 1 });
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
