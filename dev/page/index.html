<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Windowsill on two phones</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="look.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <aside>
      <header>
        <h1>Windowsill</h1>
        <p>Play today’s ritual on both phones, then break the seal.</p>
      </header>
      <div id="controls">
        <section>
          <h2>Test logins</h2>
          <div class="logins">
            <button type="button" id="paired">
              Just paired <small>Noor and Sam on their first day</small>
            </button>
            <button type="button" id="year">
              A year together <small>With a full keepsake, dates and gifts</small>
            </button>
            <button type="button" id="strangers">
              Two strangers <small>Start a world on one phone, join on the other</small>
            </button>
            <button type="button" id="signed-out">
              Signed out <small>Sign in with any address</small>
            </button>
          </div>
        </section>
        <section>
          <h2>The server’s clock</h2>
          <time id="clock">&nbsp;</time>
          <div class="steps">
            <button type="button" id="next-day" class="wax">Next day</button>
            <button type="button" id="next-hour">+1 hour</button>
          </div>
        </section>
      </div>
      <section>
        <h2>Local mailbox</h2>
        <ul id="mailbox" aria-live="polite"></ul>
        <p class="no-mail">Sign-in codes arrive here.</p>
      </section>
    </aside>
    <main>
      <figure>
        <iframe title="First phone" allow="camera; clipboard-write; web-share"></iframe>
        <figcaption></figcaption>
      </figure>
      <figure>
        <iframe title="Second phone" allow="camera; clipboard-write; web-share"></iframe>
        <figcaption></figcaption>
      </figure>
    </main>
    <p id="status" role="status"></p>
  </body>
</html>
