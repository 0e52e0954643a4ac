import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { inject } from 'vitest';

export const prebuilt = (...parts) => join(inject('prebuilt'), ...parts);
export const textOf = (path) => readFileSync(path, 'utf8');
export const plistOf = (path) => (plist.default ?? plist).parse(textOf(path));

export const MAIN_ACTIVITY = prebuilt('android/app/src/main/java/app/notchbook/MainActivity.kt');

/** The app's config after its plugins have run, under other build settings. */
export function configWith(settings) {
  const env = { ...process.env, ...settings, APPLE_TEAM_ID: 'ABCDE12345' };
  return JSON.parse(
    execFileSync('npm', ['run', '-s', 'expo', '--', 'config', '--type', 'introspect', '--json'], { env }),
  );
}

/** Our own native sources of one kind. */
export const sourcesEndingIn = (ending) =>
  ['modules', 'plugins', 'targets']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => path.endsWith(ending) && !path.includes('/build/'));

export const firstGroups = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group);
