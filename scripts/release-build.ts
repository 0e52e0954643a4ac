import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';

import { addressOf, serve } from './serve';

export const RELEASE_FOLDER = 'dist';

const SOURCE_FOLDERS = ['src', 'assets', 'public', 'config'];
const SOURCE_FILES = [
  'index.tsx',
  'app.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/manifests.ts',
  'scripts/service-worker.ts',
];

const changedAt = (path: string): number => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Builds the release unless the last build is newer than all its sources. */
export function buildIfNeeded(): void {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
  );
  // The service worker is written last, so a build that was cut short has none.
  const builtAt = changedAt(join(RELEASE_FOLDER, 'service-worker.js'));
  if ([...SOURCE_FILES, ...inFolders].some((path) => changedAt(path) > builtAt)) {
    execSync('npm run -s build', { stdio: 'inherit' });
  }
}

/** Serves an up-to-date release on any free port. */
export async function serveRelease(): Promise<{ server: Server; address: string }> {
  buildIfNeeded();
  const server = await serve(RELEASE_FOLDER, 0);
  return { server, address: addressOf(server) };
}
