<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'self'; img-src data:" />
    <title>Notchbook</title>
    <!-- Keeps the browser from asking for an icon. -->
    <link rel="icon" href="data:," />
    <script src="/last-backdrop.js"></script>
    <script src="/restart.js" type="module"></script>
  </head>
</html>
