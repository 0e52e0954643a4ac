import { existsSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

const ENDINGS = ['', '/index'].flatMap((file) => ['.web.tsx', '.web.ts', '.tsx', '.ts'].map((type) => file + type));

function resolve(from: string, specifier: string): string | undefined {
  const path = specifier.startsWith('.')
    ? posix.join(posix.dirname(from), specifier)
    : specifier.replace(/^@\//, 'src/');
  return ENDINGS.map((ending) => path + ending).find((file) => existsSync(file));
}

/** The app's files that the browser loads along with these, each with its code. Types and `import()` load nothing. */
export function modulesLoadedBy(entries: readonly string[]): Map<string, string> {
  const compilerOptions = { target: ts.ScriptTarget.ESNext, jsx: ts.JsxEmit.Preserve, removeComments: true };
  const files = new Set(entries);
  const modules = new Map<string, string>();
  for (const fileName of files) {
    const code = ts.transpileModule(readFileSync(fileName, 'utf8'), { fileName, compilerOptions }).outputText;
    modules.set(fileName, code);
    for (const [, specifier] of code.matchAll(/^(?:import|(?:import|export) .* from) '(.+)';$/gm)) {
      const imported = resolve(fileName, specifier);
      if (imported) files.add(imported);
    }
  }
  return modules;
}
