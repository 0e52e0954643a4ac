import { parseArgs } from 'node:util';

import { localeFor } from '@/lib/text/locale';

import { amount } from './amount';
import { importFile } from './import';
import { links } from './links';
import { tracker } from './tracker';
import type { Subcommand } from './types';

const SUBCOMMANDS = new Map<string, Subcommand>(Object.entries({ tracker, amount, import: importFile, links }));

async function inspect(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    // A negative amount would be taken for an option.
    args: process.argv.slice(2).map((argument) => argument.replace(/^-(?!-)/, '−')),
    allowPositionals: true,
    options: { locale: { type: 'string', default: 'en-US' }, unit: { type: 'string' }, tracker: { type: 'string' } },
  });
  const [name, input] = positionals;
  const subcommand = SUBCOMMANDS.get(name);
  if (!subcommand || positionals.length !== 2) throw new Error('Give a subcommand and one quoted text or file.');
  return subcommand.run(input, { ...values, locale: localeFor(values.locale) });
}

inspect().then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    const usage = [...SUBCOMMANDS].map(
      ([name, { usage }]) => `  npm run -s inspect -- ${name} ${usage} [--locale en-US]`,
    );
    console.error([error.message, 'Usage:', ...usage].join('\n'));
    process.exitCode = 2;
  },
);
