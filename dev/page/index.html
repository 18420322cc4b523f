<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ruri development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./page.ts"></script>
  </head>
  <body>
    <div class="stage">
      <div class="phone">
        <iframe
          id="preview"
          title="Ruri app preview"
          allow="geolocation; clipboard-write; autoplay; fullscreen"
        ></iframe>
      </div>
    </div>

    <main>
      <header>
        <h1>Ruri <span>development</span></h1>
        <p>
          The phone app, previewed in the browser against the dev server.
          Nothing here sends real mail or takes real money.
        </p>
      </header>

      <nav>
        <a data-service="console" data-path="/console/" target="_blank">
          <strong>Operator console</strong>Register, schedule and deliver orders
        </a>
        <a data-service="inbox" data-path="/" target="_blank">
          <strong>Mail inbox</strong>Sign-in links, codes and order mail
        </a>
        <a data-service="preview" data-path="/" target="_blank">
          <strong>Preview alone</strong>For the browser's device toolbar
        </a>
        <a data-service="server" data-path="/openapi.json" target="_blank">
          <strong>API</strong>The OpenAPI document
        </a>
      </nav>

      <section>
        <h2>Customer logins</h2>
        <p>
          Select one to sign the preview in. Any other address works too: its
          sign-in mail arrives in the inbox.
        </p>
        <p id="login-status" role="status">Waiting for the dev server…</p>
        <ul id="customer-logins"></ul>
      </section>

      <section>
        <h2>Operator logins</h2>
        <p>Enter one in the console, then open its link in the inbox.</p>
        <ul id="operator-logins"></ul>
      </section>

      <section>
        <h2>Test payments</h2>
        <p>The payment sheet offers these cards and bank transfer.</p>
        <ul>
          <li><strong>Succeeded card</strong><span>Pays at once</span></li>
          <li>
            <strong>Declined card</strong><span>Fails, and can be retried</span>
          </li>
          <li>
            <strong>Pending card</strong
            ><span>Succeeds on a recheck 30 seconds later</span>
          </li>
          <li>
            <strong>Bank transfer</strong>
            <span>
              Record it in the console, or import the
              <a data-service="server" data-path="/dev/sample-statement.csv"
                >sample statement</a
              >
            </span>
          </li>
        </ul>
      </section>
    </main>

    <template id="login-template">
      <li>
        <strong></strong><span></span>
        <button type="button"></button>
      </li>
    </template>
  </body>
</html>
