<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <!-- Connections stay open because web sources and weather read addresses that the user types. -->
    <!-- Where a host isolates the page with COOP and COEP, Expo starts SQLite's worker from a blob. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; font-src 'self' data:; media-src blob:; connect-src 'self' http: https: blob: data:; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <title>Notchbook</title>
    <link rel="icon" href="/icons/classic/favicon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html {
        background: light-dark(#f5f7fb, #0b1120);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/last-backdrop.js" async blocking="render"></script>
    <script src="/warm-up.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
