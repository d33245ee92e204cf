<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <script>
      // Without its last slash, a sub-path is outside the service worker's scope.
      if (!/(\/|\.html)$/.test(location.pathname))
        history.replaceState(null, '', `${location.pathname}/${location.search}`);
    </script>
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fcfbf7, #070d0c);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      #printed {
        display: none;
      }
      @media print {
        html:has(#printed),
        body:has(#printed) {
          height: auto;
          overflow: visible;
          color-scheme: light;
          background: none;
        }
        body:has(#printed) > :not(#printed) {
          display: none !important;
        }
        #printed {
          display: block;
        }
      }
    </style>
    <script>
      document.documentElement.dataset.theme = localStorage.getItem('theme');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
