// A new browser process is slow over its first use of storage and of locale data, so both start before the app needs
// them. Locale data is shared between threads, so this script runs again as a worker to load it.
if (typeof document === 'object') {
  void navigator.storage.getDirectory().then((root) => root.keys().next());
  new Worker('/warm-up.js');
} else {
  new Intl.NumberFormat().format(0);
  new Intl.DateTimeFormat().format(0);
  close();
}
