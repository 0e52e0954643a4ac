export default {
  cannotOpen: 'Notchbook can’t open your data',
  unreadable: 'The database couldn’t be read. Nothing was changed or removed. Restart the device and try again.',
  newerVersion: 'It was saved by a newer version of Notchbook. Update the app to open it. Nothing was changed.',
  openElsewhere: 'Notchbook is open in another window.',
  slow: 'It’s taking much longer than it should. Nothing was changed.',
  full: 'This device’s storage is full, so nothing was saved. Free some space and try again.',
  failed: 'This device’s storage didn’t respond, so nothing was saved. Try again.',
  recordGone: 'This was erased, perhaps on another device.',
};
