import type { Secrets } from '@/platform/secrets/types';

export const memorySecrets = (kept = new Map<string, string>()): Secrets => ({
  read: async (name) => kept.get(name) ?? null,
  write: async (name, value) => void kept.set(name, value),
});
