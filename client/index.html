<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/src/assets/icon.svg" />
    <title>Your parking ticket</title>
  </head>
  <body>
    <noscript>This page needs JavaScript. Turn it on to view, pay or dispute your parking ticket.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/index.jsx"></script>
  </body>
</html>
