<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Readymile</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
      /* Text lays out as it does on a phone. */
      :where(span, a):where([dir='auto']) {
        position: relative;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      body :focus-visible {
        outline: 2px solid rgb(var(--accent));
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Readymile needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
