// An update takes over only once the old service worker is idle. Chromium hurries that worker just once, and any request
// meanwhile wakes it for half a minute more. So the app steps aside to this page, which asks for nothing further.
const backToApp = () => location.replace(`${location.origin}/${location.hash.slice('#/'.length)}`);

navigator.serviceWorker.addEventListener('controllerchange', backToApp);
const registration = await navigator.serviceWorker.getRegistration();
if (registration?.waiting) registration.waiting.postMessage({ type: 'SKIP_WAITING' });
else backToApp();
