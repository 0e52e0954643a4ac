/** A record's fields live in `body` as JSON. Those that SQL filters or adds up are copied into columns too. */
export function recordTable(name: string, columns: string[] = []): string {
  return `
    CREATE TABLE ${name} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      deleted_at INTEGER,
      erasure TEXT,
      ${[...columns, 'body TEXT NOT NULL'].join(', ')}
    );`;
}

const PLAIN_TABLES = [
  'settings',
  'ownerships',
  'free_tries',
  'units',
  'trackers',
  'merges',
  'relabels',
  'positions',
  'checkins',
  'cards',
  'automations',
  'firings',
  'themes',
  'connected_trackers',
  'foreign_records',
];

const entryTable = (name: string): string => `
  ${recordTable(name, [
    'tracker_id TEXT',
    'at INTEGER',
    'utc_offset INTEGER',
    'value REAL',
    'unit_id TEXT',
    'written_at INTEGER',
    'option_id TEXT',
    'color TEXT',
    'session_id TEXT',
    'import_key TEXT',
    'text TEXT',
    'note TEXT',
  ])}
  CREATE INDEX ${name}_by_time ON ${name} (tracker_id, deleted_at, at, utc_offset);`;

const ownedTable = (name: string): string => `
  ${recordTable(name, ['owner_id TEXT'])}
  CREATE INDEX ${name}_by_owner ON ${name} (owner_id);`;

export const records = `
  ${PLAIN_TABLES.map((name) => recordTable(name)).join('')}
  ${recordTable('options', ['tracker_id TEXT'])}
  ${recordTable('sessions', ['checkin_id TEXT', 'at INTEGER'])}
  ${['entries', 'connected_entries'].map(entryTable).join('')}
  ${['attachments', 'places', 'weather', 'calendar_notes'].map(ownedTable).join('')}

  CREATE INDEX attachments_by_media ON attachments (body ->> '$.mediaHash');
  CREATE INDEX sessions_by_time ON sessions (checkin_id, deleted_at, at);
  CREATE INDEX sessions_erased ON sessions (id) WHERE erasure IS NOT NULL;
  CREATE INDEX entries_by_session ON entries (session_id) WHERE session_id IS NOT NULL;
  CREATE INDEX entries_by_import_key ON entries (import_key) WHERE import_key IS NOT NULL;
  CREATE INDEX entries_with_words ON entries (at, note, text)
    WHERE deleted_at IS NULL AND (note IS NOT NULL OR text IS NOT NULL);
  CREATE INDEX entries_deleted ON entries (deleted_at) WHERE deleted_at IS NOT NULL AND erasure IS NULL;
  CREATE INDEX entries_erased ON entries (id) WHERE erasure IS NOT NULL;

  CREATE TABLE day_totals (
    tracker_id TEXT NOT NULL,
    day INTEGER NOT NULL,
    unit_id TEXT NOT NULL,
    pick TEXT NOT NULL,
    written_since INTEGER NOT NULL,
    entries INTEGER NOT NULL,
    count INTEGER NOT NULL,
    sum REAL NOT NULL,
    min REAL,
    max REAL,
    PRIMARY KEY (tracker_id, day, unit_id, pick, written_since)
  ) WITHOUT ROWID;

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    held_by TEXT,
    UNIQUE (type, id)
  );
  CREATE INDEX outbox_released ON outbox (seq) WHERE held_by IS NULL;

  CREATE TABLE sync_files (name TEXT PRIMARY KEY NOT NULL, facts TEXT NOT NULL);

  CREATE TABLE released_media (
    hash TEXT PRIMARY KEY NOT NULL,
    due_at INTEGER NOT NULL,
    removed_here INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE TABLE local_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;
`;
