/** These tables are too long to search for the few records in which an edit has lost. */
export const conflicts = ['entries', 'sessions', 'attachments']
  .map((table) => `CREATE INDEX ${table}_to_review ON ${table} (id) WHERE instr(body, '"_review":true');`)
  .join('');
