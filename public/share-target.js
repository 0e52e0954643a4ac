// Part of the service worker. It keeps what the system's share menu posts until the app takes it.
const SHARES = 'notchbook.shares';

async function keepShare(request) {
  const cache = await caches.open(SHARES);
  await cache.put(`/share-target/${crypto.randomUUID()}`, new Response(await request.formData()));
  new BroadcastChannel(SHARES).postMessage('waiting');
  return Response.redirect('/', 303);
}

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'POST' && url === `${self.location.origin}/share-target`) event.respondWith(keepShare(event.request));
});
