import { spawn } from 'node:child_process';

import { findChromium } from './chromium';
import { buildIfNeeded, RELEASE_FOLDER } from './release-build';
import { HOST, serve } from './serve';

// The browser keeps data by address, so on any other port the app would open empty.
const PORT = 28417;

async function openDesktopApp(): Promise<void> {
  const chromium = findChromium();
  buildIfNeeded();
  await serve(RELEASE_FOLDER, PORT);
  const address = `http://${HOST}:${PORT}`;
  // Chromium won't start as root with its sandbox on.
  const flags = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  spawn(chromium, [...flags, address], { detached: true, stdio: 'ignore' }).unref();
  console.log(`Notchbook is at ${address}\nInstall it there, then press Ctrl+C: the installed app needs no server.`);
}

openDesktopApp().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${PORT} is in use. Notchbook keeps your data under that address, so it can't use another. If Notchbook is already running, open http://${HOST}:${PORT}. Otherwise stop the program that holds the port.`
      : error.message,
  );
  process.exit(1);
});
