import type { Message } from '@/lib/text/problem';

function parsed(address: string): URL | null {
  try {
    return new URL(address.trim());
  } catch {
    return null;
  }
}

export function addressProblem(address: string): Message | undefined {
  return /^\s*https?:\/\//i.test(address) && parsed(address) ? undefined : { key: 'sources.problem.address' };
}

/** The part of an address that is safe to show: the rest can hold a key. */
export const hostOf = (address: string): string => parsed(address)?.host ?? '';
