<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cytally dev inbox</title>
    <link rel="icon" href="/logo.png" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/inbox.css" />
    <script type="module" src="/inbox.js"></script>
  </head>
  <body>
    <header>
      <img class="logo" src="/logo.png" alt="" width="40" height="40" />
      <div>
        <h1>Dev inbox</h1>
        <p class="note">Mail to any address arrives here, and goes nowhere else.</p>
      </div>
    </header>
    <main>
      <aside>
        <section class="card">
          <h2>Demo account</h2>
          <p class="note">It has sample blood and marrow cases. Sign in with this address:</p>
          <p id="demo-email" class="address"></p>
          <a id="open-sign-in" class="button" target="_blank">Open Sign In</a>
        </section>
        <nav id="message-list" class="card" aria-label="Messages" hidden></nav>
      </aside>
      <section id="empty-inbox" class="card">
        <h2>No mail yet</h2>
        <p>Ask for a sign-in code in the app, and it appears here.</p>
      </section>
      <iframe
        id="message-body"
        class="card"
        title="Selected message"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        hidden
      ></iframe>
    </main>
    <template id="message-row">
      <button type="button"><strong></strong><span class="note"></span></button>
    </template>
  </body>
</html>
