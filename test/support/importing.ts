import type { Store } from '@/db/store';
import { localeFor, type Locale } from '@/lib/locale';
import type { IncomingFile } from '@/platform/file-picker/types';
import { runImport } from '@/transfer/import/job';
import { openSource } from '@/transfer/import/open';
import { planImport, type Choices } from '@/transfer/import/plan';

import { translatorFor } from './translator';

interface Options extends Choices {
  locale?: string | Locale;
}

const asFile = (bytes: Uint8Array): IncomingFile => ({
  name: 'history.csv',
  mimeType: '',
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

/** The preview of pasted text or of a file's bytes. */
export async function planFor(store: Store, content: string | Uint8Array, { locale: given = 'en-US', ...choices }: Options = {}) {
  const locale = typeof given === 'string' ? localeFor(given) : given;
  const t = translatorFor(locale);
  const source = await openSource(typeof content === 'string' ? content : asFile(content), t);
  return planImport(store, source, choices, { t, locale });
}

export async function importInto(store: Store, content: string | Uint8Array, options?: Options) {
  const plan = await planFor(store, content, options);
  const receipt = await runImport(store, plan);
  return { plan, receipt, added: receipt.count };
}
