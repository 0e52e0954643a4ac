import { logQueryIn } from '@/lib/incoming/addresses';

import { createMailbox } from './mailbox';

type SystemLink = { kind: 'log'; query: string } | { kind: 'file'; uri: string } | { kind: 'share' };

export const systemLinks = createMailbox<SystemLink>();

/** Null for an address that names a screen, which is the router's to open. */
export function readSystemLink(address: string): SystemLink | null {
  if (/^(?:file|content):/i.test(address)) return { kind: 'file', uri: address };
  if (address.startsWith('notchbook://expo-sharing')) return { kind: 'share' };
  const query = logQueryIn(address);
  return query === null ? null : { kind: 'log', query };
}
