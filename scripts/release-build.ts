import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import type { Server } from 'node:http';
import { join } from 'node:path';

import { addressOf, serve } from './serve';

export const RELEASE_FOLDER = 'dist';
const DEV_FOLDER = 'dev/dist';

const SOURCE_FOLDERS = ['src', 'assets', 'public', 'config'];
const SOURCE_FILES = [
  'index.web.ts',
  'register.tsx',
  'app.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/compile-hints.ts',
  'scripts/manifests.ts',
  'scripts/start-page.ts',
  'scripts/service-worker.ts',
];

const changedAt = (path: string): number => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const pathsIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path));

function runIfStale(script: string, output: string, moreSources: string[] = []): void {
  const sources = [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(pathsIn), ...moreSources];
  const builtAt = changedAt(output);
  if (sources.some((path) => changedAt(path) > builtAt)) execSync(`npm run -s ${script}`, { stdio: 'inherit' });
}

/** Builds the release unless the last build is newer than all its sources. */
export function buildIfNeeded(): void {
  // The service worker is written last, so a build that was cut short has none.
  runIfStale('build', join(RELEASE_FOLDER, 'service-worker.js'));
}

interface Served {
  server: Server;
  address: string;
}

async function serveOnFreePort(folder: string): Promise<Served> {
  const server = await serve(folder, 0);
  return { server, address: addressOf(server) };
}

/** Serves an up-to-date release on any free port. */
export function serveRelease(): Promise<Served> {
  buildIfNeeded();
  return serveOnFreePort(RELEASE_FOLDER);
}

/** The same for the dev entry's export. */
export function serveWithStandIns(): Promise<Served> {
  const standIns = ['dev', 'test/fakes'].flatMap(pathsIn).filter((path) => /\.tsx?$/.test(path));
  runIfStale('build:dev', join(DEV_FOLDER, 'index.html'), standIns);
  return serveOnFreePort(DEV_FOLDER);
}
