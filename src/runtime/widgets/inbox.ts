import { keepRefusal, logFromOutside, type Receipt } from '@/actions/outside-logs';
import type { Store } from '@/db/store';
import { readOutsideLog } from '@/lib/surfaces/outside-log';
import type { Inbox } from '@/platform/surfaces/types';

/**
 * Logs what waits in the inbox, oldest first. A file goes only after its commit, so a failure or a crash leaves it
 * for the next time.
 */
export async function drainInbox(store: Store, inbox: Inbox): Promise<Receipt[]> {
  const files = (await inbox.read()).map(({ name, text }) => ({ name, log: readOutsideLog(text) }));
  const receipts: Receipt[] = [];
  for (const { name, log } of files.sort((a, b) => (a.log?.at ?? 0) - (b.log?.at ?? 0))) {
    const { result } = await store.write((tx) =>
      log ? logFromOutside(tx, log) : keepRefusal(tx, { id: name, log, reason: { key: 'widgets.refused.unreadable' } }),
    );
    receipts.push(result);
    await inbox.remove(name);
  }
  return receipts;
}
