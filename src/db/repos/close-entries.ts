import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';

interface Follower {
  id: string;
  at: number;
  earlierId: string;
}

/** A tracker's automatic entries that no person has touched, and that follow another entry by less than `span`. */
export function loadCloseFollowers({ sql }: Reader, { memberIds }: Tracker, span: number): Promise<Follower[]> {
  return sql.all(
    `SELECT later.id, later.at, earlier.id AS earlierId FROM entries later CROSS JOIN entries earlier
     WHERE later.tracker_id ${IN_LIST} AND later.deleted_at IS NULL AND later.updated_at = 0
       AND earlier.tracker_id = later.tracker_id AND earlier.deleted_at IS NULL
       AND earlier.at > later.at - ? AND earlier.at < later.at
       AND NOT EXISTS (SELECT 1 FROM attachments WHERE owner_id = later.id)`,
    [JSON.stringify(memberIds), span],
  );
}
