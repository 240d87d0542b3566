<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'" />
    <title>Sign in to Cytally</title>
    <link rel="icon" href="/logo.png" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/sign-in/show-code.js"></script>
  </head>
  <body class="centered">
    <main class="narrow">
      <img class="logo" src="/logo.png" alt="" width="72" height="72" />
      <h1>Sign in to Cytally</h1>
      <section id="valid-link" class="card" hidden>
        <a id="open-app" class="button">Open Cytally</a>
        <p>Is Cytally on another device? Enter this code there:</p>
        <p id="code" class="code"></p>
        <p class="note">It works once. Never share it.</p>
      </section>
      <section id="invalid-link" class="card" hidden>
        <h2>This link is incomplete</h2>
        <p>Open Cytally and enter the 6-digit code from the e-mail instead.</p>
      </section>
      <noscript>
        <p class="card">Open Cytally and enter the 6-digit code from the e-mail.</p>
      </noscript>
    </main>
  </body>
</html>
