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
    <script type="module" src="./signIn.ts"></script>
  </head>
  <body>
    <header class="brand">
      <img src="../src/assets/icon/logo.svg" alt="" />Dapple
    </header>
    <main class="card">
      <span id="icon" class="disc"></span>
      <h1 id="title"></h1>
      <p id="message"></p>
      <a id="open" class="button" hidden></a>
      <section id="code" class="note" hidden>
        <h2 id="code-title"></h2>
        <p id="code-message"></p>
      </section>
      <noscript>Type the six-digit code from the email into Dapple.</noscript>
    </main>
  </body>
</html>
