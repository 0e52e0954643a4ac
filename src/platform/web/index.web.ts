import type { Web } from './types';

// Few people have a web source, so axios is a bundle of its own.
export const web: Web = { read: async (address) => (await import('./fetch-web')).web.read(address) };
