<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Stewardry</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #015023;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #7d9a84 transparent;
      }
      /* Two rings, so that focus shows on green, cream and gold alike. */
      body :focus-visible:not(input, textarea) {
        outline: 2px solid #0b1f14;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Stewardry needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
