<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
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
    </style>
    <script>
      document.documentElement.dataset.theme = localStorage.getItem('theme');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
