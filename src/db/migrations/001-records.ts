/** A record's fields live in `body` as JSON. Those that SQL filters or adds up are generated columns too. */
function recordTable(name: string, generated: Record<string, string> = {}): string {
  const columns = Object.entries(generated).map(([column, field]) => `, ${column} AS (body ->> '$.${field}') STORED`);
  return `
    CREATE TABLE ${name} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at INTEGER NOT NULL,
      device_id TEXT NOT NULL,
      deleted_at INTEGER,
      erasure TEXT
      ${columns.join('')},
      body TEXT NOT NULL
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
  ${recordTable(name, {
    'tracker_id TEXT': 'trackerId',
    'at INTEGER': 'at',
    'utc_offset INTEGER': 'utcOffset',
    'value REAL': 'value',
    'unit_id TEXT': 'unitId',
    'written_at INTEGER': 'writtenAt',
    'option_id TEXT': 'optionId',
    'color TEXT': 'color',
    'session_id TEXT': 'sessionId',
    'import_key TEXT': 'importKey',
    'text TEXT': 'text',
    'note TEXT': 'note',
  })}
  CREATE INDEX ${name}_by_time ON ${name} (tracker_id, deleted_at, at, utc_offset);`;

const ownedTable = (name: string): string => `
  ${recordTable(name, { 'owner_id TEXT': 'ownerId' })}
  CREATE INDEX ${name}_by_owner ON ${name} (owner_id);`;

export const records = `
  ${PLAIN_TABLES.map((name) => recordTable(name)).join('')}
  ${recordTable('options', { 'tracker_id TEXT': 'trackerId' })}
  ${recordTable('sessions', { 'checkin_id TEXT': 'checkinId', 'at INTEGER': 'at' })}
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
