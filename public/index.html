<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#006C4C" />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fbfaf6;
      }
      #root {
        display: flex;
      }
      /* A press on a control selects no text, and leaves no caret there. */
      button,
      [role='tab'],
      [role='radio'],
      [role='checkbox'],
      [role='switch'] {
        -webkit-user-select: none;
        user-select: none;
      }
      .missing {
        box-sizing: border-box;
        height: 100%;
        padding: 30vh 32px 0;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      /* The app can do without a language that did not load. */
      .missing:has(~ #root > *) {
        display: none;
      }
      .missing h1 {
        font-size: 1.25rem;
      }
      .missing button {
        padding: 12px 32px;
        border: 0;
        border-radius: 12px;
        background: #006c4c;
        color: #fff;
        font: inherit;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1512;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>This app needs JavaScript.</p>
      <p lang="de">Diese App braucht JavaScript.</p>
      <p lang="es">Esta app necesita JavaScript.</p>
    </noscript>
    <main class="missing" lang="en" hidden>
      <h1>Part of the app did not load</h1>
      <p>Your records are untouched. Check the connection and try again.</p>
      <button onclick="location.reload()">Try again</button>
    </main>
    <main class="missing" lang="de" hidden>
      <h1>Ein Teil der App wurde nicht geladen</h1>
      <p>Deine Daten sind unberührt. Prüfe die Verbindung und versuch es noch einmal.</p>
      <button onclick="location.reload()">Erneut versuchen</button>
    </main>
    <main class="missing" lang="es" hidden>
      <h1>Parte de la app no se ha cargado</h1>
      <p>Tus datos están intactos. Revisa la conexión y vuelve a intentarlo.</p>
      <button onclick="location.reload()">Reintentar</button>
    </main>
    <div id="root"></div>
    <script>
      // The browser loads its locale data at their first use, which is best spent while the app's code is on its way.
      setTimeout(() => [(0).toLocaleString(), new Date().toLocaleDateString()]);

      function chosenLanguage() {
        try {
          return JSON.parse(localStorage.getItem('bills.display')).language;
        } catch {
          return 'system';
        }
      }

      function showMissing() {
        const messages = [...document.querySelectorAll('.missing')];
        const tags = [chosenLanguage(), ...navigator.languages, 'en'];
        tags.flatMap((tag) => messages.filter(({ lang }) => lang === tag.split('-')[0]))[0].hidden = false;
      }

      // Until the app has drawn something, it cannot speak for itself. A server may answer a missing script with a page.
      addEventListener(
        'error',
        ({ target, error }) => {
          const isScript = target instanceof HTMLScriptElement || error instanceof SyntaxError;
          if (isScript && document.readyState !== 'complete' && !document.getElementById('root').firstChild)
            showMissing();
        },
        true,
      );
    </script>
  </body>
</html>
