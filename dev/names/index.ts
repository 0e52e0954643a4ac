import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { fold } from '@/lib/text/names';

import { scoreSet, type ScoredName } from './score';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });

function shares(names: ScoredName[]): string {
  const share = (isRight: (name: ScoredName) => boolean): string =>
    `${((100 * names.filter(isRight).length) / names.length).toFixed(1)}%`;
  return `${names.length} names, ${share(({ place }) => place === 0)} first, ${share(({ place }) => place >= 0)} within three`;
}

const seen = new Set<string>();
for (const path of positionals) {
  const names = scoreSet(readFileSync(path, 'utf8'));
  const fresh = names.filter(({ text }) => !seen.has(fold(text)));
  console.log(`${basename(path)}: ${shares(names)}. In no earlier set: ${shares(fresh)}.`);
  for (const { text, locale, answer, labels, place } of names) {
    seen.add(fold(text));
    if (values.misses && place !== 0)
      console.log(`  ${place < 0 ? '✗' : place + 1} ${locale} "${text}" is ${answer}, read as ${labels.join(', ')}`);
  }
}
