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
      #missing {
        box-sizing: border-box;
        height: 100%;
        padding: 30vh 32px 0;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      #missing h1 {
        font-size: 1.25rem;
      }
      #missing button {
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
    <noscript>This app needs JavaScript.</noscript>
    <main id="missing" hidden>
      <h1>Part of the app did not load</h1>
      <p>Your records are untouched. Check the connection and try again.</p>
      <button onclick="location.reload()">Try again</button>
    </main>
    <div id="root"></div>
    <script>
      // Until the app has drawn something, it cannot speak for itself. A server may answer a missing script with a page.
      addEventListener(
        'error',
        ({ target, error }) => {
          const isScript = target instanceof HTMLScriptElement || error instanceof SyntaxError;
          if (isScript && document.readyState !== 'complete' && !document.getElementById('root').firstChild)
            document.getElementById('missing').hidden = false;
        },
        true,
      );
    </script>
  </body>
</html>
