<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bahane</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
  </head>
  <body>
    <main class="phone">
      <p>Bundling the app. The first time takes about a minute.</p>
      <iframe title="Bahane" width="390" height="844"></iframe>
    </main>
    <!-- The app in the frame draws here, so that the console shares its stand-ins. -->
    <aside id="console" aria-label="Dev console"></aside>
    <script>
      const path = location.hash.startsWith('#/') ? location.hash.slice(1) : '/';
      document.querySelector('iframe').src = location.origin + path;
      history.replaceState(null, '', location.pathname);

      const fit = () => document.body.style.setProperty('--fit', Math.min(1, innerHeight / 900));
      addEventListener('resize', fit);
      fit();
    </script>
  </body>
</html>
