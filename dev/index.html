<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Betimes</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/page.css" />
    <script type="module" src="/preview/boot.ts"></script>
  </head>
  <body>
    <main id="app"></main>
    <section id="already-open" hidden>
      <h1>The preview is already open</h1>
      <p>Betimes is running in another tab. Use that one, or close it to carry on here.</p>
    </section>
  </body>
</html>
