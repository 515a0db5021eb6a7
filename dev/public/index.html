<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0A0A10" />
    <title>Hourwick</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: dark;
        background: #0a0a10;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
