export default {
  command: 'Install Notchbook…',
  offer: {
    title: 'Install Notchbook',
    text: 'It gets its own window and icon, and opens with no connection.',
    accept: 'Install',
  },
  update: {
    title: 'An update is ready',
    text: 'Restarting takes a second and keeps your place.',
    waiting: 'Notchbook will restart once you save or close what you’re editing.',
    accept: 'Restart to update',
  },
  later: 'Not now',
  elsewhere: {
    title: 'Notchbook is open elsewhere',
    text: 'It runs in one window at a time, which keeps your data safe.',
    busy: 'The other window has something unsaved. Save or close it there, then try again.',
    silent: 'The other window didn’t answer. Close it, then try again.',
    useHere: 'Use here',
  },
  settings: {
    title: 'On this device',
    installed: 'Installed as an app',
    inBrowser: 'Running in a browser tab',
    inBrowserText: 'Install it for its own window and icon.',
    kept: 'Storage is protected',
    keptText: 'The browser won’t clear your data to make room.',
    notKept: 'Storage isn’t protected yet',
    notKeptText: 'On a full disk the browser could clear it. Install the app, or sync to a folder.',
    notKeptText_installed: 'On a full disk the browser could clear it. Sync to a folder to keep a copy.',
  },
};
