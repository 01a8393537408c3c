<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f0f2f5;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        width: 32px;
        height: 32px;
        border: 4px solid #e1d4f7;
        border-top-color: #512da8;
        border-radius: 50%;
        animation: turn 0.8s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      :focus-visible {
        outline: 2px solid #1976d2;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Lotwarden needs JavaScript.</noscript>
    <div id="root"><div id="splash" role="progressbar" aria-label="Opening Lotwarden"></div></div>
  </body>
</html>
