<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <title>Dapple</title>
    <link rel="icon" href="../src/assets/icon/logo.svg" />
    <script type="module" src="./watch.ts"></script>
  </head>
  <body>
    <header class="brand">
      <img src="../src/assets/icon/logo.svg" alt="" />Dapple
    </header>
    <main id="outcome" class="card" aria-live="polite">
      <span id="outcome-icon" class="disc"></span>
      <h1 id="outcome-title"></h1>
      <p id="outcome-message"></p>
      <noscript>Turn on JavaScript to follow this walk.</noscript>
    </main>
    <main id="live" hidden>
      <div id="map" role="region"></div>
      <button id="recentre" type="button" hidden></button>
      <section id="panel">
        <h1 id="title"></h1>
        <div id="status">
          <span id="status-icon" class="disc"></span>
          <div>
            <h2 id="status-label" role="status"></h2>
            <p id="update"></p>
          </div>
        </div>
        <p id="message"></p>
        <p id="connection" role="status"></p>
      </section>
    </main>
  </body>
</html>
