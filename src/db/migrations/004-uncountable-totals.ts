const DAY_START = `coalesce((SELECT body ->> '$.value' AS minutes FROM settings
  WHERE id = 'dayStart' AND deleted_at IS NULL AND minutes BETWEEN 0 AND 360), 0)`;

const recount = (table: string): string => `
  UPDATE day_totals AS totals SET (count, sum, min, max) = (
    SELECT count(value), total(value), min(value), max(value) FROM ${table}
    WHERE tracker_id = totals.tracker_id AND deleted_at IS NULL AND coalesce(unit_id, '') = totals.unit_id
      AND abs(value) <= 1e100
      AND at + (utc_offset - ${DAY_START}) * 60000 - totals.day * 86400000 BETWEEN 0 AND 86399999
      AND totals.written_since = (
        SELECT max(written_since) FROM day_totals
        WHERE tracker_id = totals.tracker_id AND day = totals.day AND written_since <= written_at)
  ) WHERE (max > 1e100 OR min < -1e100) AND EXISTS (SELECT 1 FROM ${table} WHERE tracker_id = totals.tracker_id)`;

/** Takes numbers that are too large to add up out of the day totals that hold them. */
export const uncountableTotals = ['entries', 'connected_entries'].map(recount).join(';');
