import { objectStore } from '@/platform/indexed-db';

import type { Secrets } from './types';

// A page can't reach the system's keychain, so its secrets are as private as the database beside them.
const withSecrets = objectStore('notchbook-secrets', 'secrets');

export const secrets: Secrets = {
  read: async (name) => (await withSecrets<string | undefined>((all) => all.get(name))) ?? null,
  write: async (name, value) => void (await withSecrets((all) => all.put(value, name))),
};
