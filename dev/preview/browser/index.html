<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Potli preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      body {
        margin: 12px 20px;
        background: light-dark(#e6eaef, #24272b);
      }
      #root {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 24px;
      }
      h2 {
        margin: 0;
        font-size: 15px;
      }
      h2::first-letter {
        text-transform: uppercase;
      }
      aside {
        width: 330px;
      }
      section {
        width: 402px;
      }
      .alert {
        display: block;
        width: 100%;
        margin-top: 4px;
        text-align: left;
      }
      aside h2 {
        margin-top: 14px;
      }
      code {
        font-weight: bold;
        user-select: all;
      }
      select {
        max-width: 170px;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 150px);
        min-height: 568px;
        border: 6px solid #111;
        border-radius: 24px;
      }
      .toolbar {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 8px;
        margin: 6px 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/controls.js"></script>
  </body>
</html>
