import { generateSW } from 'workbox-build';

const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/** Writes the worker that keeps every file of an exported build, so that the app starts with no server. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Expo puts the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    swDest: `${folder}/service-worker.js`,
    navigateFallback: '/index.html',
    importScripts: ['/share-target.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

// This is the build's last step, because the worker lists each file with its hash.
void writeServiceWorker('dist');
