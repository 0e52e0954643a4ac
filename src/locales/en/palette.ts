export default {
  title: 'Find or log',
  placeholder: 'Find, log or run a command',
  results: 'Results',
  groups: {
    whichTracker: 'Log to which tracker?',
    recent: 'Recent trackers',
    commands: 'Screens and commands',
    entries: 'Entries',
    newestEntries: 'Newest {{most}} entries · add a word to narrow',
  },
  log: 'Log {{value}} to {{tracker}}',
  withNote: 'Note: {{note}}',
  create: 'Create “{{name}}”',
  setUp: 'Set it up in the editor…',
  tryLogging: 'To log, type a line like “{{tracker}} 2 yesterday 7pm”.',
  tryCreating: 'To make a tracker, type a few words like “Knitting in rows”.',
  keys: '↑↓ move · {{enter}} choose · Esc close',
};
