// A new browser process is slow over its first use of storage and of locale data, and idle while the bundle loads.
void navigator.storage.getDirectory().then((root) => root.keys().next());
new Intl.NumberFormat().format(0);
new Intl.DateTimeFormat().format(0);
