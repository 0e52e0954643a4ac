import { File, type Directory } from 'expo-file-system';

import type { Inbox } from './types';

/** A file gets its ".json" name only once it is whole. */
export const inboxIn = (folder: () => Directory): Inbox => ({
  async read() {
    const files = folder().exists ? folder().list() : [];
    const whole = files.filter((file): file is File => file instanceof File && file.name.endsWith('.json'));
    // Read synchronously, so that no file can be removed between listing and reading.
    return whole.map((file) => ({ name: file.name, text: file.textSync() }));
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
});
