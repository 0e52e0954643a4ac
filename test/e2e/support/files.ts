import { readFile } from 'node:fs/promises';

/** Clicks what opens the file dialog, and answers it with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(opener, file) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

/** Clicks what saves a file, and gives the file as `chooseFile` takes it. */
export async function download(saver) {
  const [saved] = await Promise.all([saver.page().waitForEvent('download'), saver.click()]);
  return { name: saved.suggestedFilename(), mimeType: '', buffer: await readFile(await saved.path()) };
}
