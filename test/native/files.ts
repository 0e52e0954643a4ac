import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';

export const prebuilt = (...parts) => join(inject('prebuilt'), ...parts);
export const textOf = (path) => readFileSync(path, 'utf8');
export const plistOf = (path) => (plist.default ?? plist).parse(textOf(path));

/** Our own native sources of one kind. */
export const sourcesEndingIn = (ending) =>
  ['modules', 'plugins', 'targets']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => path.endsWith(ending) && !path.includes('/build/'));

export const firstGroups = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group);
