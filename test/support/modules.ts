import { existsSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

import { remembering } from '@/lib/collections/remembering';

const endingsOn = (platform: string): string[] =>
  ['', '/index'].flatMap((file) => [`.${platform}.tsx`, `.${platform}.ts`, '.tsx', '.ts'].map((type) => file + type));

const compilerOptions = { target: ts.ScriptTarget.ESNext, jsx: ts.JsxEmit.Preserve, removeComments: true };
const compiled = remembering<string>();
const codeOf = (fileName: string): string =>
  compiled(
    fileName,
    () => ts.transpileModule(readFileSync(fileName, 'utf8'), { fileName, compilerOptions }).outputText,
  );

function resolve(from: string, specifier: string, platform: string): string | undefined {
  const path = specifier.startsWith('.')
    ? posix.join(posix.dirname(from), specifier)
    : specifier.replace(/^@\//, 'src/');
  return endingsOn(platform)
    .map((ending) => path + ending)
    .find((file) => existsSync(file));
}

/** The app's files that load along with these, each with its code. Types and `import()` load nothing. */
export function modulesLoadedBy(entries: readonly string[], platform = 'web'): Map<string, string> {
  const files = new Set(entries);
  const modules = new Map<string, string>();
  for (const fileName of files) {
    const code = codeOf(fileName);
    modules.set(fileName, code);
    for (const [, specifier] of code.matchAll(/^(?:import|(?:import|export) .* from) '(.+)';$/gm)) {
      const imported = resolve(fileName, specifier, platform);
      if (imported) files.add(imported);
    }
  }
  return modules;
}
